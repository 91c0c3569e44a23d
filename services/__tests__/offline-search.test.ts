import { createEntry } from "../../test/app/fixtures";
import { searchCachedWords } from "../offline-search";

test("orders whole-word matches before prefix matches and inner matches", () => {
  const words = ["amar", "maré", "sol", "mar"].map((lemma) => createEntry(lemma, "Um sentido."));

  expect(searchCachedWords(words, " MAR").map(({ id }) => id)).toEqual(["mar", "maré", "amar"]);
});

import { screen } from "expo-router/testing-library";

import type { ThesaurusWord } from "../../contract/words";
import { createEntry, summarizeEntry } from "../app/fixtures";
import { expectHeading, renderWord } from "../app/word-screen";

function createThesaurusWord(lemma: string, fields: Partial<ThesaurusWord> = {}): ThesaurusWord {
  const summary = summarizeEntry(createEntry(lemma, `Sentido de ${lemma}.`));
  return { ...summary, definitionId: null, labels: [], ...fields };
}

test("synonyms are grouped by sense first and by class otherwise", async () => {
  const entry = createEntry("casa", "Lugar onde se mora.");
  entry.synonyms = [
    createThesaurusWord("firma"),
    createThesaurusWord("lar", { definitionId: entry.definitions[0]!.id }),
  ];

  await renderWord(entry, { tab: "synonyms" });

  const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
  expect(headings).toEqual(["casa", "Lugar onde se mora.", "Outros sentidos · substantivo"]);
});

test("a word whose sense is no longer listed is grouped by class", async () => {
  const antonyms = [createThesaurusWord("rua", { definitionId: "999999" })];

  await renderWord(createEntry("casa", "Moradia.", { antonyms }), { tab: "antonyms" });

  expectHeading("substantivo");
  expect(screen.getByRole("link", { name: "rua" })).toBeOnTheScreen();
});

test("a row marks the register and region", async () => {
  const synonyms = [createThesaurusWord("cafofo", { labels: ["informal", "brazil"] })];

  await renderWord(createEntry("casa", "Moradia.", { synonyms }), { tab: "synonyms" });

  expect(screen.getByText("informal, Brasil · Sentido de cafofo.")).toBeOnTheScreen();
});

test.each([
  ["synonyms", "Sem sinônimos por aqui"],
  ["antonyms", "Sem antônimos por aqui"],
])("an empty %s tab says so", async (tab, title) => {
  await renderWord(createEntry("casa", "Moradia."), { tab });

  expectHeading(title);
});

import { screen } from "expo-router/testing-library";

import { COLORS } from "../../constants/colors";
import type { RhymeResult } from "../../contract/words";
import { createEntry, summarizeEntry } from "../app/fixtures";
import { listRequestInputs, pressControl } from "../app/interactions";
import { expectHeading, renderWord } from "../app/word-screen";

async function renderRhymes(fields: Partial<RhymeResult> = {}) {
  const api = await renderWord(createEntry("sede", "Vontade de beber."));
  const rhyme = {
    ...summarizeEntry(createEntry("parede", "Muro.")),
    ending: "ede",
    syllableCount: 3,
  };
  api.handlers.getRhymes = () => ({
    ending: "ede",
    readings: [],
    syllableCounts: [2, 3],
    words: [rhyme],
    ...fields,
  });
  await pressControl("Rimas", "tab");
  return api;
}

test("the tab names the ending", async () => {
  await renderRhymes();

  expectHeading("Rimas em -ede");
});

test("the ending is tinted in each word", async () => {
  await renderRhymes();

  expect(screen.getByText("ede")).toHaveStyle({ color: COLORS.light.accent });
});

test("a syllable count filters the request", async () => {
  const api = await renderRhymes();

  await pressControl("3 sílabas", "radio");

  expect(listRequestInputs(api, "getRhymes").at(-1).querystring).toEqual({ syllableCount: 3 });
});

test("a word with two readings offers the second", async () => {
  const api = await renderRhymes({
    readings: [
      { vowel: "closed", gloss: "Vontade de beber." },
      { vowel: "open", gloss: "Local principal." },
    ],
  });

  await pressControl("Som aberto", "radio");

  expect(listRequestInputs(api, "getRhymes").at(-1).querystring).toEqual({ vowel: "open" });
  expect(screen.getByText("Local principal.")).toBeOnTheScreen();
});

test("a filter that fails offline can be undone", async () => {
  const api = await renderRhymes();
  api.state.isReachable = false;
  await pressControl("2 sílabas", "radio");

  await pressControl("Todas", "radio");

  expect(screen.getByRole("link", { name: "parede" })).toBeOnTheScreen();
});

test.each([
  ["ede", "Um desafio para poetas"],
  [null, "Sem rimas por aqui"],
])("with the ending %s and no rhymes, the title is %s", async (ending, title) => {
  await renderRhymes({ ending, words: [], syllableCounts: [] });

  expectHeading(title);
});

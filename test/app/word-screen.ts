import { screen } from "expo-router/testing-library";

import type { FormNote } from "../../contract/word-summary";
import type { WordEntry } from "../../contract/words";
import { createEntry, summarizeEntry } from "./fixtures";
import { createInMemoryApi } from "./in-memory-api";
import { settleApp } from "./interactions";
import { renderApp } from "./render-app";

type RenderWordOptions = { tab?: string; isSignedIn?: boolean; otherEntries?: WordEntry[] };

export async function renderWord(
  entry: WordEntry,
  { tab = "definitions", isSignedIn, otherEntries = [] }: RenderWordOptions = {},
) {
  const api = createInMemoryApi({ entries: [entry, ...otherEntries] });
  await renderApp(`/word/${encodeURIComponent(entry.id)}?tab=${tab}`, { api, isSignedIn });
  await settleApp();
  return api;
}

export function expectHeading(name: string) {
  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
}

/** Returns an API in which "fomos" is a form of both "ir" and "ser". */
export function createAmbiguousFormApi() {
  const formNote: FormNote = {
    form: "fomos",
    analyses: [
      { reason: "conjugation", verbCell: { mood: "indicative", tense: "preterite", person: "1p" } },
    ],
  };
  const firstLemma = createEntry("ir", "Mover-se para um lugar.", { class: "verbo" });
  const secondLemma = createEntry("ser", "Ter uma qualidade.", { class: "verbo" });
  const api = createInMemoryApi({ entries: [firstLemma, secondLemma] });
  const { getWord } = api.handlers;
  const formOf = [{ ...summarizeEntry(secondLemma), formNote }];
  api.handlers.getWord = (input) =>
    input.params.id === "fomos"
      ? { ...firstLemma, requestedForm: formNote, formOf }
      : getWord(input);
  api.handlers.suggestWords = () => ({
    words: api.state.entries.map((entry) => ({
      ...summarizeEntry(entry),
      match: "form",
      formNote,
      isExternal: false,
    })),
  });
  return api;
}

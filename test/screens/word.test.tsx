import { fireEvent, screen, within } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { Linking, Share } from "react-native";

import { FONTS } from "../../constants/typography";
import type { Definition } from "../../contract/definitions";
import type { WordEntry, WordNotFound } from "../../contract/words";
import { ApiError } from "../../server/http/api-error";
import { createDefinition, createEntry, createUser, summarizeEntry } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { createNotFoundError } from "../app/in-memory-dictionary";
import { pressControl, settleApp } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createAmbiguousFormApi, expectHeading, renderWord } from "../app/word-screen";

jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const FORM_NOTE = "fomos · 1.ª pessoa do plural, pretérito perfeito";
const LINKED_ENTRY = createEntry("chuva", "Água que cai das nuvens.");

function createTestEntry(
  definitionFields: Partial<Definition> = {},
  fields: Partial<WordEntry> = {},
) {
  const definition = createDefinition({
    wordId: "garoa",
    text: "Uma chuva fina.",
    ...definitionFields,
  });
  return createEntry("garoa", definition.text, { definitions: [definition], ...fields });
}

function mockVoices(languages: string[]) {
  const voices = languages.map((language) => ({ language, identifier: language }) as Speech.Voice);
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValueOnce(voices);
}

test.each(["e/ou", "d'água", "100%", "pagar mico", "ação"])("a link opens %s", async (lemma) => {
  await renderWord(createEntry(lemma, "Um sentido."));

  expectHeading(lemma);
  expect(screen.getByText("Um sentido.")).toBeOnTheScreen();
});

test("a form's link opens its lemma with a note", async () => {
  await renderApp("/word/fomos", { api: createAmbiguousFormApi() });

  expectHeading("ir");
  expect(screen.getByText(FORM_NOTE)).toBeOnTheScreen();
});

test("a form links to its other lemma", async () => {
  await renderApp("/word/fomos", { api: createAmbiguousFormApi() });

  await pressControl("“fomos” também é forma de ser", "link");

  expectHeading("ser");
});

test("a link with a form parameter shows the note on the second lemma", async () => {
  await renderApp("/word/ser?form=fomos", { api: createAmbiguousFormApi() });

  expect(screen.getByText(FORM_NOTE)).toBeOnTheScreen();
});

test("definitions after the fifth show on request", async () => {
  const definitions = [1, 2, 3, 4, 5, 6, 7].map((number) =>
    createDefinition({ wordId: "garoa", text: `Sentido ${number}.` }),
  );
  await renderWord(createTestEntry({}, { definitions }));
  expect(screen.getAllByText(/^Sentido \d/)).toHaveLength(5);

  await pressControl("Mais 2 definições");

  expect(screen.getAllByText(/^Sentido \d/)).toHaveLength(7);
});

test.each<[string, Partial<Definition>]>([
  ["Verbete · escrita por IA", { source: "verbete" }],
  ["Autora", { source: "member", authorId: "member-2", authorName: "Autora" }],
  ["ex-membro", { source: "member" }],
])("the author label reads %s", async (label, fields) => {
  await renderWord(createTestEntry(fields));

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test("a definition shows its class when the word has several", async () => {
  await renderWord(
    createTestEntry({ class: "adjetivo" }, { classes: ["substantivo", "adjetivo"] }),
  );

  expect(screen.getByText("adjetivo")).toBeOnTheScreen();
});

test("an example highlights a form of the headword", async () => {
  await renderWord(
    createTestEntry({ example: "Duas garoas por dia." }, { exampleForms: ["garoas"] }),
  );

  expect(screen.getByText("garoas")).toHaveStyle({ fontFamily: FONTS.semiboldItalic });
});

test("pressing a word of a definition opens it", async () => {
  await renderWord(createTestEntry(), { otherEntries: [LINKED_ENTRY] });

  fireEvent.press(screen.getByText("chuva"));
  await settleApp();

  expectHeading("chuva");
});

test("the words of a definition are not separate links for a screen reader", async () => {
  await renderWord(createTestEntry());

  expect(within(screen.getByText("Uma chuva fina.")).queryAllByRole("link")).toEqual([]);
});

test("a reference shows the meaning of its target", async () => {
  await renderWord(
    createTestEntry({ text: "O mesmo que chuva.", reference: summarizeEntry(LINKED_ENTRY) }),
  );

  expect(screen.getByText(LINKED_ENTRY.gloss)).toBeOnTheScreen();
});

test("a sentence credits its author", async () => {
  await renderWord(
    createTestEntry({}, { sentences: [{ id: "1", text: "Caiu garoa.", author: "autor1" }] }),
  );

  expect(screen.getByText("autor1 · Tatoeba")).toBeOnTheScreen();
});

test("the source link opens the word's page at the source", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderWord(createTestEntry({ source: "wikcionario" }));

  await pressControl("Wikcionário", "link");

  expect(openUrl).toHaveBeenCalledWith("https://pt.wiktionary.org/wiki/garoa");
});

test("sharing sends the gloss and the encoded link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderWord(createEntry("e/ou", "Um, outro ou os dois."));

  await pressControl("Compartilhar");

  expect(share).toHaveBeenCalledWith({
    message: "e/ou: Um, outro ou os dois.\nhttps://verbete.example/word/e%2Fou",
  });
});

test.each([
  [["en-US", "pt-PT", "pt-BR"], "pt-BR"],
  [["en-US", "pt-PT"], "pt-PT"],
])("with the voices %j, the word is spoken in %s", async (languages, language) => {
  mockVoices(languages);
  await renderWord(createTestEntry());

  await pressControl("Ouvir a pronúncia");

  expect(Speech.speak).toHaveBeenLastCalledWith("garoa", expect.objectContaining({ language }));
});

test("without a Portuguese voice there is no speech button", async () => {
  mockVoices(["en-US"]);

  await renderWord(createTestEntry());

  expect(screen.queryByRole("button", { name: "Ouvir a pronúncia" })).toBeNull();
});

test("an entry that failed to load can be retried", async () => {
  const api = createInMemoryApi();
  const getWord = jest
    .spyOn(api.handlers, "getWord")
    .mockRejectedValue(new ApiError("internal_error"));
  await renderApp("/word/chuva", { api });
  getWord.mockRestore();

  await pressControl("Tentar de novo");

  expect(screen.getByText("Água que cai das nuvens.")).toBeOnTheScreen();
});

describe("a missing word", () => {
  async function renderMissingWord(fields: Partial<WordNotFound> = {}) {
    const api = createInMemoryApi();
    jest.spyOn(api.handlers, "getWord").mockRejectedValue(createNotFoundError(fields));
    return renderApp("/word/botica", { api, isSignedIn: true });
  }

  test("leads to the definition form", async () => {
    const { view } = await renderMissingWord();

    await pressControl("Adicionar definição");

    expect(view.getPathnameWithParams()).toBe("/definition?wordId=botica");
  });

  test("labels external definitions", async () => {
    await renderMissingWord({
      external: [{ lemma: "botica", class: null, text: "Loja de remédios." }],
    });

    expectHeading("Fonte externa · 1913");
    expect(screen.getByText("Loja de remédios.")).toBeOnTheScreen();
  });

  test("offers near words", async () => {
    const summary = summarizeEntry(createEntry("bota", "Calçado alto."));
    await renderMissingWord({
      suggestions: [{ ...summary, match: "correction", formNote: null, isExternal: false }],
    });

    expect(screen.getByRole("link", { name: "bota" })).toBeOnTheScreen();
  });

  test("shows the member's own proposal as pending", async () => {
    const fields = { source: "member", authorId: createUser().id, status: "pending" } as const;
    const proposal = createDefinition({ wordId: "botica", text: "Farmácia antiga.", ...fields });

    await renderMissingWord({ pendingDefinitions: [proposal] });

    expect(screen.getByText("Pendente")).toBeOnTheScreen();
  });
});

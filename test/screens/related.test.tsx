import { fireEvent, screen, within } from "expo-router/testing-library";

import type { RelatedKind, RelatedWord } from "../../contract/words";
import { createEntry, summarizeEntry } from "../app/fixtures";
import { pressControl, settleApp } from "../app/interactions";
import { expectHeading, renderWord } from "../app/word-screen";

function createRelatedWord(lemma: string, kind: RelatedKind = "associated"): RelatedWord {
  return { ...summarizeEntry(createEntry(lemma, `Sentido de ${lemma}.`)), kind };
}

function createRelatedEntry(lemma: string, related: RelatedWord[]) {
  return createEntry(lemma, `Sentido de ${lemma}.`, { related });
}

function renderRelatedTab(related = [createRelatedWord("nuvem")]) {
  const otherEntries = [
    createRelatedEntry("nuvem", [createRelatedWord("chuva"), createRelatedWord("céu")]),
    createRelatedEntry("chuva", [createRelatedWord("gota")]),
  ];
  return renderWord(createRelatedEntry("céu", related), { tab: "related", otherEntries });
}

async function peekAtWord(lemma: string) {
  fireEvent(screen.getByRole("link", { name: lemma }), "longPress");
  await settleApp();
}

test("only groups with words are shown, in display order", async () => {
  await renderRelatedTab([createRelatedWord("nuvem"), createRelatedWord("celeste", "family")]);

  const headings = screen.getAllByRole("heading").map(({ props }) => props.children);
  expect(headings).toEqual(["céu", "Mesma família", "Anda junto com"]);
});

test("a long group expands in place", async () => {
  const lemmas = ["sol", "lua", "estrela", "nuvem", "azul", "ave", "raio", "vento"];
  await renderRelatedTab(lemmas.map((lemma) => createRelatedWord(lemma)));
  expect(screen.queryByRole("link", { name: "vento" })).toBeNull();

  await pressControl("Anda junto com: mais 2");

  expect(screen.getByRole("link", { name: "vento" })).toBeOnTheScreen();
});

test("a chip opens its word on the Related tab", async () => {
  await renderRelatedTab();

  await pressControl("nuvem", "link");

  expectHeading("nuvem");
  expect(screen.getByRole("tab", { name: "Relacionadas" })).toBeSelected();
});

test("the trail jumps back to an earlier step", async () => {
  await renderRelatedTab();
  await pressControl("nuvem", "link");
  await pressControl("chuva", "link");

  const trail = within(screen.getByLabelText("Caminho percorrido"));
  fireEvent.press(trail.getByRole("link", { name: "céu" }));
  await settleApp();

  expectHeading("céu");
  expect(screen.queryByLabelText("Caminho percorrido")).toBeNull();
});

test("a viewed word is marked", async () => {
  await renderRelatedTab();

  await pressControl("nuvem", "link");

  expect(screen.getByRole("link", { name: "céu, já vista" })).toBeOnTheScreen();
});

test("a slang word is marked", async () => {
  await renderRelatedTab([{ ...createRelatedWord("toró"), isSlang: true }]);

  expect(screen.getByRole("link", { name: "toró, gíria" })).toBeOnTheScreen();
});

test("a long press shows the meaning and the heart", async () => {
  await renderRelatedTab();

  await peekAtWord("nuvem");

  expect(screen.getByText("Sentido de nuvem.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Adicionar “nuvem” às favoritas" })).toBeOnTheScreen();
});

test("the peek opens the entry", async () => {
  await renderRelatedTab();
  await peekAtWord("nuvem");

  await pressControl("Abrir verbete");

  expect(screen.getByRole("link", { name: "chuva" })).toBeOnTheScreen();
});

test("the empty state leads to the definitions", async () => {
  await renderRelatedTab([]);

  await pressControl("Ver definições");

  expect(screen.getByText("Sentido de céu.")).toBeOnTheScreen();
});

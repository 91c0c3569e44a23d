import { screen, within } from "expo-router/testing-library";

import { COLORS } from "../../constants/colors";
import type { FormNote } from "../../contract/word-summary";
import { createEntry } from "../app/fixtures";
import { pressControl } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createAmbiguousFormApi, renderWord } from "../app/word-screen";

function renderVerb(lemma: string, requestedForm: FormNote | null = null) {
  const entry = createEntry(lemma, "Um sentido.", { class: "verbo", requestedForm });
  return renderWord(entry, { tab: "inflection" });
}

function getTense(name: string) {
  return within(screen.getByLabelText(name));
}

test("a noun has no Inflection tab, even from a link to it", async () => {
  await renderWord(createEntry("chuva", "Água que cai."), { tab: "inflection" });

  expect(screen.queryByRole("tab", { name: "Conjugação" })).toBeNull();
  expect(screen.getByRole("tab", { name: "Definições" })).toBeSelected();
});

test("a tense lists each person with its form", async () => {
  await renderVerb("cantar");

  expect(screen.getByLabelText("presente")).toHaveTextContent(/nóscantamos/);
});

test("endings are tinted", async () => {
  await renderVerb("cantar");

  expect(getTense("presente").getByText("amos")).toHaveStyle({ color: COLORS.light.accent });
});

test("only irregular forms are marked", async () => {
  await renderVerb("fazer");

  expect(getTense("presente").getByText("faço*")).toBeOnTheScreen();
  expect(getTense("presente").getByText("fazemos")).toBeOnTheScreen();
});

test("the missing forms of a defective verb are dashes", async () => {
  await renderVerb("falir");

  expect(getTense("presente").getAllByText("—")).toHaveLength(4);
});

test("both forms of a double participle are shown", async () => {
  await renderVerb("aceitar");

  expect(screen.getByText("aceitado")).toBeOnTheScreen();
  expect(screen.getByText("aceito*")).toBeOnTheScreen();
});

test("the negative imperative includes não", async () => {
  await renderVerb("cantar");

  await pressControl("Imperativo", "radio");

  expect(getTense("imperativo negativo").getByText("não cantes")).toBeOnTheScreen();
});

test("the searched form is highlighted in its second lemma", async () => {
  await renderApp("/word/ser?form=fomos", { api: createAmbiguousFormApi() });

  await pressControl("Conjugação", "tab");

  expect(screen.getByTestId("searched-form")).toHaveTextContent("fomos*");
});

test("the tab opens on the mood of the searched form", async () => {
  const verbCell = { mood: "subjunctive", tense: "imperfect", person: "3p" } as const;

  await renderVerb("cantar", {
    form: "cantassem",
    analyses: [{ reason: "conjugation", verbCell }],
  });

  expect(screen.getByRole("radio", { name: "Subjuntivo" })).toBeChecked();
});

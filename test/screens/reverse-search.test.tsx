import { screen } from "expo-router/testing-library";

import { FONTS } from "../../constants/typography";
import { createEntry, summarizeEntry } from "../app/fixtures";
import { fillField, listRequestInputs, pressControl } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { expectHeading } from "../app/word-screen";

const FIELD_LABEL = "Descreva o sentido";

async function renderReverseMode() {
  const { api } = await renderApp("/search");
  await pressControl("Pelo sentido", "radio");
  const getLastQuery = () => listRequestInputs(api, "searchByMeaning").at(-1)?.querystring;
  return { api, getLastQuery };
}

test("two characters send no request", async () => {
  const { getLastQuery } = await renderReverseMode();

  await fillField(FIELD_LABEL, "ar ");

  expect(getLastQuery()).toBeUndefined();
});

test("pressing an example searches for it", async () => {
  const { getLastQuery } = await renderReverseMode();

  await pressControl("falar muito baixo");

  expect(getLastQuery()).toEqual({ q: "falar muito baixo" });
});

test("a result highlights the matching words of its definition", async () => {
  const { api } = await renderReverseMode();
  const summary = summarizeEntry(createEntry("garoa", "Chuvisco."));
  api.handlers.searchByMeaning = () => ({
    words: [{ ...summary, definition: "Chuva fina e fria.", highlights: [{ start: 6, end: 10 }] }],
    hasOnlyStopwords: false,
  });

  await fillField(FIELD_LABEL, "água fina");

  expect(screen.getByText("fina")).toHaveStyle({ fontFamily: FONTS.semibold });
});

test("a query of stopwords says what to add", async () => {
  const { api } = await renderReverseMode();
  api.handlers.searchByMeaning = () => ({ words: [], hasOnlyStopwords: true });

  await fillField(FIELD_LABEL, "o que é");

  expectHeading("Conte um pouco mais");
});

test("the class and first letter narrow the request", async () => {
  const { getLastQuery } = await renderReverseMode();
  await fillField(FIELD_LABEL, "música");

  await pressControl("verbo", "checkbox");
  await pressControl("Primeira letra");
  await pressControl("C", "radio");

  expect(getLastQuery()).toEqual({ q: "música", class: "verbo", initial: "c" });
});

test("filters that leave no result can be cleared", async () => {
  await renderReverseMode();
  await fillField(FIELD_LABEL, "nenhum resultado");
  await pressControl("verbo", "checkbox");

  await pressControl("Limpar filtros");

  expect(screen.getByRole("checkbox", { name: "verbo" })).not.toBeChecked();
});

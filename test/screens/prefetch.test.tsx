import { fireEvent, screen, within } from "expo-router/testing-library";

import { PREFETCH_DELAY_MS } from "../../hooks/useWordSearch";
import { fillField, listRequestInputs } from "../app/interactions";
import { advanceTime, renderApp } from "../app/render-app";

const FIELD_LABEL = "Buscar palavra";

async function renderSuggestions(query: string) {
  const { api } = await renderApp("/search");
  await fillField(FIELD_LABEL, query);
  await advanceTime(0);
  return api;
}

test("the entry of the first suggestion is requested after a pause", async () => {
  const api = await renderSuggestions("acao");

  await advanceTime(PREFETCH_DELAY_MS);

  expect(listRequestInputs(api, "getWord")).toEqual([{ params: { id: "ação" } }]);
});

test("a suggestion that disappears within the pause is not requested", async () => {
  const api = await renderSuggestions("acao");

  await fillField(FIELD_LABEL, "");
  await advanceTime(PREFETCH_DELAY_MS);

  expect(listRequestInputs(api, "getWord")).toEqual([]);
});

test("touching a row requests its entry before the release", async () => {
  const api = await renderSuggestions("acao");
  const row = within(screen.getByTestId("search-results")).getByRole("link", { name: "ação" });

  fireEvent(row, "touchStart");
  await advanceTime(0);

  expect(listRequestInputs(api, "getWord")).toEqual([{ params: { id: "ação" } }]);
});

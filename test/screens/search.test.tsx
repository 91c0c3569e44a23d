import { fireEvent, screen, within } from "expo-router/testing-library";

import type { Suggestion } from "../../contract/search";
import { SUGGESTION_DEBOUNCE_MS } from "../../hooks/useWordSearch";
import { ApiError } from "../../server/http/api-error";
import { createEntry, summarizeEntry } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { fillField, listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { delayResponses } from "../app/latency";
import { advanceTime, renderApp } from "../app/render-app";
import { createAmbiguousFormApi, expectHeading } from "../app/word-screen";

const FIELD_LABEL = "Buscar palavra";

// Native tabs keep Home mounted, and it lists the same words.
function queryResult(lemma: string) {
  return within(screen.getByTestId("search-results")).queryByRole("link", { name: lemma });
}

async function pressResult(lemma: string) {
  fireEvent.press(queryResult(lemma)!);
  await settleApp();
}

async function typeQuery(text: string) {
  await fillField(FIELD_LABEL, text);
  await advanceTime(SUGGESTION_DEBOUNCE_MS);
  await settleApp();
}

async function submitQuery(text: string) {
  await fillField(FIELD_LABEL, text);
  fireEvent(screen.getByLabelText(FIELD_LABEL), "submitEditing");
  await settleApp();
}

async function renderWithSuggestion(lemma: string, fields: Partial<Suggestion>) {
  const { api } = await renderApp("/search");
  const summary = summarizeEntry(createEntry(lemma, "Um sentido."));
  api.handlers.suggestWords = () => ({
    words: [{ ...summary, match: "prefix", formNote: null, isExternal: false, ...fields }],
  });
}

test("one character requests no suggestions", async () => {
  const { api } = await renderApp("/search");

  await typeQuery("c");

  expect(listRequestInputs(api, "suggestWords")).toEqual([]);
});

test("two characters show suggestions with class and gloss", async () => {
  await renderApp("/search");

  await typeQuery("ac");

  expect(queryResult("ação")).toHaveTextContent("açãos. f.Aquilo que alguém faz.");
});

test("keys typed within the debounce interval share one request", async () => {
  const { api } = await renderApp("/search");
  await typeQuery("ca");

  await fillField(FIELD_LABEL, "can");
  await typeQuery("cant");

  const queries = listRequestInputs(api, "suggestWords").map(({ querystring }) => querystring.q);
  expect(queries).toEqual(["ca", "cant"]);
});

test("the previous suggestions stay while the next ones load", async () => {
  const { api } = await renderApp("/search");
  await typeQuery("ca");
  delayResponses(api, "suggestWords", () => 1000);

  await typeQuery("can");

  expect(queryResult("cafuné")).toBeOnTheScreen();
});

test("the previous suggestions are marked busy when the next ones are slow", async () => {
  const { api } = await renderApp("/search");
  await typeQuery("ca");
  delayResponses(api, "suggestWords", () => 5000);

  await typeQuery("can");
  await advanceTime(1000);

  expect(screen.root.findAllByProps({ "aria-busy": true })).not.toEqual([]);
});

test("an older response does not replace a newer one", async () => {
  const { api } = await renderApp("/search");
  delayResponses(api, "suggestWords", ({ querystring }) => (querystring.q === "ca" ? 1000 : 0));

  await typeQuery("ca");
  await typeQuery("can");
  await advanceTime(1000);

  expect(queryResult("cantar")).toBeOnTheScreen();
  expect(queryResult("cafuné")).toBeNull();
});

test.each([
  ["acao", "ação"],
  ["é", "é"],
])("submitting %s opens %s", async (query, lemma) => {
  const api = createInMemoryApi({ entries: [createEntry(lemma, "Um sentido.")] });
  await renderApp("/search", { api });

  await submitQuery(query);

  expectHeading(lemma);
});

test("submitting a query that has only corrections opens the not-found screen", async () => {
  await renderWithSuggestion("tocar", { match: "correction" });

  await submitQuery("tankar");

  expectHeading("Ainda sem verbete");
});

test("corrections have their own heading", async () => {
  await renderWithSuggestion("exceção", { match: "correction" });

  await typeQuery("excessão");

  expectHeading("Você quis dizer");
});

test("a word of the external dictionary has a badge", async () => {
  await renderWithSuggestion("botica", { isExternal: true });

  await typeQuery("bot");

  expect(queryResult("botica")).toHaveTextContent(/1913/);
});

test("the second lemma of a form opens with the form's note", async () => {
  await renderApp("/search", { api: createAmbiguousFormApi() });
  await typeQuery("fomos");

  await pressResult("ser");

  expectHeading("ser");
  expect(screen.getByText("fomos · 1.ª pessoa do plural, pretérito perfeito")).toBeOnTheScreen();
});

test("a pressed row's headword and class show before its entry arrives", async () => {
  const { api } = await renderApp("/search");
  delayResponses(api, "getWord", () => 1000);
  await typeQuery("chu");

  await pressResult("chuva");

  expectHeading("chuva");
  expect(screen.getByText("substantivo feminino")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("a query with no suggestions can be searched by meaning", async () => {
  await renderApp("/search");
  await typeQuery("cai das nuvens");

  await pressControl("Buscar pelo sentido");

  expect(queryResult("chuva")).toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  const { api } = await renderApp("/search");
  jest.spyOn(api.handlers, "suggestWords").mockRejectedValueOnce(new ApiError("internal_error"));
  await typeQuery("chu");

  await pressControl("Tentar de novo");

  expect(queryResult("chuva")).toBeOnTheScreen();
});

describe("after viewing a word", () => {
  async function renderAfterViewing() {
    const { api } = await renderApp("/search");
    await submitQuery("chuva");
    await pressControl("Voltar");
    await pressControl("Apagar o texto");
    return api;
  }

  test("the empty search lists it", async () => {
    await renderAfterViewing();

    expectHeading("Vistas há pouco");
    expect(queryResult("chuva")).toBeOnTheScreen();
  });

  test("the recent words can be cleared", async () => {
    await renderAfterViewing();

    await pressControl("Limpar");

    expect(queryResult("chuva")).toBeNull();
  });

  test("an offline search finds it in the cache", async () => {
    const api = await renderAfterViewing();
    api.state.isReachable = false;

    await typeQuery("chu");

    expectHeading("Disponíveis offline");
    expect(queryResult("chuva")).toBeOnTheScreen();
  });
});

test("a query that cannot be a new word shows the rule in place of the add button", async () => {
  await renderApp("/search");

  await typeQuery("oi?");

  expect(screen.getByText(/Para propor uma palavra nova/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Adicionar definição" })).toBeNull();
});

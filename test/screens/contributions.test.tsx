import { fireEvent, screen } from "expo-router/testing-library";

import type { Definition } from "../../contract/definitions";
import { ApiError } from "../../server/http/api-error";
import { createDefinition } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { fillField, pressControl, settleApp } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";

const ORIGINAL_TEXT = "Grande quantidade de alguma coisa.";
const EDITED_TEXT = "Grande quantidade de coisas ao mesmo tempo.";

function createContribution(fields: Partial<Definition> = {}) {
  return createDefinition({ wordId: "chuva", text: ORIGINAL_TEXT, status: "pending", ...fields });
}

function openContributions(...contributions: Definition[]) {
  const api = createInMemoryApi({ contributions });
  return renderApp("/contributions", { api, isSignedIn: true });
}

test.each([
  ["pending", "pendente"],
  ["published", "publicada"],
  ["rejected", "rejeitada"],
  ["hidden", "oculta"],
] as const)("labels a %s definition", async (status, expectedLabel) => {
  await openContributions(createContribution({ status }));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  [0, /· 0 pontos$/],
  [1, /· 1 ponto$/],
  [12, /· 12 pontos$/],
])("shows a score of %i", async (score, expectedText) => {
  await openContributions(createContribution({ status: "published", score }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a published definition has no edit button", async () => {
  await openContributions(createContribution({ status: "published" }));

  expect(screen.queryByRole("button", { name: "Editar" })).toBeNull();
});

test.each([
  ["an existing word", "chuva"],
  ["a proposed word", "tankar"],
])("the list shows an edit to a definition of %s", async (_description, wordId) => {
  const { view } = await openContributions(createContribution({ wordId }));

  await pressControl("Editar");
  expect(screen.getByLabelText("Definição")).toHaveDisplayValue(ORIGINAL_TEXT);
  await fillField("Definição", EDITED_TEXT);
  await pressControl("Salvar");

  expect(view.getPathname()).toBe("/contributions");
  expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
});

test("an edit survives an expired session", async () => {
  const { api } = await openContributions(createContribution());
  await pressControl("Editar");
  await fillField("Definição", EDITED_TEXT);
  api.state.validToken = null;

  await pressControl("Salvar");
  await completeSignIn();

  expect(api.state.contributions).toMatchObject([{ text: EDITED_TEXT }]);
});

test("a definition published since the list loaded is not editable", async () => {
  const contribution = createContribution();
  await openContributions(contribution);
  contribution.status = "published";

  await pressControl("Editar");

  expect(screen.getByText(/Só dá para editar as pendentes/)).toBeOnTheScreen();
});

test("deletes a definition only after confirmation", async () => {
  const { api } = await openContributions(createContribution({ status: "published" }));

  await pressControl("Excluir");
  expect(api.state.contributions).toHaveLength(1);

  await pressControl("Excluir a definição");
  expect(screen.getByText("Nenhuma definição ainda")).toBeOnTheScreen();
});

test("the empty state leads to Search", async () => {
  const { view } = await openContributions();

  await pressControl("Buscar uma palavra");

  expect(view.getPathname()).toBe("/search");
});

test("a failed deletion shows its error in the sheet", async () => {
  const { api } = await openContributions(createContribution());
  api.handlers.deleteDefinition = () => Promise.reject(new ApiError("internal_error"));

  await pressControl("Excluir");
  await pressControl("Excluir a definição");

  expect(screen.getByRole("alert", { name: /Algo deu errado/ })).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const api = createInMemoryApi();
  api.handlers.getContributions = ({ querystring }) =>
    querystring.cursor === "second"
      ? { definitions: [createContribution({ text: "Da segunda página." })], nextCursor: null }
      : { definitions: [createContribution()], nextCursor: "second" };
  await renderApp("/contributions", { api, isSignedIn: true });

  fireEvent(screen.getByText(ORIGINAL_TEXT), "endReached");
  await settleApp();

  expect(screen.getByText("Da segunda página.")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const api = createInMemoryApi({ contributions: [createContribution()] });
  jest
    .spyOn(api.handlers, "getContributions")
    .mockRejectedValueOnce(new ApiError("internal_error"));
  await renderApp("/contributions", { api, isSignedIn: true });

  await pressControl("Tentar de novo");

  expect(screen.getByText(ORIGINAL_TEXT)).toBeOnTheScreen();
});

test("a reader sees the list after signing in", async () => {
  const api = createInMemoryApi({ contributions: [createContribution()] });
  await renderApp("/contributions", { api });

  await pressControl("Entrar");
  await completeSignIn();

  expect(screen.getByText(ORIGINAL_TEXT)).toBeOnTheScreen();
});

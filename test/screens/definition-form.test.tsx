import { screen, within } from "expo-router/testing-library";

import { ApiError } from "../../server/http/api-error";
import { NetworkError } from "../../services/api-errors";
import { createEntry } from "../app/fixtures";
import { fillField, listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";
import { expectHeading, renderWord } from "../app/word-screen";

const DEFINITION_TEXT = "Tentar conquistar alguém com conversa.";

async function openForm(wordId = "cantar") {
  const app = await renderApp(`/word/${wordId}`, { isSignedIn: true });
  await pressControl("Adicionar definição");
  return app;
}

async function submitDefinition(text = DEFINITION_TEXT) {
  await fillField("Definição", text);
  await pressControl("Enviar");
}

test("submits the cleaned fields, with the word's class by default", async () => {
  const { api } = await openForm();

  await fillField("Exemplo (opcional)", "Ele  veio me cantar. ");
  await pressControl("É gíria", "checkbox");
  await submitDefinition(` ${DEFINITION_TEXT}\n`);

  expect(listRequestInputs(api, "createDefinition")).toEqual([
    {
      body: {
        wordId: "cantar",
        text: DEFINITION_TEXT,
        example: "Ele veio me cantar.",
        class: "verbo",
        isSlang: true,
      },
    },
  ]);
});

test("returns to the word, which shows the pending definition", async () => {
  const { view } = await openForm();

  await submitDefinition();

  expect(view.getPathname()).toBe("/word/cantar");
  expect(screen.getByText(/Definição enviada/)).toBeOnTheScreen();
  expect(screen.getByText(DEFINITION_TEXT)).toBeOnTheScreen();
});

test.each([
  ["Definição", "too short", "curta", /de 10 a 1000 caracteres/],
  ["Definição", "padded with spaces", "curta          ", /de 10 a 1000 caracteres/],
  ["Definição", "too long", "a".repeat(1001), /de 10 a 1000 caracteres/],
  ["Definição", "unstorable", `${DEFINITION_TEXT}\u0000`, /caractere invisível/],
  ["Exemplo (opcional)", "too long", "a".repeat(301), /até 300 caracteres/],
])("blocks submission when %s is %s", async (label, _description, text, expectedMessage) => {
  const { api } = await openForm();
  await fillField("Definição", DEFINITION_TEXT);

  await fillField(label, text);
  await pressControl("Enviar");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.state.contributions).toEqual([]);
});

test("a new word requires a class", async () => {
  const { api } = await openForm("tankar");

  await submitDefinition();
  expect(screen.getByRole("alert", { name: "Escolha a classe da palavra." })).toBeOnTheScreen();

  await pressControl("verbo", "radio");
  await pressControl("Enviar");
  expect(api.state.contributions).toMatchObject([{ wordId: "tankar", class: "verbo" }]);
});

test("the counter counts the cleaned text", async () => {
  await openForm();

  await fillField("Definição", " ação ".normalize("NFD"));

  expect(screen.getByText("4/1000")).toBeOnTheScreen();
});

test("the preview follows the fields", async () => {
  await openForm();

  await fillField("Definição", DEFINITION_TEXT);
  await pressControl("É gíria", "checkbox");

  const preview = within(screen.getByLabelText("Como vai ficar"));
  expect(preview.getByText(DEFINITION_TEXT)).toBeOnTheScreen();
  expect(preview.getByText("gíria")).toBeOnTheScreen();
});

test.each([
  ["a duplicate", new ApiError("duplicate_definition"), "Esta definição já existe."],
  ["the daily limit", new ApiError("daily_limit"), /já enviou 20 definições hoje/],
  ["a network failure", new NetworkError("unreachable"), /Sem conexão/],
])("%s shows its message and keeps the text", async (_description, error, expectedMessage) => {
  const { api } = await openForm();
  api.handlers.createDefinition = () => Promise.reject(error);

  await submitDefinition();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Definição")).toHaveDisplayValue(DEFINITION_TEXT);
});

test("while offline, submission is blocked with a toast", async () => {
  const { api } = await openForm();
  api.state.isReachable = false;
  await submitDefinition();

  await pressControl("Enviar");

  expect(screen.getByText(/Você está offline/)).toBeOnTheScreen();
});

describe("after the session expires", () => {
  test("signing in again submits the draft", async () => {
    const { api, view } = await openForm();
    api.state.validToken = null;

    await submitDefinition();
    await completeSignIn();

    expect(api.state.contributions).toMatchObject([{ text: DEFINITION_TEXT }]);
    expect(view.getPathname()).toBe("/word/cantar");
  });

  test("leaving sign-in returns to the draft", async () => {
    const { api } = await openForm();
    api.state.validToken = null;

    await submitDefinition();
    await pressControl("Voltar");

    expect(screen.getByLabelText("Definição")).toHaveDisplayValue(DEFINITION_TEXT);
  });
});

describe("leaving the form", () => {
  test("asks nothing when it is empty", async () => {
    const { view } = await openForm();

    await pressControl("Voltar");

    expect(view.getPathname()).toBe("/word/cantar");
  });

  test("keeps the text when the member cancels", async () => {
    await openForm();
    await fillField("Definição", DEFINITION_TEXT);

    await pressControl("Voltar");
    await pressControl("Continuar escrevendo");

    expect(screen.getByLabelText("Definição")).toHaveDisplayValue(DEFINITION_TEXT);
  });

  test("goes back when the member confirms", async () => {
    const { view } = await openForm();
    await fillField("Definição", DEFINITION_TEXT);

    await pressControl("Voltar");
    await pressControl("Descartar");

    expect(view.getPathname()).toBe("/word/cantar");
  });
});

test.each(["/word/oi!", "/definition?wordId=oi!"])(
  "%s states the rule for a new word in place of the form",
  async (url) => {
    await renderApp(url, { isSignedIn: true });
    await settleApp();

    expect(screen.getByText(/Para propor uma palavra nova/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Adicionar definição|Enviar/ })).toBeNull();
  },
);

test("an existing word takes a definition whatever its characters", async () => {
  await renderWord(createEntry("etc.", "E outras coisas."), { isSignedIn: true });

  await pressControl("Adicionar definição");

  expectHeading("Nova definição");
});

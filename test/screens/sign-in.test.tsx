import { act, screen } from "expo-router/testing-library";

import { HEALTH_PROBE_INTERVAL_MS } from "../../hooks/useConnectionRecovery";
import { NetworkError } from "../../services/api-errors";
import { runAsMember } from "../../stores/member-actions";
import { device } from "../app/device";
import { createUser } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { SESSION_TOKEN } from "../app/in-memory-member";
import { fillField, listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { advanceTime, renderApp } from "../app/render-app";
import { completeSignIn, requestCode } from "../app/sign-in";

function createNewMemberApi() {
  return createInMemoryApi({
    user: createUser({ displayName: "Membro 1234", hasDefaultName: true }),
  });
}

async function startMemberAction(api = createInMemoryApi()) {
  const action = jest.fn();
  const { view } = await renderApp("/settings", { api });
  act(() => runAsMember(action));
  await settleApp();
  return { action, view };
}

describe("by code", () => {
  test("normalizes the case and spaces of the address", async () => {
    const { api } = await renderApp("/sign-in");

    await requestCode(" Member@Verbete.EXAMPLE ");

    expect(listRequestInputs(api, "requestLink")).toEqual([
      { body: { email: "member@verbete.example" } },
    ]);
  });

  test("refuses a malformed address without a request", async () => {
    const { api } = await renderApp("/sign-in");

    await requestCode("member@");

    expect(screen.getByText(/Digite um e-mail como/)).toBeOnTheScreen();
    expect(listRequestInputs(api, "requestLink")).toEqual([]);
  });

  test("a pasted code with spaces stores the token in the keychain", async () => {
    await renderApp("/sign-in");
    await requestCode();

    await fillField("Código", " 123 456 ");

    expect(device.keychain.get("verbete.session")).toContain(SESSION_TOKEN);
  });

  test("a wrong code shows the server's message and stays in the field", async () => {
    await renderApp("/sign-in");
    await requestCode();

    await fillField("Código", "000000");

    expect(screen.getByText(/Código incorreto ou vencido/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Código")).toHaveDisplayValue("000000");
  });

  test("an incomplete code uses no attempt", async () => {
    const { api } = await renderApp("/sign-in");
    await requestCode();

    await fillField("Código", "123");
    await pressControl("Confirmar");

    expect(screen.getByText("O código tem 6 dígitos.")).toBeOnTheScreen();
    expect(listRequestInputs(api, "verifyCode")).toEqual([]);
  });

  test("resends the code", async () => {
    const { api } = await renderApp("/sign-in");
    await requestCode();

    await pressControl("Reenviar o código");

    expect(listRequestInputs(api, "requestLink")).toHaveLength(2);
  });

  test("keeps the address for correction", async () => {
    await renderApp("/sign-in");
    await requestCode("typo@verbete.example");

    await pressControl("Usar outro e-mail");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("typo@verbete.example");
  });
});

describe("on a poor connection", () => {
  test("the button is busy while the request is in flight", async () => {
    const { api } = await renderApp("/sign-in");
    api.handlers.requestLink = () => new Promise(() => {});

    await requestCode();

    expect(screen.getByRole("button", { name: "Enviar código" })).toBeBusy();
  });

  test("a timeout shows the retry message and allows the retry", async () => {
    const { api } = await renderApp("/sign-in");
    api.handlers.requestLink = () => Promise.reject(new NetworkError("timeout"));

    await requestCode();

    expect(screen.getByText(/A resposta está demorando/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Enviar código" })).toBeEnabled();
  });

  test("an unreachable API blocks sign-in until it answers again", async () => {
    const { api } = await renderApp("/sign-in");
    api.state.isReachable = false;

    await requestCode();
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Enviar código" })).toBeDisabled();

    api.state.isReachable = true;
    await advanceTime(HEALTH_PROBE_INTERVAL_MS);
    expect(screen.getByRole("button", { name: "Enviar código" })).toBeEnabled();
  });
});

describe("by link", () => {
  const FRAGMENT = "#email=member%2Bapp%40verbete.example&code=123456";

  test("shows the address and consumes nothing", async () => {
    const { api } = await renderApp(`/sign-in${FRAGMENT}`);

    expect(screen.getByText("member+app@verbete.example")).toBeOnTheScreen();
    expect(listRequestInputs(api, "verifyCode")).toEqual([]);
  });

  test("signs in on confirmation", async () => {
    const { api } = await renderApp(`/sign-in${FRAGMENT}`);
    api.state.user.email = "member+app@verbete.example";

    await pressControl("Confirmar e entrar");

    expect(screen.getByText("Você entrou como Membro de teste.")).toBeOnTheScreen();
  });

  test("an expired link offers a new code for its address", async () => {
    await renderApp("/sign-in#email=member%40verbete.example&code=000000");

    await pressControl("Confirmar e entrar");
    await pressControl("Pedir outro código");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("member@verbete.example");
  });

  test("a truncated link opens the address form", async () => {
    await renderApp("/sign-in#email=member%40verbete.example&co");

    expect(screen.getByLabelText("E-mail")).toBeOnTheScreen();
  });

  test("a link for the signed-in account leads home", async () => {
    const { view } = await renderApp("/sign-in#email=member%40verbete.example&code=123456", {
      isSignedIn: true,
    });

    expect(view.getPathname()).toBe("/");
  });

  test("a link for another account requires signing out first", async () => {
    await renderApp(`/sign-in${FRAGMENT}`, { isSignedIn: true });
    expect(screen.queryByRole("button", { name: "Confirmar e entrar" })).toBeNull();

    await pressControl("Sair da conta");
    await pressControl("Sair");

    expect(screen.getByRole("button", { name: "Confirmar e entrar" })).toBeOnTheScreen();
  });

  test("a verbete:// link continues the open sign-in and its pending action", async () => {
    const addEventListener = jest.spyOn(require("expo-linking"), "addEventListener");
    const { action, view } = await startMemberAction();
    const openUrl = addEventListener.mock.lastCall![1] as (event: { url: string }) => Promise<void>;

    await act(() =>
      openUrl({ url: "verbete://sign-in#email=member%40verbete.example&code=123456" }),
    );
    await pressControl("Confirmar e entrar");

    expect(view.getPathname()).toBe("/settings");
    expect(action).toHaveBeenCalledTimes(1);
  });
});

describe("the pending action", () => {
  test("runs once, back on the screen that started it", async () => {
    const { action, view } = await startMemberAction();

    await completeSignIn();

    expect(view.getPathname()).toBe("/settings");
    expect(action).toHaveBeenCalledTimes(1);
  });

  test("is dropped when the reader leaves sign-in", async () => {
    const { action } = await startMemberAction();

    await pressControl("Voltar");
    await pressControl("Entrar");
    await completeSignIn();

    expect(action).not.toHaveBeenCalled();
  });

  test("survives a visit to the community rules", async () => {
    const { action } = await startMemberAction();

    await pressControl("Regras da comunidade", "link");
    await pressControl("Voltar");
    await completeSignIn();

    expect(action).toHaveBeenCalledTimes(1);
  });

  test("runs after a new member skips choosing a name", async () => {
    const { action } = await startMemberAction(createNewMemberApi());
    await completeSignIn();

    await pressControl("Agora não");

    expect(action).toHaveBeenCalledTimes(1);
  });
});

test("saving a new member's name finishes sign-in", async () => {
  const { api, view } = await renderApp("/sign-in", { api: createNewMemberApi() });
  await completeSignIn();

  await fillField("Nome público", "  Leitora  curiosa ");
  await pressControl("Salvar o nome");

  expect(api.state.user.displayName).toBe("Leitora curiosa");
  expect(view.getPathname()).toBe("/");
});

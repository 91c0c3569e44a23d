import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate, QueryClientProvider } from "@tanstack/react-query";
import { screen, testRouter } from "expo-router/testing-library";

import { device } from "../app/device";
import { createDefinition, createUser } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { SESSION_TOKEN } from "../app/in-memory-member";
import { fillField, listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { renderApp, restartApp } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";

const USER = createUser();
const PENDING_TEXT = "Uma definição que só o autor vê.";

async function navigateTo(path: string) {
  testRouter.navigate(path);
  await settleApp();
}

async function signOut() {
  await pressControl("Sair da conta");
  await pressControl("Sair");
}

async function deleteAccount() {
  await pressControl("Excluir a conta");
  await pressControl("Excluir minha conta");
}

/** Serializes the keychain, AsyncStorage, and the query and mutation caches. */
async function serializeDeviceData() {
  const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  return JSON.stringify([
    [...device.keychain],
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    dehydrate(queryClient, {
      shouldDehydrateQuery: () => true,
      shouldDehydrateMutation: () => true,
    }),
  ]);
}

test.each([
  ["signing out", signOut],
  ["deleting the account", deleteAccount],
])("%s leaves nothing of the account on the device", async (_description, endSession) => {
  const contributions = [
    createDefinition({ wordId: "chuva", text: PENDING_TEXT, status: "pending", authorId: USER.id }),
  ];
  await renderApp("/sign-in", { api: createInMemoryApi({ contributions }) });
  await completeSignIn();
  await navigateTo("/word/chuva");
  await pressControl(/favorit/i);
  await navigateTo("/contributions");
  await navigateTo("/settings");

  await endSession();

  const deviceData = await serializeDeviceData();
  const accountValues = [USER.id, USER.email, SESSION_TOKEN, PENDING_TEXT];
  expect(accountValues.filter((value) => deviceData.includes(value))).toEqual([]);
});

describe("signing out", () => {
  test("revokes the token", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });

    await signOut();

    expect(api.state.validToken).toBeNull();
  });

  test("works offline", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });
    api.state.isReachable = false;

    await signOut();

    expect(screen.getByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  });

  test("warns about unsent favourites", async () => {
    const { api } = await renderApp("/word/chuva", { isSignedIn: true });
    api.state.isReachable = false;
    await pressControl(/favorit/i);
    await navigateTo("/settings");

    await pressControl("Sair da conta");

    expect(screen.getByText(/1 mudança nas favoritas ainda não chegou/)).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  test("keeps published definitions by default", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });

    await deleteAccount();

    expect(listRequestInputs(api, "deleteAccount")).toEqual([
      { querystring: { publishedDefinitions: "keep" } },
    ]);
  });

  test("deletes published definitions on request", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });

    await pressControl("Excluir a conta");
    await pressControl("Excluir também as publicadas", "checkbox");
    await pressControl("Excluir minha conta");

    expect(listRequestInputs(api, "deleteAccount")).toEqual([
      { querystring: { publishedDefinitions: "delete" } },
    ]);
  });

  test("a failure keeps the session and shows the error", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });
    api.state.isReachable = false;

    await deleteAccount();

    expect(screen.getByRole("alert", { name: /Sem conexão/ })).toBeOnTheScreen();
    expect(device.keychain.get("verbete.session")).toContain(SESSION_TOKEN);
  });
});

describe("the display name", () => {
  async function saveName(name: string) {
    await renderApp("/settings", { isSignedIn: true });
    await pressControl("Mudar o nome");
    await fillField("Nome público", name);
    await pressControl("Salvar o nome");
  }

  test("shows in Settings once saved", async () => {
    await saveName("Leitor voraz");

    expect(screen.getByText("Leitor voraz")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Nome público")).toBeNull();
  });

  test.each([2, 31])("cannot have %i characters", async (length) => {
    await saveName("a".repeat(length));

    expect(screen.getByRole("alert", { name: /de 3 a 30 caracteres/ })).toBeOnTheScreen();
  });
});

test("a session that expired while the app was closed is reported at launch", async () => {
  const { api } = await renderApp("/settings", { isSignedIn: true });
  api.state.validToken = null;

  await restartApp("/settings", { api });

  expect(screen.getByText("Sua sessão terminou. Entre de novo.")).toBeOnTheScreen();
});

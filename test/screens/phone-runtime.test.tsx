import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";
import { createInstance } from "i18next";

import { i18n } from "../../locales/i18n";
import { openWord } from "../../services/navigation";
import { createInMemoryApi } from "../app/in-memory-api";
import { pressControl, settleApp } from "../app/interactions";
import { renderApp, restartApp } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";
import { expectHeading } from "../app/word-screen";

test("a reinstall does not restore the session from the keychain", async () => {
  const { api } = await renderApp("/sign-in");
  await completeSignIn();

  await AsyncStorage.clear();
  await restartApp("/settings", { api });

  expect(screen.getByRole("button", { name: "Entrar" })).toBeOnTheScreen();
});

test("a sheet does not cover a word that a link opens", async () => {
  await renderApp("/word/chuva", { isSignedIn: true });
  await settleApp();
  await pressControl("Denunciar definição");

  act(() => openWord("cantar"));
  await settleApp();

  expect(screen.queryByText("Qual é o problema?", { includeHiddenElements: true })).toBeNull();
});

test("plurals resolve without Intl.PluralRules, which Hermes lacks", () => {
  const hermesIntl = jest.replaceProperty(globalThis, "Intl", {
    getCanonicalLocales: Intl.getCanonicalLocales,
  } as typeof Intl);
  const instance = createInstance();
  void instance.init(i18n.options);

  const texts = [0, 1, 2].map((count) => instance.t("contributions:score", { count }));
  hermesIntl.restore();

  expect(texts).toEqual(["0 pontos", "1 ponto", "2 pontos"]);
});

describe("a screen that throws while rendering", () => {
  let errorLog: jest.SpyInstance;

  beforeEach(async () => {
    errorLog = jest.spyOn(console, "error").mockImplementation();
    const api = createInMemoryApi();
    api.handlers.getInflections = () => ({ inflections: null as never });
    await renderApp("/word/cantar?tab=inflection", { api });
    await settleApp();
  });

  afterEach(() => errorLog.mockRestore());

  test("shows an error", () => {
    expect(screen.getByText("Algo deu errado. Tente de novo.")).toBeOnTheScreen();
  });

  test("leads back to Home", async () => {
    await pressControl("Voltar");

    expectHeading("Recém-chegadas");
  });
});

import { act, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { OPEN_SOURCES } from "../../contract/sources";
import { useSettingsStore } from "../../stores/settings-store";
import { createDefinition, createUser } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { pressControl, settleApp } from "../app/interactions";
import { advanceTime, renderApp, restartApp } from "../app/render-app";
import { completeSignIn } from "../app/sign-in";

test("the chosen language survives a restart", async () => {
  await renderApp("/settings");

  await pressControl("English", "radio");
  await restartApp("/settings", {});

  expect(screen.getByRole("heading", { name: "Language" })).toBeOnTheScreen();
});

test("a member has no moderation row", async () => {
  await renderApp("/settings", { isSignedIn: true });

  expect(screen.queryByRole("button", { name: /Moderação/ })).toBeNull();
});

test("a role granted on the server adds the moderation row at the next launch", async () => {
  const { api } = await renderApp("/settings", { isSignedIn: true });
  api.state.user.role = "moderator";
  api.state.contributions = [
    createDefinition({ wordId: "chuva", text: "Toró.", status: "pending" }),
  ];

  await restartApp("/settings", { api });
  await settleApp();

  expect(screen.getByRole("button", { name: /Moderação/ })).toHaveTextContent(/1 na fila/);
});

describe("sync with the User record", () => {
  test("saves the language, the reminder and the push token", async () => {
    const settings = {
      locale: "en",
      notifyDaily: true,
      notifyTime: "07:30",
      pushToken: "token",
    } as const;
    const { api } = await renderApp("/settings", { isSignedIn: true });

    act(() => void useSettingsStore.setState(settings));
    await settleApp();

    expect(api.state.user).toMatchObject(settings);
  });

  test("sign-in saves the choices made as a reader", async () => {
    useSettingsStore.setState({ locale: "pt" });
    const { api } = await renderApp("/sign-in");

    await completeSignIn();

    expect(api.state.user.locale).toBe("pt");
  });

  test("sign-in on a new device adopts the account's language and time", async () => {
    const user = createUser({ locale: "en", notifyTime: "21:00" });
    await renderApp("/sign-in", { api: createInMemoryApi({ user }) });

    await completeSignIn();

    expect(useSettingsStore.getState()).toMatchObject({ locale: "en", notifyTime: "21:00" });
  });

  test("sign-in on a new device keeps the reminder and token that another device saved", async () => {
    const user = createUser({ notifyDaily: true, pushToken: "token" });
    await renderApp("/sign-in", { api: createInMemoryApi({ user }) });

    await completeSignIn();

    expect(user).toMatchObject({ notifyDaily: true, pushToken: "token" });
  });

  test("a change made offline is saved after a restart", async () => {
    const { api } = await renderApp("/settings", { isSignedIn: true });
    api.state.isReachable = false;
    await pressControl("English", "radio");

    api.state.isReachable = true;
    await restartApp("/settings", { api });

    expect(api.state.user.locale).toBe("en");
  });

  test("a slow response does not undo a later change", async () => {
    const latencyMs = 1000;
    const { api } = await renderApp("/settings", { isSignedIn: true });
    const { updateAccount } = api.handlers;
    api.handlers.updateAccount = (input) =>
      new Promise((resolve) => setTimeout(() => resolve(updateAccount(input)), latencyMs));

    await pressControl("English", "radio");
    await pressControl("Automatic", "radio");
    await advanceTime(3 * latencyMs);

    expect([useSettingsStore.getState().locale, api.state.user.locale]).toEqual(["auto", "auto"]);
  });
});

describe("About", () => {
  test("credits every open source with its licence", async () => {
    await renderApp("/settings");

    await pressControl("Fontes e licenças");

    for (const { title, licence } of Object.values(OPEN_SOURCES)) {
      expect(screen.getByLabelText(`Licença de ${title}: ${licence.name}`)).toBeOnTheScreen();
    }
  });

  test("a source's title opens its site", async () => {
    await renderApp("/about/sources");

    await pressControl("Tatoeba", "link");

    expect(Linking.openURL).toHaveBeenCalledWith(OPEN_SOURCES.tatoeba.url);
  });

  test("the community rules state the contract's limits", async () => {
    await renderApp("/about/rules");

    expect(screen.getByText(/Com 5 denúncias/)).toBeOnTheScreen();
    expect(screen.getByText(/até 20 definições por dia/)).toBeOnTheScreen();
  });
});

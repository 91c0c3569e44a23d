import { screen } from "expo-router/testing-library";

// This import installs the stand-ins for the native modules, so it precedes register-widgets.
import { renderWidget } from "../app/home-screen";

import { COLORS } from "../../constants/colors";
import { useSettingsStore } from "../../stores/settings-store";
import { registerWidgets } from "../../widgets/register-widgets";
import { createEntry } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { renderApp, restartApp } from "../app/render-app";

const NOON_IN_BRASILIA = new Date("2027-03-10T12:00:00-03:00");

function launchApp(api = createInMemoryApi()) {
  return renderApp("/", { api, services: { widgetGateway: registerWidgets() } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON_IN_BRASILIA });
});

test("acceptance check 12: the daily widget shows today's word and a tap opens it", async () => {
  const { api } = await launchApp();

  const widget = await renderWidget("WordOfTheDay");
  await restartApp(widget.url, { api });

  expect(widget.texts).toContain("cafuné");
  expect(screen).toHavePathname("/word/cafuné");
  expect(screen.getByRole("heading", { name: "cafuné" })).toBeOnTheScreen();
});

test.each(["ação", "e/ou", "d'água", "pagar mico"])(
  "a tap on %s opens it from a killed app",
  async (lemma) => {
    const api = createInMemoryApi({ entries: [createEntry(lemma, "Uma definição qualquer.")] });
    await launchApp(api);

    const widget = await renderWidget("RandomWord");
    await restartApp(widget.url, { api });

    expect(screen.getByRole("heading", { name: lemma })).toBeOnTheScreen();
  },
);

describe("with only one word", () => {
  const gloss = "Água que cai das nuvens.";
  const entries = [createEntry("chuva", gloss, { gender: "feminine" })];

  test.each([
    ["WordOfTheDay", "medium", "pt", ["PALAVRA DO DIA", "chuva", "s. f.", gloss]],
    ["WordOfTheDay", "small", "pt", ["PALAVRA DO DIA", "chuva", gloss]],
    ["WordOfTheDay", "medium", "en", ["WORD OF THE DAY", "chuva", "n. f.", gloss]],
    ["RandomWord", "medium", "pt", ["PALAVRA ALEATÓRIA", "chuva", "s. f.", gloss]],
    ["RandomWord", "small", "pt", ["chuva", gloss]],
    ["RandomWord", "medium", "en", ["RANDOM WORD", "chuva", "n. f.", gloss]],
  ] as const)("%s renders its %s texts in %s", async (name, size, locale, expectedTexts) => {
    useSettingsStore.setState({ locale });
    await launchApp(createInMemoryApi({ entries }));

    expect((await renderWidget(name, { size })).texts).toEqual(expectedTexts);
  });

  test("a screen reader gets the title, the word and its gloss", async () => {
    await launchApp(createInMemoryApi({ entries }));

    const widget = await renderWidget("RandomWord", { size: "small" });

    expect(widget.accessibilityLabel).toBe(`Palavra aleatória: chuva. ${gloss}`);
  });
});

test.each(["light", "dark"] as const)("a widget follows the %s theme", async (theme) => {
  await launchApp();

  const widget = await renderWidget("WordOfTheDay", { theme });

  expect(widget.backgroundColor).toBe(COLORS[theme].card);
});

test("the empty state is written while the first request is still pending", async () => {
  useSettingsStore.setState({ locale: "en" });
  const api = createInMemoryApi();
  api.handlers.getPicks = () => new Promise(() => {});
  await launchApp(api);

  const widget = await renderWidget("WordOfTheDay");

  expect(widget.texts).toEqual(["WORD OF THE DAY", "Open the app to load words."]);
});

test("a tap on an empty widget opens Home", async () => {
  const { api } = await launchApp(createInMemoryApi({ isReachable: false }));

  await restartApp((await renderWidget("RandomWord")).url, { api });

  expect(screen).toHavePathname("/");
});

test("the daily word changes at midnight in Brasília with the app closed", async () => {
  await launchApp();
  screen.unmount();

  jest.setSystemTime(new Date("2027-03-11T00:00:00-03:00"));

  expect((await renderWidget("WordOfTheDay")).texts).toContain("efêmero");
});

test.each(["WordOfTheDay", "RandomWord"])(
  "an offline launch keeps the word of %s",
  async (name) => {
    const { api } = await launchApp();
    const onlineWidget = await renderWidget(name);
    api.state.isReachable = false;

    await restartApp("/", { api, services: { widgetGateway: registerWidgets() } });

    expect(await renderWidget(name)).toEqual(onlineWidget);
  },
);

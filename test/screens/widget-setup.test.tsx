import { screen } from "expo-router/testing-library";

import { createInMemoryApi } from "../app/in-memory-api";
import { pressControl } from "../app/interactions";
import { renderApp } from "../app/render-app";

const EMPTY_MESSAGE = "Abra o app para carregar as palavras.";

function createWidgetGateway(fields = {}) {
  return { updateTimelines: jest.fn(async (_timelines) => {}), ...fields };
}

test("the previews show what the widgets were given", async () => {
  const widgetGateway = createWidgetGateway();

  await renderApp("/widgets", { services: { widgetGateway } });

  const [{ day, random }] = widgetGateway.updateTimelines.mock.lastCall!;
  expect(screen.getByRole("link", { name: day[0].content.accessibilityLabel })).toBeOnTheScreen();
  expect(
    screen.getByRole("link", { name: random[0].content.accessibilityLabel }),
  ).toBeOnTheScreen();
});

test("a tap on a preview opens its word", async () => {
  await renderApp("/widgets");

  await pressControl(/^Palavra do dia: cafuné/, "link");

  expect(screen).toHavePathname("/word/cafuné");
});

test("offline with nothing cached, both previews show the empty state", async () => {
  await renderApp("/widgets", { api: createInMemoryApi({ isReachable: false }) });

  expect(screen.getAllByText(EMPTY_MESSAGE)).toHaveLength(2);
});

test("a retry fills a preview that failed to load", async () => {
  const api = createInMemoryApi();
  jest.spyOn(api.handlers, "getRandomBatch").mockRejectedValueOnce(new Error("Server failure"));
  await renderApp("/widgets", { api });

  await pressControl("Tentar de novo");

  expect(screen.getByRole("link", { name: /^Palavra aleatória/ })).toBeOnTheScreen();
});

test("where there are no widgets, the screen points to the phone app", async () => {
  await renderApp("/widgets", { services: { widgetGateway: null } });

  expect(screen.getByText(/Os widgets ficam no aplicativo para celular/)).toBeOnTheScreen();
});

describe("where the launcher can add a widget", () => {
  async function pressPinButton(isSupported: boolean) {
    const requestPin = jest.fn(async () => isSupported);
    await renderApp("/widgets", {
      services: { widgetGateway: createWidgetGateway({ requestPin }) },
    });
    await pressControl("Adicionar à tela inicial: Palavra aleatória");
    return requestPin;
  }

  test("the button requests its widget", async () => {
    expect(await pressPinButton(true)).toHaveBeenCalledWith("random");
  });

  test("a refusal points to the manual steps", async () => {
    await pressPinButton(false);

    expect(screen.getByText(/Siga os passos/)).toBeOnTheScreen();
  });
});

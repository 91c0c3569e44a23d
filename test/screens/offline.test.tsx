import { screen } from "expo-router/testing-library";

import { BACKFILL_INTERVAL_MS } from "../../hooks/useCacheBackfill";
import { HEALTH_PROBE_INTERVAL_MS } from "../../hooks/useConnectionRecovery";
import { ApiError } from "../../server/http/api-error";
import { NetworkError } from "../../services/api-errors";
import { CACHE_BYTE_BUDGET } from "../../stores/cache-store";
import { setFavourite } from "../../stores/favourite-actions";
import { createEntry, createNumberedEntries } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { advanceTime, renderApp, restartApp } from "../app/render-app";
import { corruptStorage } from "../app/storage-faults";

const CHUVA_GLOSS = "Água que cai das nuvens.";

async function viewPage(url: string, options = {}) {
  const { api } = await renderApp(url, options);
  await settleApp();
  return api;
}

async function restartOffline(url: string, api) {
  api.state.isReachable = false;
  await restartApp(url, { api });
  await settleApp();
}

async function startWithFavourites(entries) {
  await Promise.all(entries.map((entry) => setFavourite(entry, { isFavourite: true })));
  return viewPage("/", { api: createInMemoryApi({ entries }) });
}

test("acceptance check 9: after a cold start offline, a viewed word is readable and voting is blocked", async () => {
  const api = await viewPage("/word/chuva", { isSignedIn: true });

  await restartOffline("/word/chuva", api);
  await pressControl("Votar a favor");

  expect(screen.getByText(CHUVA_GLOSS)).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(/Offline/);
  expect(screen.getByText(/Você está offline/)).toBeOnTheScreen();
  expect(screen.getByTestId("score")).toHaveTextContent("0");
});

test("Home shows its picks after a cold start offline", async () => {
  const api = await viewPage("/");

  await restartOffline("/", api);

  expect(screen.getByRole("button", { name: "Adicionar “cafuné” às favoritas" })).toBeOnTheScreen();
});

test("a tab that was loaded is readable after a cold start offline", async () => {
  const api = await viewPage("/word/cantar?tab=inflection");

  await restartOffline("/word/cantar?tab=inflection", api);

  expect(screen.getByText("cantávamos")).toBeOnTheScreen();
});

test("a vote is in the cached entry after a cold start offline", async () => {
  const api = await viewPage("/word/chuva", { isSignedIn: true });
  await pressControl("Votar a favor");

  await restartOffline("/word/chuva", api);

  expect(screen.getByTestId("score")).toHaveTextContent("1");
});

test("a cached word shows before the server responds", async () => {
  const api = await viewPage("/word/chuva");
  api.handlers.getWord = () => new Promise(() => {});

  await restartApp("/word/chuva", { api });

  expect(screen.getByText(CHUVA_GLOSS)).toBeOnTheScreen();
});

test("a cached word is refreshed in the background", async () => {
  const api = await viewPage("/word/chuva");
  api.state.entries = [createEntry("chuva", "Precipitação em gotas.")];

  await restartApp("/word/chuva", { api });
  await settleApp();

  expect(screen.getByText("Precipitação em gotas.")).toBeOnTheScreen();
});

test("the app starts when every stored row is corrupt", async () => {
  const api = await viewPage("/word/chuva");
  await corruptStorage("verbete.");

  await restartApp("/word/chuva", { api });
  await settleApp();

  expect(screen.getByText(CHUVA_GLOSS)).toBeOnTheScreen();
});

describe("when the connection returns", () => {
  beforeEach(async () => {
    const api = await viewPage("/word/chuva", { api: createInMemoryApi({ isReachable: false }) });
    api.state.isReachable = true;
    await advanceTime(HEALTH_PROBE_INTERVAL_MS);
  });

  test("the banner clears by itself", () => {
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("the content that failed is loaded", () => {
    expect(screen.getByText(CHUVA_GLOSS)).toBeOnTheScreen();
  });
});

test("a route that always times out is retried once per health probe", async () => {
  const api = await viewPage("/", { api: createInMemoryApi({ isReachable: false }) });
  api.state.isReachable = true;
  api.handlers.getPicks = () => Promise.reject(new NetworkError("timeout"));

  await advanceTime(HEALTH_PROBE_INTERVAL_MS);

  expect(listRequestInputs(api, "getPicks")).toHaveLength(1);
});

describe("the background download of favourites' entries", () => {
  test("makes a word that was never opened readable offline", async () => {
    const api = await startWithFavourites(createNumberedEntries(5));
    await advanceTime(5 * BACKFILL_INTERVAL_MS);

    await restartOffline("/word/palavra 4", api);

    expect(screen.getByText("Definição de teste.")).toBeOnTheScreen();
  });

  test("sends one request per interval", async () => {
    const api = await startWithFavourites(createNumberedEntries(20));

    await advanceTime(5 * BACKFILL_INTERVAL_MS);

    expect(listRequestInputs(api, "getWord")).toHaveLength(5);
  });

  test("records no views", async () => {
    const api = await startWithFavourites(createNumberedEntries(5));

    await advanceTime(5 * BACKFILL_INTERVAL_MS);

    expect(listRequestInputs(api, "recordView")).toEqual([]);
  });

  test("stops at the first entry that exceeds the byte budget", async () => {
    const etymology = "x".repeat(CACHE_BYTE_BUDGET / 5);
    const api = await startWithFavourites(
      createNumberedEntries(20).map((entry) => ({ ...entry, etymology })),
    );

    await advanceTime(20 * BACKFILL_INTERVAL_MS);

    expect(listRequestInputs(api, "getWord")).toHaveLength(5);
  });

  test("stops when it is rate limited", async () => {
    const api = await startWithFavourites(createNumberedEntries(5));
    api.handlers.getWord = () => Promise.reject(new ApiError("rate_limited"));

    await advanceTime(5 * BACKFILL_INTERVAL_MS);

    expect(listRequestInputs(api, "getWord")).toHaveLength(1);
  });
});

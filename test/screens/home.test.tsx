import { screen, within } from "expo-router/testing-library";

import { DayCard } from "../../components/home/DayCard";
import { ApiError } from "../../server/http/api-error";
import { setAppState } from "../app/app-state";
import { device } from "../app/device";
import { createEntry, createSeedEntries, summarizeEntry } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { layOutLists } from "../app/list-layout";
import { advanceTime, renderApp, restartApp } from "../app/render-app";

const MINUTE_MS = 60_000;

function expectWordOfTheDay(lemma: string) {
  expect(within(screen.UNSAFE_getByType(DayCard)).getByText(lemma)).toBeOnTheScreen();
}

// 23:59 on Thursday, 7 January, in Brasília.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T02:59:00Z") }));

test.each([
  ["pt", "quinta, 7 de janeiro"],
  ["en", "Thursday, 7 January"],
])("in %s, the header shows Brasília's date as %s", async (languageCode, expectedDate) => {
  device.languageCode = languageCode;

  await renderApp("/");

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

test.each(["cafuné", "efêmero", "perrengue"])("the card of %s opens its entry", async (lemma) => {
  const api = createInMemoryApi();
  api.handlers.getLatestWords = () => ({ words: [], nextCursor: null });
  await renderApp("/", { api });
  await settleApp();

  await pressControl(new RegExp(lemma), "link");

  expect(screen.getByRole("heading", { name: lemma })).toBeOnTheScreen();
});

test("the picks are refetched at midnight in Brasília", async () => {
  const { api } = await renderApp("/");

  await advanceTime(MINUTE_MS);

  expect(listRequestInputs(api, "getPicks")).toHaveLength(2);
});

test("offline, the word of the day still changes at midnight in Brasília", async () => {
  const { api } = await renderApp("/");
  api.state.isReachable = false;

  await advanceTime(MINUTE_MS);

  expectWordOfTheDay("efêmero");
});

test("the word of the day changes when the app resumes on a later date", async () => {
  const { api } = await renderApp("/");
  api.state.isReachable = false;
  await setAppState("background");

  jest.setSystemTime(new Date("2027-01-10T15:00:00Z"));
  await setAppState("active");

  expectWordOfTheDay("ação");
});

test("offline past the end of the schedule, the last pick stays", async () => {
  const { api } = await renderApp("/");
  api.state.isReachable = false;
  jest.setSystemTime(new Date("2027-06-01T15:00:00Z"));

  await restartApp("/", { api });

  expectWordOfTheDay("perrengue");
});

describe("a word published while Home is mounted", () => {
  beforeEach(async () => {
    const { api } = await renderApp("/");
    api.state.entries.push(createEntry("sextou", "Saúda a chegada da sexta-feira."));
    await advanceTime(MINUTE_MS);
  });

  test("appears when the app returns to the foreground", async () => {
    await setAppState("background");
    await setAppState("active");

    expect(screen.getByText("sextou")).toBeOnTheScreen();
  });

  test("appears on going back to Home", async () => {
    await pressControl(/chuva/, "link");
    await pressControl("Voltar");

    expect(screen.getByText("sextou")).toBeOnTheScreen();
  });
});

test("picks that failed to load can be retried", async () => {
  const api = createInMemoryApi();
  jest.spyOn(api.handlers, "getPicks").mockRejectedValueOnce(new ApiError("internal_error"));
  await renderApp("/", { api });
  await settleApp();

  await pressControl("Tentar de novo");

  expectWordOfTheDay("cafuné");
});

test("the random word differs from the previous one, also after a restart", async () => {
  const { api } = await renderApp("/");
  await pressControl("Palavra aleatória");

  await restartApp("/", { api });
  await pressControl("Palavra aleatória");

  expect(listRequestInputs(api, "recordView").map(({ body }) => body.wordId)).toEqual([
    "cafuné",
    "efêmero",
  ]);
});

test("offline, the random word is a cached word", async () => {
  const { api } = await renderApp("/word/chuva");
  await settleApp();
  api.state.isReachable = false;
  await restartApp("/", { api });

  await pressControl("Palavra aleatória");

  expect(screen.getByRole("heading", { name: "chuva" })).toBeOnTheScreen();
});

describe("the list of latest words", () => {
  const words = createSeedEntries().map(summarizeEntry);

  async function openLatestWords({ isReachable }: { isReachable: boolean }) {
    const api = createInMemoryApi();
    api.handlers.getLatestWords = ({ querystring }) =>
      querystring.cursor
        ? { words: words.slice(3), nextCursor: null }
        : { words: words.slice(0, 3), nextCursor: "second" };
    await renderApp("/", { api });
    await settleApp();
    api.state.isReachable = isReachable;
    await pressControl("Ver mais");
    await layOutLists();
    return api;
  }

  test("loads the next page when its end is visible", async () => {
    await openLatestWords({ isReachable: true });

    expect(screen.getAllByRole("link")).toHaveLength(words.length);
  });

  test("retries a page that failed to load", async () => {
    const api = await openLatestWords({ isReachable: false });
    api.state.isReachable = true;

    await pressControl("Tentar de novo");

    expect(screen.getAllByRole("link")).toHaveLength(words.length);
  });
});

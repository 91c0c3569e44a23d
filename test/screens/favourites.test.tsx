import { fireEvent, screen, within } from "expo-router/testing-library";

import { FavouriteList } from "../../components/favourites/FavouriteList";
import { FavouriteRow } from "../../components/favourites/FavouriteRow";
import { HEALTH_PROBE_INTERVAL_MS } from "../../hooks/useConnectionRecovery";
import { SYNC_RETRY_INTERVAL_MS } from "../../hooks/useFavouriteSync";
import { ApiError } from "../../server/http/api-error";
import { setFavourite } from "../../stores/favourite-actions";
import { device } from "../app/device";
import { createSeedEntries, summarizeEntry } from "../app/fixtures";
import { createInMemoryApi } from "../app/in-memory-api";
import { fillField, listRequestInputs, pressControl, settleApp } from "../app/interactions";
import { layOutLists } from "../app/list-layout";
import { advanceTime, renderApp, restartApp } from "../app/render-app";
import { killApp } from "../app/reset-app";
import { completeSignIn } from "../app/sign-in";
import { clearStorageFaults, failStorageReads } from "../app/storage-faults";

const [cafune, efemero, , acao] = createSeedEntries();
const ADD_CAFUNE = "Adicionar “cafuné” às favoritas";

/** Sorted, because a recycling list renders its rows in any order. */
function listVisibleLemmas(): string[] {
  return screen
    .UNSAFE_queryAllByType(FavouriteRow)
    .map((row): string => row.props.favourite.word.lemma)
    .sort();
}

async function removeInEditMode(lemma: string) {
  await pressControl("Editar");
  await pressControl(`Remover “${lemma}” das favoritas`);
}

test("an empty list says how to add a favourite", async () => {
  device.languageCode = "en";

  await renderApp("/favourites");
  await settleApp();

  expect(screen.getByText("No favourites yet — tap the heart on any word.")).toBeOnTheScreen();
});

test("a failed read shows an error whose retry loads the favourites", async () => {
  await setFavourite(cafune, { isFavourite: true });
  await killApp();
  failStorageReads("verbete.favourite");
  await renderApp("/favourites");
  await settleApp();

  clearStorageFaults();
  await pressControl("Tentar de novo");
  await layOutLists();

  expect(listVisibleLemmas()).toEqual(["cafuné"]);
});

describe("with three favourites", () => {
  beforeEach(async () => {
    await Promise.all(
      [cafune, efemero, acao].map((word) => setFavourite(word, { isFavourite: true })),
    );
    await renderApp("/favourites");
    await layOutLists();
  });

  test.each(["acao", " AÇÃO ", "ação".normalize("NFD"), "cao"])(
    "the filter %j finds ação",
    async (filter) => {
      await fillField("Filtrar", filter);

      expect(listVisibleLemmas()).toEqual(["ação"]);
    },
  );

  test("a filter without matches says so", async () => {
    await fillField("Filtrar", "xyz");

    expect(screen.getByText("Nenhuma favorita com “xyz”.")).toBeOnTheScreen();
  });

  test("edit mode removes a favourite without a gesture", async () => {
    await removeInEditMode("efêmero");

    expect(listVisibleLemmas()).toEqual(["ação", "cafuné"]);
  });

  test("a screen reader action removes a favourite", async () => {
    const list = within(screen.UNSAFE_getByType(FavouriteList));

    fireEvent(list.getByRole("link", { name: /efêmero/ }), "accessibilityAction", {
      nativeEvent: { actionName: "remove" },
    });
    await settleApp();

    expect(listVisibleLemmas()).toEqual(["ação", "cafuné"]);
  });

  test("undo restores a removed favourite", async () => {
    await removeInEditMode("efêmero");

    await pressControl("Desfazer");

    expect(listVisibleLemmas()).toEqual(["ação", "cafuné", "efêmero"]);
  });
});

test("signing in sends the device's favourites to the account", async () => {
  await setFavourite(cafune, { isFavourite: true });
  const { api } = await renderApp("/sign-in");

  await completeSignIn();

  expect(api.state.favourites).toMatchObject([{ id: "cafuné" }]);
});

describe("a member's toggle", () => {
  let api;

  beforeEach(async () => {
    ({ api } = await renderApp("/", { isSignedIn: true }));
    await settleApp();
  });

  test("is sent at once, without downloading the list again", async () => {
    await pressControl(ADD_CAFUNE);

    expect(api.state.favourites).toMatchObject([{ id: "cafuné" }]);
    expect(listRequestInputs(api, "getFavourites")).toHaveLength(1);
  });

  test("made offline is sent once after a restart and a reconnection", async () => {
    api.state.isReachable = false;
    await pressControl(ADD_CAFUNE);
    await restartApp("/", { api });
    await settleApp();

    api.state.isReachable = true;
    await advanceTime(HEALTH_PROBE_INTERVAL_MS);

    expect(listRequestInputs(api, "applyFavouriteChanges")).toMatchObject([
      { body: { changes: [{ wordId: "cafuné", isFavourite: true }] } },
    ]);
  });

  test("is retried after a server error", async () => {
    jest
      .spyOn(api.handlers, "applyFavouriteChanges")
      .mockRejectedValueOnce(new ApiError("internal_error"));
    await pressControl(ADD_CAFUNE);

    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(api.state.favourites).toMatchObject([{ id: "cafuné" }]);
  });
});

test("an expired session hides the account's favourites and asks for sign-in", async () => {
  const favourites = [{ ...summarizeEntry(cafune), addedAt: "2020-01-01T00:00:00.000Z" }];
  const api = createInMemoryApi({ favourites });
  await renderApp("/favourites", { api, isSignedIn: true });
  api.state.validToken = null;

  await restartApp("/favourites", { api });
  await layOutLists();

  expect(listVisibleLemmas()).toEqual([]);
  expect(screen.getByText(/Entre de novo para ver as favoritas/)).toBeOnTheScreen();
});

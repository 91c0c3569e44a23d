import { act } from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";

import { settleApp } from "./interactions";

/** Emits `appState` to every AppState listener that has not been removed. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
  await settleApp();
}

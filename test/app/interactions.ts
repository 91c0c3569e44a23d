import { fireEvent, screen } from "expo-router/testing-library";
import type { Role } from "react-native";

import type { RouteName } from "../../contract/routes";
import type { InMemoryApi } from "./in-memory-api";
import { advanceTime } from "./render-app";

// Long enough for a request, the renders that follow it and their requests.
const SETTLE_TIME_MS = 10;

export async function settleApp() {
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

export async function pressControl(name: string | RegExp, role: Role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Returns the inputs of the requests that reached the route `routeName`, oldest first. */
export function listRequestInputs(api: InMemoryApi, routeName: RouteName) {
  return api.requests.filter(({ name }) => name === routeName).map(({ input }) => input);
}

import { act, renderRouter, screen } from "expo-router/testing-library";

import { AppProviders } from "../../components/root/AppProviders";
import type { Services } from "../../services/services";
import { useSessionStore } from "../../stores/session-store";
import { createInMemoryApi, type InMemoryApi } from "./in-memory-api";
import { SESSION_TOKEN } from "./in-memory-member";
import { createPushGatewayMock } from "./push-gateway-mock";
import { killApp } from "./reset-app";

type RenderOptions = { api?: InMemoryApi; isSignedIn?: boolean; services?: Partial<Services> };

/** Advances Jest's fake timers and runs the effects and promises that they trigger. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the whole app at `url` against the in-memory API. */
export async function renderApp(
  url: string,
  { api = createInMemoryApi(), isSignedIn, services }: RenderOptions = {},
) {
  if (isSignedIn) {
    api.state.validToken = SESSION_TOKEN;
    useSessionStore.setState({ session: { token: SESSION_TOKEN, user: { ...api.state.user } } });
  }
  const allServices: Services = {
    apiClient: api,
    webUrl: "https://verbete.example",
    pushGateway: createPushGatewayMock(),
    widgetGateway: null,
    ...services,
  };
  const view = renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={allServices}>{children}</AppProviders>,
  });
  // The first pass loads the stores and mounts the routes; the second settles their requests.
  await advanceTime(0);
  await advanceTime(0);
  return { api, view };
}

export async function restartApp(url: string, options: RenderOptions) {
  screen.unmount();
  await killApp();
  return renderApp(url, options);
}

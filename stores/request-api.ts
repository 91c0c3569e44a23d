import { routes, type RouteInput, type RouteName, type RouteOutput } from "../contract/routes";
import { getInterfaceLanguage } from "../locales/i18n";
import type { ApiClient } from "../services/api-client";
import { NetworkError, ResponseError } from "../services/api-errors";
import { useConnectionStore } from "./connection-store";
import { useSessionStore } from "./session-store";

export type RequestApi = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteOutput<Name>>;

function getToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

export function isSessionExpiredError(error: unknown): boolean {
  return error instanceof ResponseError && error.body.code === "session_expired";
}

/** Binds `apiClient` to the stores: sends the token and language, records outages and expiry. */
export function createRequestApi(apiClient: ApiClient): RequestApi {
  const requestApi: RequestApi = async (name, input) => {
    const { access } = routes[name].config;
    const token = access === "public" ? null : getToken();
    try {
      const output = await apiClient.request(name, input, {
        token,
        language: getInterfaceLanguage(),
      });
      useConnectionStore.setState({ isOffline: false });
      return output;
    } catch (error) {
      useConnectionStore.setState({ isOffline: error instanceof NetworkError });
      if (isSessionExpiredError(error)) {
        // The member may have signed in again while this request was in flight.
        if (getToken() === token) {
          useSessionStore.setState({ session: null });
        }
        if (access === "optional") {
          return requestApi(name, input);
        }
      }
      throw error;
    }
  };
  return requestApi;
}

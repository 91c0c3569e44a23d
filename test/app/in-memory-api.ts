import type { User } from "../../contract/accounts";
import type { Definition } from "../../contract/definitions";
import type { Favourite } from "../../contract/favourites";
import { routes, type RouteInput, type RouteName, type RouteOutput } from "../../contract/routes";
import type { WordEntry } from "../../contract/words";
import { ApiError, createErrorBody } from "../../server/http/api-error";
import type { ApiClient } from "../../services/api-client";
import { NetworkError, ResponseError } from "../../services/api-errors";
import { createSeedEntries, createUser } from "./fixtures";
import { createDictionaryHandlers } from "./in-memory-dictionary";
import { createMemberHandlers } from "./in-memory-member";

export type Handlers = {
  [Name in RouteName]: (input: RouteInput<Name>) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

/** The stand-in's data, with a single account. Tests read and change it directly. */
export type ApiState = {
  isReachable: boolean;
  entries: WordEntry[];
  user: User;
  validToken: string | null;
  contributions: Definition[];
  favourites: Favourite[];
};

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

/** An ApiClient with the contract's routes. A test may replace any of its `handlers`. */
export function createInMemoryApi(initialState: Partial<ApiState> = {}) {
  const state: ApiState = {
    isReachable: true,
    entries: createSeedEntries(),
    user: createUser(),
    validToken: null,
    contributions: [],
    favourites: [],
    ...initialState,
  };
  const handlers: Handlers = { ...createDictionaryHandlers(state), ...createMemberHandlers(state) };
  const requests: { name: RouteName; input: any }[] = [];

  const request: ApiClient["request"] = async (name, input, { token, language }) => {
    if (!state.isReachable) {
      throw new NetworkError("unreachable");
    }
    requests.push({ name, input });
    try {
      if (token && token !== state.validToken) {
        throw new ApiError("session_expired");
      }
      if (!token && ["member", "moderator"].includes(routes[name].config.access)) {
        throw new ApiError("sign_in_required");
      }
      return JSON.parse(JSON.stringify(await handlers[name](input)));
    } catch (error) {
      throw error instanceof ApiError
        ? new ResponseError(error.statusCode, createErrorBody(error.code, language))
        : error;
    }
  };

  return { request, state, handlers, requests };
}

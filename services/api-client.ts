import type { Language } from "../contract/accounts";
import type { ErrorBody } from "../contract/errors";
import { routes, type RouteInput, type RouteName, type RouteOutput } from "../contract/routes";
import { NetworkError, ResponseError } from "./api-errors";

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestContext = { token: string | null; language: Language };

export type ApiClient = {
  /** Rejects with a ResponseError or a NetworkError. */
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    context: RequestContext,
  ): Promise<RouteOutput<Name>>;
};

export type RequestParts = { params?: object; querystring?: object; body?: unknown };

export function buildPath(
  template: string,
  { params = {}, querystring = {} }: RequestParts,
): string {
  let path = template;
  for (const [name, value] of Object.entries(params)) {
    path = path.replace(`:${name}`, encodeURIComponent(value));
  }
  const definedEntries = Object.entries(querystring).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(definedEntries).toString();
  return query ? `${path}?${query}` : path;
}

async function fetchJson(
  url: string,
  init: RequestInit,
): Promise<{ status: number; body: unknown }> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    // A body that is not JSON comes from a proxy or a captive portal, so it counts as unreachable.
    return { status: response.status, body: await response.json() };
  } catch {
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable");
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(serverUrl: string): ApiClient {
  return {
    async request(name, input, { token, language }) {
      const { method, url } = routes[name];
      const parts = input as RequestParts;
      const hasBody = parts.body !== undefined;
      const { status, body } = await fetchJson(`${serverUrl}/api${buildPath(url, parts)}`, {
        method,
        headers: {
          "Accept-Language": language,
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(hasBody && { "Content-Type": "application/json" }),
        },
        body: hasBody ? JSON.stringify(parts.body) : undefined,
      });
      if (status >= 400) {
        throw new ResponseError(status, body as ErrorBody);
      }
      return body as RouteOutput<typeof name>;
    },
  };
}

import type { RouteName } from "../../contract/routes";
import type { InMemoryApi } from "./in-memory-api";

/** Makes `routeName` compute each response at once and deliver it after `getDelayMs(input)`. */
export function delayResponses(
  api: InMemoryApi,
  routeName: RouteName,
  getDelayMs: (input: any) => number,
) {
  const handler: (input: any) => unknown = api.handlers[routeName];
  api.handlers[routeName] = async (input: any) => {
    const json = JSON.stringify(await handler(input));
    await new Promise((resolve) => setTimeout(resolve, getDelayMs(input)));
    return JSON.parse(json);
  };
}

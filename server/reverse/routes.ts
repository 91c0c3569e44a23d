import { routes } from "../../contract/routes";
import { normalizeText } from "../../contract/text";
import type { Api, ServerContext } from "../context";
import { searchByMeaning } from "./search-by-meaning";

export function registerReverseRoutes(
  api: Api,
  { preparedDatabase, responseCache }: ServerContext,
): void {
  api.route({
    ...routes.searchByMeaning,
    handler: (request, reply) => {
      const { q, ...filters } = request.query;
      const description = normalizeText(q);
      const cacheKey = ["reverse", filters.class, filters.initial, description].join(":");
      return responseCache.send(reply, cacheKey, () =>
        searchByMeaning(preparedDatabase, description, filters),
      );
    },
  });
}

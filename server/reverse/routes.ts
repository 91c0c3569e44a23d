import { routes } from "../../contract/routes";
import { normalizeText } from "../../contract/text";
import type { Api, ServerContext } from "../context";
import { createPreparedDatabase } from "../database/prepared-database";
import { searchByMeaning } from "./search-by-meaning";

export function registerReverseRoutes(api: Api, { pool, responseCache }: ServerContext): void {
  const database = createPreparedDatabase(pool);

  api.route({
    ...routes.searchByMeaning,
    handler: (request, reply) => {
      const { q, ...filters } = request.query;
      const description = normalizeText(q);
      const cacheKey = ["reverse", filters.class, filters.initial, description].join(":");
      return responseCache.send(reply, cacheKey, () =>
        searchByMeaning(database, description, filters),
      );
    },
  });
}

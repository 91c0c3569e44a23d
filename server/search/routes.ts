import { routes } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import { createPreparedDatabase } from "../database/prepared-database";
import { getQuerySpelling } from "./search-query";
import { suggestWords } from "./suggest-words";

export function registerSearchRoutes(api: Api, { pool, responseCache }: ServerContext): void {
  const database = createPreparedDatabase(pool);

  api.route({
    ...routes.suggestWords,
    handler: (request, reply) => {
      const spelling = getQuerySpelling(request.query.q);
      return responseCache.send(reply, `suggest:${spelling}`, async () => ({
        words: await suggestWords(database, spelling),
      }));
    },
  });
}

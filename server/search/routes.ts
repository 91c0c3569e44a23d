import { routes } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import { getQuerySpelling } from "./search-query";
import { suggestWords } from "./suggest-words";

export function registerSearchRoutes(
  api: Api,
  { preparedDatabase, responseCache }: ServerContext,
): void {
  api.route({
    ...routes.suggestWords,
    handler: (request, reply) => {
      const spelling = getQuerySpelling(request.query.q);
      return responseCache.send(reply, `suggest:${spelling}`, async () => ({
        words: await suggestWords(preparedDatabase, spelling),
      }));
    },
  });
}

import { SEARCH_LENGTH } from "../../contract/limits";
import { routes } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import type { Database } from "../database/connection";
import { listOwnProposals } from "../definitions/select-definitions";
import { createErrorBody } from "../http/api-error";
import { getRequestLanguage } from "../http/language";
import { suggestWords } from "../search/suggest-words";
import { readEntry } from "./read-entry";
import { readExternalDefinitions } from "./read-external-definitions";
import { readInflections } from "./read-inflections";
import { readRhymes } from "./read-rhymes";

/** Reads what the "No entry yet" screen offers for `text`. */
async function readAlternatives(database: Database, text: string, viewerId: string | null) {
  const [external, suggestions, pendingDefinitions] = await Promise.all([
    readExternalDefinitions(database, text),
    text.length <= SEARCH_LENGTH.max ? suggestWords(database, text) : [],
    listOwnProposals(database, text, viewerId),
  ]);
  const nearWords = suggestions.filter(({ id }) => !external.some(({ lemma }) => lemma === id));
  return { external, suggestions: nearWords, pendingDefinitions };
}

export function registerWordRoutes(api: Api, context: ServerContext): void {
  const { preparedDatabase, responseCache } = context;

  // Entries are not cached, because a vote changes a score without clearing the cache.
  api.route({
    ...routes.getWord,
    handler: async (request, reply) => {
      const viewerId = request.user?.id ?? null;
      const entry = await readEntry(preparedDatabase, request.params.id, viewerId);
      if (entry) {
        return entry;
      }
      return reply.status(404).send({
        ...createErrorBody("word_not_found", getRequestLanguage(request)),
        ...(await readAlternatives(preparedDatabase, request.params.id, viewerId)),
      });
    },
  });

  api.route({
    ...routes.getInflections,
    handler: async ({ params }) => ({
      inflections: await readInflections(preparedDatabase, params.id),
    }),
  });

  api.route({
    ...routes.getRhymes,
    handler: ({ params, query }, reply) =>
      responseCache.send(reply, `rhymes:${query.vowel}:${query.syllableCount}:${params.id}`, () =>
        readRhymes(context, params.id, query),
      ),
  });
}

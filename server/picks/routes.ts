import { normalizeIP } from "@fastify/rate-limit";

import { routes } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import { getPicks } from "./get-picks";
import { listLatestWords } from "./latest-words";
import { getEpochHour } from "./popular-pick";
import { getRandomBatch } from "./random-batch";
import { getRandomWord } from "./random-word";
import { recordView } from "./word-views";

export function registerPickRoutes(api: Api, context: ServerContext): void {
  const { database, clock, responseCache } = context;

  api.route({
    ...routes.getPicks,
    handler: (_request, reply) => {
      const now = clock.now();
      // Within an hour, picks change only after a dictionary change, which clears the cache.
      return responseCache.send(reply, `picks:${getEpochHour(now)}`, () => getPicks(database, now));
    },
  });

  api.route({
    ...routes.getRandomWord,
    handler: (request) => getRandomWord(database, request.query.not),
  });

  api.route({
    ...routes.getRandomBatch,
    handler: async () => ({ words: await getRandomBatch(database) }),
  });

  api.route({
    ...routes.getLatestWords,
    handler: (request, reply) => {
      const { cursor } = request.query;
      return responseCache.send(reply, `latest:${cursor ?? ""}`, () =>
        listLatestWords(database, cursor),
      );
    },
  });

  api.route({
    ...routes.recordView,
    handler: async (request) => {
      // An IPv6 device rotates addresses within its /64 prefix, which is what normalizeIP returns.
      const readerId = request.user?.id ?? normalizeIP(request.ip);
      await recordView(context, request.body.wordId, readerId);
      return {};
    },
  });
}

import { randomUUID } from "node:crypto";

import fc from "fast-check";

import {
  addFlags,
  castVote,
  createUsers,
  editDefinition,
  flagDefinition,
  moderateDefinition,
  submitDefinition,
} from "../../../test/server/community-actions";
import { insertWord } from "../../../test/server/insert-word";
import { createTestServer, type TestServer, type TestUser } from "../../../test/server/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

const USER_COUNT = 4;
const DEFINITION_COUNT = 4;

type Operation = (user: TestUser, definitionId: string) => Promise<{ status: number }>;

const VOTE_OPERATIONS: Record<string, Operation> = {
  upvote: (user, id) => castVote(server, user, id, 1),
  downvote: (user, id) => castVote(server, user, id, -1),
  removeVote: (user, id) => castVote(server, user, id, null),
};
const OPERATIONS: Record<string, Operation> = {
  ...VOTE_OPERATIONS,
  flag: (user, id) => flagDefinition(server, user, id),
  edit: (user, id) => editDefinition(server, user, id),
  publish: (_user, id) => moderateDefinition(server, id, "publish"),
  reject: (_user, id) => moderateDefinition(server, id, "reject"),
  hide: (_user, id) => moderateDefinition(server, id, "hide"),
  deleteDefinition: (user, id) => server.request("DELETE", `/definitions/${id}`, { user }),
  deleteAccount: (user) => server.request("DELETE", "/account", { user }),
};

const requestArbitrary = fc.record({
  operation: fc.oneof(
    fc.constantFrom(...Object.keys(VOTE_OPERATIONS)),
    fc.constantFrom(...Object.keys(OPERATIONS)),
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  definitionIndex: fc.nat(DEFINITION_COUNT - 1),
});
/** A history is a sequence of batches. The requests of a batch are concurrent. */
const historyArbitrary = fc.array(fc.array(requestArbitrary, { minLength: 1, maxLength: 6 }), {
  minLength: 4,
  maxLength: 12,
});

/** Creates two imported definitions, one a flag short of hidden, a published and a pending one. */
async function createInitialState() {
  const wordId = `palavra ${randomUUID()}`;
  const users = await createUsers(server, USER_COUNT);
  const importedIds = await insertWord(server.database, wordId, ["Primeira.", "Segunda."]);
  await addFlags(server, importedIds[0], 4);
  const publishedId = (await submitDefinition(server, users[0])).body.id;
  await moderateDefinition(server, publishedId, "publish");
  const pendingId = (await submitDefinition(server, users[1], { wordId })).body.id;
  return { users, definitionIds: [...importedIds, publishedId, pendingId] };
}

async function listInvariantViolations() {
  const { rows } = await server.pool.query(`
    select 'score' as invariant, id::text from definitions
    where score <> (select coalesce(sum(value), 0) from votes where definition_id = definitions.id)
    union all
    select 'flag_count', id::text from definitions
    where flag_count <> (select count(*) from flags where definition_id = definitions.id and not is_settled)
    union all
    select 'flag threshold', id::text from definitions where flag_count >= 5 and status <> 'hidden'
    union all
    select 'flagged queue', id::text from definitions
    where status = 'published' and (flag_count > 0) <> (flagged_at is not null)
    union all
    select 'gloss', id from words
    where gloss <> coalesce((
      select text from definitions where word_id = words.id and status = 'published'
      order by score desc, created_at, position, id limit 1
    ), '')
  `);
  return rows;
}

test("scores, flag counts and glosses match their rows after any history", async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { users, definitionIds } = await createInitialState();
    for (const batch of history) {
      const responses = await Promise.all(
        batch.map(({ operation, userIndex, definitionIndex }) =>
          OPERATIONS[operation](users[userIndex], definitionIds[definitionIndex]),
        ),
      );
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await listInvariantViolations()).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 20_270_108, numRuns: 40, endOnFailure: true });
});

import { sql } from "kysely";
import times from "lodash/times";

import { castVote, createSubmission, createUsers } from "../../server/community-actions";
import { insertWord } from "../../server/insert-word";
import type { TestServer, TestUser } from "../../server/test-server";

const VOTER_COUNT = 8;
const DEFINITION_COUNT = 10;
const VOTE_COUNT_BEFORE_FAULT = 20;

/** `status` is null when the request got no response. */
type VoteAttempt = { user: TestUser; definitionId: string; status: number | null };

/**
 * Makes several members upvote the same definitions concurrently, and calls `injectFault` while
 * votes are in flight. Each member stops at the first failure.
 */
export async function castVotesUntilFault(server: TestServer, injectFault: () => unknown) {
  const texts = times(DEFINITION_COUNT, (index) => `Sentido número ${index}.`);
  const definitionIds = await insertWord(server.database, createSubmission().wordId, texts);
  const confirmedVotes: VoteAttempt[] = [];
  const failedVotes: VoteAttempt[] = [];

  async function castVotes(user: TestUser) {
    for (const definitionId of definitionIds) {
      const response = await castVote(server, user, definitionId, 1).catch(() => null);
      const attempt = { user, definitionId, status: response?.status ?? null };
      if (attempt.status !== 200) {
        failedVotes.push(attempt);
        return;
      }
      confirmedVotes.push(attempt);
      if (confirmedVotes.length === VOTE_COUNT_BEFORE_FAULT) {
        await injectFault();
      }
    }
  }

  await Promise.all((await createUsers(server, VOTER_COUNT)).map(castVotes));
  expect(failedVotes).toHaveLength(VOTER_COUNT);
  return { confirmedVotes, failedVotes };
}

export async function retryVotes(server: TestServer, attempts: VoteAttempt[]) {
  for (const { user, definitionId } of attempts) {
    expect((await castVote(server, user, definitionId, 1)).status).toBe(200);
  }
}

/** Expects a stored vote for each of `attempts`, and every score to equal the sum of its votes. */
export async function expectVotesCounted({ database }: TestServer, attempts: VoteAttempt[]) {
  const storedVotes = await database
    .selectFrom("votes")
    .select(["user_id", "definition_id"])
    .execute();
  const miscountedDefinitions = await database
    .selectFrom("definitions")
    .select(["id", "score"])
    .where(
      "score",
      "<>",
      sql<number>`(select coalesce(sum(value), 0) from votes where definition_id = definitions.id)`,
    )
    .execute();

  for (const { user, definitionId } of attempts) {
    expect(storedVotes).toContainEqual({ user_id: user.id, definition_id: definitionId });
  }
  expect(miscountedDefinitions).toEqual([]);
}

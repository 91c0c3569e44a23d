import type { FastifyInstance } from "fastify";

import type { Definition } from "../../contract/definitions";
import type { WordEntry } from "../../contract/words";
import type { Database } from "../../server/database/connection";
import { DEMO_SUBMISSIONS, DEMO_UPVOTE_COUNTS } from "./demo-submissions";
import { insertUser } from "./insert-user";

export const DEMO_MEMBER = { email: "member@verbete.test", displayName: "Membro de teste" };
export const DEMO_MODERATOR = {
  email: "moderator@verbete.test",
  displayName: "Moderação de teste",
};
const VOTER_COUNT = 8;

type Account = { token: string };

/** Creates the test logins and some activity in a database with no users. */
export async function seedDemoActivity(app: FastifyInstance, database: Database): Promise<void> {
  const existingUser = await database.selectFrom("users").select("id").limit(1).executeTakeFirst();
  if (existingUser) {
    return;
  }

  async function sendRequest<Body>(
    { token }: Account,
    method: "GET" | "POST" | "PUT",
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await app.inject({
      method,
      url: encodeURI(`/api${path}`),
      body,
      headers: { authorization: `Bearer ${token}` },
    });
    if (response.statusCode >= 400) {
      throw new Error(`Demo request ${method} ${path} failed: ${response.body}`);
    }
    return response.json();
  }

  const now = new Date();
  const member = await insertUser(database, "member", now, DEMO_MEMBER);
  const moderator = await insertUser(database, "moderator", now, DEMO_MODERATOR);
  const voters = await Promise.all(
    Array.from({ length: VOTER_COUNT }, () => insertUser(database, "member", now)),
  );

  async function castUpvotes(definitionId: string | undefined, upvoteCount: number): Promise<void> {
    for (const voter of voters.slice(0, upvoteCount)) {
      await sendRequest(voter, "PUT", "/votes", { definitionId, value: 1 });
    }
  }

  for (const [wordId, upvoteCount] of Object.entries(DEMO_UPVOTE_COUNTS)) {
    const entry = await sendRequest<WordEntry>(member, "GET", `/words/${wordId}`);
    await castUpvotes(entry.definitions[0]?.id, upvoteCount);
  }

  for (const { body, publication } of DEMO_SUBMISSIONS) {
    const { id } = await sendRequest<Definition>(member, "POST", "/definitions", body);
    if (!publication) {
      continue;
    }
    await sendRequest(moderator, "POST", `/moderation/${id}/publish`);
    await castUpvotes(id, publication.upvoteCount);
    for (const [index, voter] of voters.slice(0, publication.flagReasons.length).entries()) {
      await sendRequest(voter, "POST", "/flags", {
        definitionId: id,
        reason: publication.flagReasons[index],
      });
    }
  }
}

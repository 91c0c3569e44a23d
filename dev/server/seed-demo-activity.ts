import type { FastifyInstance, InjectOptions } from "fastify";

import type { Definition } from "../../contract/definitions";
import type { WordEntry } from "../../contract/words";
import { createSession } from "../../server/accounts/sessions";
import { findOrCreateUser } from "../../server/accounts/users";
import type { Database } from "../../server/database/connection";
import { DEMO_MEMBER, DEMO_MODERATOR, DEMO_VOTERS } from "./demo-accounts";
import { DEMO_SUBMISSIONS, DEMO_UPVOTE_COUNTS } from "./demo-submissions";
import { insertUser } from "./insert-user";

// This account exists only during seeding, so finding it means that a run was interrupted.
const MARKER_EMAIL = "seeding@verbete.test";

/** Returns a function that sends requests to `path` under /api with the session `token`. */
function createRequestSender(app: FastifyInstance, token: string) {
  return async <Body>(method: InjectOptions["method"], path: string, body?: object) => {
    const headers = { authorization: `Bearer ${token}` };
    const response = await app.inject({ method, url: encodeURI(`/api${path}`), body, headers });
    if (response.statusCode >= 400) {
      throw new Error(`Demo request ${method} ${path} failed: ${response.body}`);
    }
    return response.json<Body>();
  };
}

async function createActivity(app: FastifyInstance, database: Database): Promise<void> {
  async function createAccount(role: "member" | "moderator", profile: typeof DEMO_MEMBER) {
    const { token } = await insertUser(database, role, new Date(), profile);
    return { sendRequest: createRequestSender(app, token) };
  }
  const member = await createAccount("member", DEMO_MEMBER);
  const moderator = await createAccount("moderator", DEMO_MODERATOR);
  const voters = await Promise.all(DEMO_VOTERS.map((profile) => createAccount("member", profile)));

  async function castUpvotes(definitionId: string | undefined, upvoteCount: number): Promise<void> {
    for (const voter of voters.slice(0, upvoteCount)) {
      await voter.sendRequest("PUT", "/votes", { definitionId, value: 1 });
    }
  }

  for (const [wordId, upvoteCount] of Object.entries(DEMO_UPVOTE_COUNTS)) {
    const entry = await member.sendRequest<WordEntry>("GET", `/words/${wordId}`);
    await castUpvotes(entry.definitions[0]?.id, upvoteCount);
  }

  for (const { body, publication } of DEMO_SUBMISSIONS) {
    const { id } = await member.sendRequest<Definition>("POST", "/definitions", body);
    if (!publication) {
      continue;
    }
    await moderator.sendRequest("POST", `/moderation/${id}/publish`);
    await castUpvotes(id, publication.upvoteCount);
    for (const [index, reason] of publication.flagReasons.entries()) {
      await voters[index]?.sendRequest("POST", "/flags", { definitionId: id, reason });
    }
  }
}

async function deleteDemoAccounts(app: FastifyInstance, database: Database): Promise<void> {
  const emails = [DEMO_MEMBER, DEMO_MODERATOR, ...DEMO_VOTERS].map(({ email }) => email);
  const users = await database
    .selectFrom("users")
    .select("id")
    .where("email", "in", emails)
    .execute();
  for (const user of users) {
    const sendRequest = createRequestSender(
      app,
      await createSession(database, user.id, new Date()),
    );
    await sendRequest("DELETE", "/account?publishedDefinitions=delete");
  }
}

/** Creates the test logins and some activity, in a database with no users or an interrupted seed. */
export async function seedDemoActivity(app: FastifyInstance, database: Database): Promise<void> {
  const userQuery = database.selectFrom("users").select("id").limit(1);
  const existingUser = await userQuery.executeTakeFirst();
  const existingMarker = await userQuery.where("email", "=", MARKER_EMAIL).executeTakeFirst();
  if (existingUser && !existingMarker) {
    return;
  }
  await findOrCreateUser(database, MARKER_EMAIL, new Date());
  await deleteDemoAccounts(app, database);
  await createActivity(app, database);
  await database.deleteFrom("users").where("email", "=", MARKER_EMAIL).execute();
}

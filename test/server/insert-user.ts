import { randomUUID } from "node:crypto";

import { createSession } from "../../server/accounts/sessions";
import type { Database } from "../../server/database/connection";

/** Inserts a user with a random address and an open session. */
export async function insertUser(database: Database, role: "member" | "moderator", now: Date) {
  const { id } = await database
    .insertInto("users")
    .values({
      email: `${randomUUID()}@verbete.example`,
      display_name: `Test ${role}`,
      role,
      created_at: now,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return { id, token: await createSession(database, id, now) };
}

import { randomUUID } from "node:crypto";

import type { User } from "../../contract/accounts";
import { createSession } from "../../server/accounts/sessions";
import type { Database } from "../../server/database/connection";

/** Inserts a user with an open session, without the mail step. */
export async function insertUser(
  database: Database,
  role: User["role"],
  now: Date,
  profile?: Pick<User, "email" | "displayName">,
) {
  const { id } = await database
    .insertInto("users")
    .values({
      email: profile?.email ?? `${randomUUID()}@verbete.example`,
      display_name: profile?.displayName ?? `Test ${role}`,
      has_default_name: !profile,
      role,
      created_at: now,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return { id, token: await createSession(database, id, now) };
}

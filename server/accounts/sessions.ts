import { createHash, randomBytes } from "node:crypto";

import { addDays } from "date-fns/addDays";

import type { User } from "../../contract/accounts";
import type { Database } from "../database/connection";

const SESSION_LIFETIME_DAYS = 90;

export type SessionUser = Pick<User, "id" | "role">;

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await database
    .insertInto("sessions")
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: addDays(now, SESSION_LIFETIME_DAYS),
    })
    .execute();
  return token;
}

export function findSessionUser(
  database: Database,
  token: string,
  now: Date,
): Promise<SessionUser | undefined> {
  return database
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select(["users.id", "users.role"])
    .where("token_hash", "=", hashToken(token))
    .where("expires_at", ">", now)
    .executeTakeFirst();
}

export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom("sessions").where("token_hash", "=", hashToken(token)).execute();
}

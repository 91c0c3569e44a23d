import { randomInt } from "node:crypto";

import isEmpty from "lodash/isEmpty";

import type { Language, User, UserChanges } from "../../contract/accounts";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";

const USER_COLUMNS = [
  "id",
  "email",
  "role",
  "display_name as displayName",
  "has_default_name as hasDefaultName",
  "locale",
  "notify_daily as notifyDaily",
  "notify_time as notifyTime",
  "push_token as pushToken",
] as const;

/** The error for an account that was deleted after its request was authenticated. */
function createDeletedUserError(): ApiError {
  return new ApiError("session_expired");
}

function generateDisplayName(): string {
  return `Membro ${randomInt(1000, 10_000)}`;
}

/**
 * Runs `operation` in a transaction that holds the user's row lock, so it cannot overlap the
 * account's deletion. The lock order is always the user, then words.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createDeletedUserError);
    return operation(transaction);
  });
}

export function findOrCreateUser(database: Database, email: string, now: Date): Promise<User> {
  // Unlike `doNothing`, the no-op update returns the existing row.
  return database
    .insertInto("users")
    .values({ email, display_name: generateDisplayName(), created_at: now })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom("users")
    .select(USER_COLUMNS)
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
}

/** Returns undefined when `email` has no account or its locale is "auto". */
export async function findUserLanguage(
  database: Database,
  email: string,
): Promise<Language | undefined> {
  const user = await database
    .selectFrom("users")
    .select("locale")
    .where("email", "=", email)
    .executeTakeFirst();
  return user?.locale === "auto" ? undefined : user?.locale;
}

export function updateUser(
  database: Database,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  if (isEmpty(changes)) {
    return getUser(database, userId);
  }
  return database
    .updateTable("users")
    .set({
      display_name: changes.displayName,
      has_default_name: changes.displayName === undefined ? undefined : false,
      locale: changes.locale,
      notify_daily: changes.notifyDaily,
      notify_time: changes.notifyTime,
      push_token: changes.pushToken,
    })
    .where("id", "=", userId)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(createDeletedUserError);
}

/** Returns false when `email` has no account. */
export async function setUserRole(
  database: Database,
  email: string,
  role: User["role"],
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable("users")
    .set({ role })
    .where("email", "=", email)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

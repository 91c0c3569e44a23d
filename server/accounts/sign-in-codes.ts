import { randomInt, timingSafeEqual } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "../../contract/limits";
import type { Database } from "../database/connection";
import { computeKeyedHash } from "../keyed-hash";

const MAX_ATTEMPTS_PER_CODE = 5;

export type Credentials = { email: string; code: string };
type CredentialHashes = { emailHash: Buffer; codeHash: Buffer };

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

export function hashCredentials(secret: string, { email, code }: Credentials): CredentialHashes {
  return {
    emailHash: computeKeyedHash(secret, ["email", email]),
    codeHash: computeKeyedHash(secret, ["code", email, code]),
  };
}

/**
 * Stores a code and returns its id. Earlier codes stay valid, so that a stranger's request cannot
 * invalidate the code that the member is typing.
 */
export async function insertCode(
  transaction: Database,
  { emailHash, codeHash }: CredentialHashes,
  now: Date,
): Promise<string> {
  const { id } = await transaction
    .insertInto("sign_in_codes")
    .values({
      email_hash: emailHash,
      code_hash: codeHash,
      expires_at: addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function deleteCode(database: Database, codeId: string): Promise<void> {
  await database.deleteFrom("sign_in_codes").where("id", "=", codeId).execute();
}

/**
 * Counts an attempt against every valid code of the address. When one matches, deletes them all and
 * returns true.
 */
export async function redeemCode(
  transaction: Database,
  { emailHash, codeHash }: CredentialHashes,
  now: Date,
): Promise<boolean> {
  const validCodes = await transaction
    .updateTable("sign_in_codes")
    .set((builder) => ({ attempt_count: builder("attempt_count", "+", 1) }))
    .where("email_hash", "=", emailHash)
    .where("expires_at", ">", now)
    .where("attempt_count", "<", MAX_ATTEMPTS_PER_CODE)
    .returning("code_hash")
    .execute();
  const isMatch = validCodes.some((row) => timingSafeEqual(row.code_hash, codeHash));
  if (isMatch) {
    await transaction.deleteFrom("sign_in_codes").where("email_hash", "=", emailHash).execute();
  }
  return isMatch;
}

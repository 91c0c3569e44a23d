import type { Session } from "../../contract/accounts";
import type { ServerContext } from "../context";
import { ApiError } from "../http/api-error";
import { computeKeyedHash } from "../keyed-hash";
import { createSession } from "./sessions";
import { hashCredentials, redeemCode, type Credentials } from "./sign-in-codes";
import { consumeQuota, refundQuotas } from "./sign-in-quotas";
import { findOrCreateUser } from "./users";

const MAX_FAILED_ATTEMPTS_PER_HOUR = 10;

/** Exchanges a code for a session. The first sign-in of an address creates its account. */
export async function verifySignInCode(
  { database, clock, settings }: ServerContext,
  credentials: Credentials,
): Promise<Session> {
  const now = clock.now();
  const hashes = hashCredentials(settings.secret, credentials);
  const attemptQuota = {
    keyHash: computeKeyedHash(settings.secret, ["attempts", credentials.email]),
    maxPerHour: MAX_FAILED_ATTEMPTS_PER_HOUR,
  };
  const session = await database.transaction().execute(async (transaction) => {
    const usageId = await consumeQuota(transaction, attemptQuota, now);
    if (!(await redeemCode(transaction, hashes, now))) {
      // Throwing here would roll back the count of the failed attempt.
      return null;
    }
    await refundQuotas(transaction, [usageId]);
    const user = await findOrCreateUser(transaction, credentials.email, now);
    return { user, token: await createSession(transaction, user.id, now) };
  });
  if (!session) {
    throw new ApiError("invalid_code");
  }
  return session;
}

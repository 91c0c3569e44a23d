import type { FastifyBaseLogger } from "fastify";

import type { Language } from "../../contract/accounts";
import type { ServerContext } from "../context";
import { getErrorCode } from "../database/connection-errors";
import { ApiError } from "../http/api-error";
import { computeKeyedHash } from "../keyed-hash";
import { deleteCode, generateCode, hashCredentials, insertCode } from "./sign-in-codes";
import { createSignInMail } from "./sign-in-mail";
import { consumeQuota, refundQuotas, type Quota } from "./sign-in-quotas";
import { findUserLanguage } from "./users";

const MAX_MAILS_PER_HOUR = {
  // Lower than `email`, so that requests from one IP address cannot exhaust a member's quota.
  emailAndIp: 5,
  email: 10,
  // Several classrooms can share one IP address.
  ip: 300,
};

type CodeRequest = { email: string; ip: string; language: Language };

function createMailQuotas(secret: string, { email, ip }: CodeRequest): Quota[] {
  return [
    {
      keyHash: computeKeyedHash(secret, ["mails", email, ip]),
      maxPerHour: MAX_MAILS_PER_HOUR.emailAndIp,
    },
    {
      keyHash: computeKeyedHash(secret, ["mails-to", email]),
      maxPerHour: MAX_MAILS_PER_HOUR.email,
    },
    { keyHash: computeKeyedHash(secret, ["mails-from", ip]), maxPerHour: MAX_MAILS_PER_HOUR.ip },
  ];
}

function issueCode({ database, clock, settings }: ServerContext, request: CodeRequest) {
  const code = generateCode();
  const hashes = hashCredentials(settings.secret, { email: request.email, code });
  return database.transaction().execute(async (transaction) => {
    const usageIds: string[] = [];
    for (const quota of createMailQuotas(settings.secret, request)) {
      usageIds.push(await consumeQuota(transaction, quota, clock.now()));
    }
    return { code, usageIds, codeId: await insertCode(transaction, hashes, clock.now()) };
  });
}

/** Mails a new code. A failed delivery counts against no quota. */
export async function sendSignInCode(
  context: ServerContext,
  request: CodeRequest,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, mailer, settings } = context;
  const { email } = request;
  const language = (await findUserLanguage(database, email)) ?? request.language;
  const { code, codeId, usageIds } = await issueCode(context, request);
  try {
    await mailer.send(createSignInMail({ email, code }, language, settings.publicUrl));
  } catch (error) {
    // The message of an SMTP error can hold the address.
    logger.error({ code: getErrorCode(error) }, "Sending the sign-in mail failed");
    await deleteCode(database, codeId);
    await refundQuotas(database, usageIds);
    throw new ApiError("mail_unavailable");
  }
}

import { z } from "zod";

import { emailSchema } from "../../contract/accounts";
import { createDatabase, createPool } from "../database/connection";
import { setUserRole } from "./users";

const USAGE = "Usage: DATABASE_URL=<url> npm run moderator -- grant|revoke <address>";
const ROLE_BY_ACTION = { grant: "moderator", revoke: "member" } as const;
const argumentsSchema = z.tuple([z.enum(["grant", "revoke"]), emailSchema]);

/** Grants or revokes the moderator role. Returns the line to print. */
export async function runModeratorCommand(
  commandArguments: string[],
  databaseUrl: string | undefined,
): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments);
  if (!parsedArguments.success || !databaseUrl) {
    throw new Error(USAGE);
  }
  const [action, email] = parsedArguments.data;
  const role = ROLE_BY_ACTION[action];
  const pool = createPool(databaseUrl);
  const hasAccount = await setUserRole(createDatabase(pool), email, role).finally(() => pool.end());
  if (!hasAccount) {
    throw new Error(`No account has the address ${email}. Its owner must sign in once first.`);
  }
  return `${email} now has the role "${role}".`;
}

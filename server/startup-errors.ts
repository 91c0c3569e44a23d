import { once } from "node:events";
import { createServer } from "node:net";

import {
  getErrorCode,
  isConnectionError,
  MISSING_DATABASE_SQLSTATE,
} from "./database/connection-errors";
import { DATABASE_URL_FORMAT } from "./settings";

const DATABASE_URL_HINT = `Set DATABASE_URL to ${DATABASE_URL_FORMAT}.`;
// SQLSTATE class 28 is "invalid authorization". pg itself raises the SASL error, without a code.
const AUTHORIZATION_ERROR = /^(28...|SASL)/;

/** Throws an error that names `variableName` unless a server can listen on `address`. */
export async function assertPortIsFree(
  address: { host: string; port: number },
  variableName: string,
): Promise<void> {
  const server = createServer().listen(address);
  try {
    await once(server, "listening");
  } catch (cause) {
    const code = getErrorCode(cause);
    const message =
      code === "EADDRINUSE"
        ? `Port ${address.port} is in use. Stop the process that holds it, or set ${variableName} to another port.`
        : `Cannot listen on ${address.host}:${address.port} (${code}). Check HOST and ${variableName}.`;
    throw new Error(message, { cause });
  }
  await once(server.close(), "close");
}

function describeStartupError(error: Error): string {
  const code = getErrorCode(error);
  if (AUTHORIZATION_ERROR.test(code || error.message)) {
    return `PostgreSQL refused the login (${error.message}). ${DATABASE_URL_HINT}`;
  }
  if (code === MISSING_DATABASE_SQLSTATE) {
    return `PostgreSQL reports that ${error.message}. Create it, or name another in DATABASE_URL.`;
  }
  if (isConnectionError(error)) {
    return `PostgreSQL is not reachable (${error.message || code}). Check that it is running. ${DATABASE_URL_HINT}`;
  }
  return error.message;
}

/** Prints one message that says what to set, for an error that stops a command from starting. */
export function exitWithStartupError(error: Error): never {
  console.error(describeStartupError(error));
  process.exit(1);
}

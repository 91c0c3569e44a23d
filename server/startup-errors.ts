import { getErrorCode, isConnectionError } from "./database/connection-errors";

const DATABASE_URL_HINT = "Set DATABASE_URL to postgres://user:password@host:port/database.";
// SQLSTATE class 28 is "invalid authorization". pg itself raises the SASL error, without a code.
const AUTHORIZATION_ERROR = /^(28...|SASL)/;

/** Returns one message that says what to set, for an error that stops a command from starting. */
export function describeStartupError(error: Error): string {
  const code = getErrorCode(error);
  if (code === "EADDRINUSE" && "port" in error) {
    return `Port ${String(error.port)} is in use. Stop the process that holds it, or set PORT to another port.`;
  }
  if (AUTHORIZATION_ERROR.test(code || error.message)) {
    return `PostgreSQL refused the login (${error.message}). ${DATABASE_URL_HINT}`;
  }
  if (isConnectionError(error)) {
    return `PostgreSQL is not reachable (${error.message || code}). Check that it is running. ${DATABASE_URL_HINT}`;
  }
  return error.message;
}

export function exitWithStartupError(error: Error): never {
  console.error(describeStartupError(error));
  process.exit(1);
}

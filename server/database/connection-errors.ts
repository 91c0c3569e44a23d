import { DatabaseError } from "pg";

const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "EADDRNOTAVAIL",
]);
// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)[0-9A-Z]{3}$/;
// The pg driver raises these without a code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout expired|timeout exceeded|Client .* is not queryable)/;

export const MISSING_DATABASE_SQLSTATE = "3D000";

export function getErrorCode(error: unknown): string {
  return error !== null && typeof error === "object" && "code" in error ? String(error.code) : "";
}

/** True when `error` means that PostgreSQL is unavailable, as opposed to a fault in the query. */
export function isConnectionError(error: Error): boolean {
  const code = getErrorCode(error);
  const isSessionEnded = error instanceof DatabaseError && error.severity === "FATAL";
  return (
    isSessionEnded ||
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    DRIVER_MESSAGE.test(error.message)
  );
}

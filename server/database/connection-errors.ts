const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EHOSTUNREACH",
]);
// SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57 operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)[0-9A-Z]{3}$/;
// The pg driver raises these without a code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function getErrorCode(error: unknown): string {
  return error !== null && typeof error === "object" && "code" in error ? String(error.code) : "";
}

/** True when `error` means that PostgreSQL is unavailable, as opposed to a fault in the query. */
export function isConnectionError(error: Error): boolean {
  const code = getErrorCode(error);
  return (
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    DRIVER_MESSAGE.test(error.message)
  );
}

import type { ErrorBody } from "../contract/errors";
import type { WordNotFound } from "../contract/words";
import { i18n } from "../locales/i18n";

/** The API answered with an error. `message` is localized and can be shown as is. */
export class ResponseError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** The API could not be reached, or did not answer before the timeout. */
export class NetworkError extends Error {
  readonly reason: "unreachable" | "timeout";

  constructor(reason: NetworkError["reason"]) {
    super(`API request failed: ${reason}`);
    this.reason = reason;
  }
}

export function isWordNotFoundError(
  error: unknown,
): error is ResponseError & { body: WordNotFound } {
  return error instanceof ResponseError && error.body.code === "word_not_found";
}

/** Returns the text to show a user for a failed request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ResponseError) {
    return error.message;
  }
  return i18n.t(error instanceof NetworkError ? `errors.${error.reason}` : "errors.unexpected");
}

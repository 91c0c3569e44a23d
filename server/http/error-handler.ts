import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from "fastify";

import type { Language } from "../../contract/accounts";
import { isConnectionError } from "../database/connection-errors";
import { ApiError, createErrorBody } from "./api-error";
import { getRequestLanguage } from "./language";

const FIELD_MESSAGES = {
  pt: { field: "Confira o campo", minimum: "mínimo", maximum: "máximo" },
  en: { field: "Check the field", minimum: "minimum", maximum: "maximum" },
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError("payload_too_large");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_input");
  }
  return new ApiError(isConnectionError(error) ? "service_unavailable" : "internal_error");
}

function describeInvalidField(issue: FastifySchemaValidationError, language: Language): string {
  const messages = FIELD_MESSAGES[language];
  const bound = (["minimum", "maximum"] as const).find((name) => name in issue.params);
  const limit = bound ? ` (${messages[bound]}: ${Number(issue.params[bound])})` : "";
  return `${messages.field} “${issue.instancePath.slice(1)}”${limit}.`;
}

/** Sends every error as `{ code, message }`, with no internal detail. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) {
    request.log.error({ err: error }, "Request failed");
  }
  const language = getRequestLanguage(request);
  const body = createErrorBody(apiError.code, language);
  const issue = error.validation?.find(({ instancePath }) => instancePath.length > 1);
  if (issue) {
    body.message += ` ${describeInvalidField(issue, language)}`;
  }
  void reply.status(apiError.statusCode).send(body);
}

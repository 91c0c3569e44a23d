import { z } from "zod";

const errorCodeSchema = z.enum([
  "invalid_input",
  "invalid_lemma",
  "invalid_code",
  "sign_in_required",
  "session_expired",
  "forbidden",
  "not_found",
  "word_not_found",
  "definition_not_found",
  "duplicate_definition",
  "own_definition",
  "not_published",
  "not_editable",
  "stale_decision",
  "payload_too_large",
  "daily_limit",
  "too_many_attempts",
  "rate_limited",
  "internal_error",
  "mail_unavailable",
  "service_unavailable",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string().describe("Text for the user, in the language of `Accept-Language`."),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

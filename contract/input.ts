import { z } from "zod";

import { WORD_ID_LENGTH } from "./limits";
import { cleanLemma, cleanText } from "./text";

// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Builds the schema of user-typed text: cleaned first, then checked against `length`. */
export function createTextSchema(length: { min: number; max: number }) {
  return z
    .string()
    .overwrite(cleanText)
    .min(length.min)
    .max(length.max)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      "Contains a control character or a lone surrogate",
    );
}

export const wordIdSchema = createTextSchema(WORD_ID_LENGTH).overwrite(cleanLemma);
export const definitionIdSchema = z.string().regex(/^\d{1,18}$/);
export const timestampSchema = z.iso.datetime();

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(1000).optional().describe("The `nextCursor` of the previous page."),
});
export const nextCursorSchema = z.string().nullable().describe("Null on the last page.");

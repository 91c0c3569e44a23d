import { z } from "zod";

import { wordClassSchema } from "./grammar";
import { createTextSchema } from "./input";
import { DESCRIPTION_LENGTH, SEARCH_LENGTH } from "./limits";
import { normalizeText } from "./text";
import { formNoteSchema, wordSummarySchema } from "./word-summary";

export const suggestQuerySchema = z.object({ q: createTextSchema(SEARCH_LENGTH) });

export const suggestionSchema = wordSummarySchema.extend({
  match: z.enum(["exact", "form", "prefix", "expression", "correction"]),
  formNote: formNoteSchema
    .nullable()
    .describe("Set when the word was found through one of its forms."),
  isExternal: z.boolean().describe("Only the external dictionary of 1913 defines this word."),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const reverseQuerySchema = z.object({
  q: createTextSchema(DESCRIPTION_LENGTH),
  class: wordClassSchema.optional(),
  initial: z
    .string()
    .overwrite(normalizeText)
    .regex(/^[a-z]$/)
    .optional()
    .describe("First letter."),
});

const reverseMatchSchema = wordSummarySchema.extend({
  definition: z.string().describe("The text of the definition that matched."),
  highlights: z
    .array(z.object({ start: z.int(), end: z.int() }))
    .describe("Ranges of `definition`."),
});
export type ReverseMatch = z.infer<typeof reverseMatchSchema>;

export const reverseResultSchema = z.object({
  words: z.array(reverseMatchSchema),
  hasOnlyStopwords: z.boolean(),
});
export type ReverseResult = z.infer<typeof reverseResultSchema>;

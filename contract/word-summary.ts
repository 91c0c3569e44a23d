import { z } from "zod";

import { formAnalysisSchema, genderSchema, wordClassSchema } from "./grammar";

/** The fields of a word in any list. */
export const wordSummarySchema = z.object({
  id: z.string().describe("The lemma in NFC."),
  lemma: z.string(),
  gloss: z.string().describe("The best published definition, truncated."),
  class: wordClassSchema,
  gender: genderSchema.nullable(),
  isSlang: z.boolean(),
});
export type WordSummary = z.infer<typeof wordSummarySchema>;

/** An inflected form or variant spelling, and how it derives from a lemma. */
export const formNoteSchema = z.object({ form: z.string(), analyses: z.array(formAnalysisSchema) });
export type FormNote = z.infer<typeof formNoteSchema>;

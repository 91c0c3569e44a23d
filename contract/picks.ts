import { z } from "zod";

import { syllableSchema } from "./grammar";
import { wordSummarySchema } from "./word-summary";

const pickSchema = wordSummarySchema.extend({ syllables: z.array(syllableSchema) });
export type PickedWord = z.infer<typeof pickSchema>;

export const picksSchema = z.object({
  date: z.iso.date().describe("Today in Brasília."),
  day: pickSchema,
  week: pickSchema,
  popular: pickSchema,
  upcoming: z
    .array(z.object({ date: z.iso.date(), day: pickSchema, week: pickSchema }))
    .describe("The picks of the next 14 days."),
});
export type Picks = z.infer<typeof picksSchema>;

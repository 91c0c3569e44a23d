import { z } from "zod";

import { timestampSchema, wordIdSchema } from "./input";
import { wordSummarySchema } from "./word-summary";

export const favouriteSchema = wordSummarySchema.extend({ addedAt: timestampSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouriteTargetSchema = z.object({
  wordId: wordIdSchema,
  changedAt: timestampSchema
    .optional()
    .describe("When the user made the change; the latest change to a word wins. Defaults to now."),
});

export const favouriteChangeSchema = favouriteTargetSchema.extend({ isFavourite: z.boolean() });
export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;

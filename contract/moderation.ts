import { z } from "zod";

import { definitionSchema, flagReasonSchema } from "./definitions";
import { nextCursorSchema, timestampSchema, wordIdSchema } from "./input";

export const moderationQueueNameSchema = z.enum(["pending", "flagged"]);
export type ModerationQueueName = z.infer<typeof moderationQueueNameSchema>;

export const moderationActionSchema = z.enum(["publish", "reject", "hide"]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

const moderationItemSchema = z.object({
  definition: definitionSchema,
  revision: z.int().describe("Increases with every edit and decision."),
  queuedAt: timestampSchema,
  isNewWord: z.boolean(),
  flagReasons: z.array(z.object({ reason: flagReasonSchema, count: z.int() })),
  otherDefinitions: z.array(z.string()).describe("The word's best published definitions."),
  authorRecord: z.object({ publishedCount: z.int(), rejectedCount: z.int() }).nullable(),
});
export type ModerationItem = z.infer<typeof moderationItemSchema>;

export const moderationPageSchema = z.object({
  items: z.array(moderationItemSchema),
  pendingCount: z.int(),
  flaggedCount: z.int(),
  nextCursor: nextCursorSchema,
});
export type ModerationPage = z.infer<typeof moderationPageSchema>;

export const moderationDecisionSchema = z.object({
  revision: z.int32().optional().describe("The `revision` of the reviewed queue item."),
  lemma: wordIdSchema.optional().describe("Corrected spelling, when publishing a new word."),
});
export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;

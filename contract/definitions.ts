import { z } from "zod";

import { SUBMITTABLE_CLASSES, wordClassSchema } from "./grammar";
import { createTextSchema, timestampSchema } from "./input";
import { labelSchema } from "./labels";
import { DEFINITION_LENGTH, EXAMPLE_LENGTH } from "./limits";
import { wordSummarySchema } from "./word-summary";

const definitionSourceSchema = z.enum(["verbete", "wikcionario", "member"]);
export type DefinitionSource = z.infer<typeof definitionSourceSchema>;

const definitionStatusSchema = z.enum(["pending", "published", "rejected", "hidden"]);
export type DefinitionStatus = z.infer<typeof definitionStatusSchema>;

export const voteValueSchema = z.literal([1, -1]);
export type VoteValue = z.infer<typeof voteValueSchema>;

export const voteResultSchema = z.object({ score: z.int(), myVote: voteValueSchema.nullable() });
export type VoteResult = z.infer<typeof voteResultSchema>;

export const FLAG_REASONS = ["offensive", "wrong", "spam", "duplicate"] as const;
export const flagReasonSchema = z.enum(FLAG_REASONS);
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const definitionSchema = voteResultSchema.extend({
  id: z.string(),
  wordId: z.string(),
  source: definitionSourceSchema,
  authorId: z.string().nullable().describe("Null when imported or written by a former member."),
  authorName: z.string().nullable(),
  text: z.string(),
  example: z.string().nullable(),
  exampleCredit: z.string().nullable(),
  class: wordClassSchema,
  isSlang: z.boolean(),
  labels: z.array(labelSchema),
  reference: wordSummarySchema.nullable().describe('The X of "o mesmo que X".'),
  status: definitionStatusSchema,
  flagCount: z.int(),
  isFlaggedByMe: z.boolean(),
  position: z.int().describe("Orders definitions with equal `score` and `createdAt`."),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Definition = z.infer<typeof definitionSchema>;

/** The rules of the definition form, used by the form and by the server. */
export const definitionDraftSchema = z.object({
  text: createTextSchema(DEFINITION_LENGTH),
  example: createTextSchema(EXAMPLE_LENGTH).nullish(),
  class: z.enum(SUBMITTABLE_CLASSES),
  isSlang: z.boolean().default(false),
});
export type DefinitionDraft = z.infer<typeof definitionDraftSchema>;

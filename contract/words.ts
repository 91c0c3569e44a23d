import { z } from "zod";

import { definitionSchema } from "./definitions";
import { errorBodySchema } from "./errors";
import { classGrammarSchema, syllableSchema, wordClassSchema } from "./grammar";
import { labelSchema } from "./labels";
import { suggestionSchema } from "./search";
import { formNoteSchema, wordSummarySchema } from "./word-summary";

/** In display order. */
export const RELATED_KINDS = [
  "family",
  "broader",
  "narrower",
  "part",
  "whole",
  "collective",
  "associated",
  "expression",
] as const;
export type RelatedKind = (typeof RELATED_KINDS)[number];

const relatedWordSchema = wordSummarySchema.extend({ kind: z.enum(RELATED_KINDS) });
export type RelatedWord = z.infer<typeof relatedWordSchema>;

/** A synonym or an antonym. Its `class` is the class in which the relation holds. */
const thesaurusWordSchema = wordSummarySchema.extend({
  definitionId: z
    .string()
    .nullable()
    .describe("The sense of the headword it belongs to, if known."),
  labels: z.array(labelSchema).describe("Register and region of this word."),
});
export type ThesaurusWord = z.infer<typeof thesaurusWordSchema>;

const sentenceSchema = z.object({
  id: z.string().describe("The Tatoeba sentence id."),
  text: z.string(),
  author: z.string(),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const wordEntrySchema = wordSummarySchema.extend({
  classes: z.array(wordClassSchema),
  isVerb: z.boolean(),
  syllables: z.array(syllableSchema),
  grammar: z.array(classGrammarSchema).describe("One item per class, main class first."),
  etymology: z.string().nullable(),
  requestedForm: formNoteSchema
    .nullable()
    .describe("Set when the requested id was a form of this lemma."),
  formOf: z
    .array(wordSummarySchema.extend({ formNote: formNoteSchema }))
    .describe("Other lemmas of which the requested id is a form."),
  definitions: z.array(definitionSchema),
  sentences: z.array(sentenceSchema),
  exampleForms: z
    .array(z.string())
    .describe("Lowercase forms of the headword that occur in its examples and sentences."),
  synonyms: z.array(thesaurusWordSchema),
  antonyms: z.array(thesaurusWordSchema),
  related: z.array(relatedWordSchema),
});
export type WordEntry = z.infer<typeof wordEntrySchema>;

const externalDefinitionSchema = z.object({
  lemma: z.string(),
  class: wordClassSchema.nullable(),
  text: z.string(),
});
export type ExternalDefinition = z.infer<typeof externalDefinitionSchema>;

export const wordNotFoundSchema = errorBodySchema.extend({
  external: z.array(externalDefinitionSchema).describe("From Dicionário Aberto (1913)."),
  suggestions: z.array(suggestionSchema),
  pendingDefinitions: z.array(definitionSchema).describe("The requesting member's own proposals."),
});
export type WordNotFound = z.infer<typeof wordNotFoundSchema>;

const vowelQualitySchema = z.enum(["open", "closed"]);

export const rhymeQuerySchema = z.object({
  vowel: vowelQualitySchema.optional().describe("Selects a reading. Defaults to the first."),
  syllableCount: z.coerce.number<number>().int().min(1).max(30).optional(),
});

export const rhymeResultSchema = z.object({
  ending: z.string().nullable().describe("Null when the pronunciation is unknown."),
  readings: z
    .array(z.object({ vowel: vowelQualitySchema, gloss: z.string().nullable() }))
    .describe("One item per reading of a stressed e or o that the spelling leaves ambiguous."),
  syllableCounts: z.array(z.int()).describe("The values of `syllableCount` that have rhymes."),
  words: z.array(wordSummarySchema.extend({ ending: z.string(), syllableCount: z.int() })),
});
export type RhymeResult = z.infer<typeof rhymeResultSchema>;

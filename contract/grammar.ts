import { z } from "zod";

/** The classes that the definition form offers. */
export const SUBMITTABLE_CLASSES = [
  "substantivo",
  "adjetivo",
  "verbo",
  "advérbio",
  "interjeição",
  "expressão",
  "pronome",
  "preposição",
  "conjunção",
  "numeral",
  "artigo",
  "abreviatura",
] as const;

export const WORD_CLASSES = [...SUBMITTABLE_CLASSES, "contração", "afixo", "nome próprio"] as const;
export const wordClassSchema = z.enum(WORD_CLASSES);
export type WordClass = z.infer<typeof wordClassSchema>;

export const genderSchema = z.enum(["masculine", "feminine", "common"]);
export type Gender = z.infer<typeof genderSchema>;

export const transitivitySchema = z.enum([
  "transitive",
  "intransitive",
  "pronominal",
  "copulative",
  "auxiliary",
]);
export type Transitivity = z.infer<typeof transitivitySchema>;

const verbTypeSchema = z.enum(["regular", "irregular", "defective"]);
export type VerbType = z.infer<typeof verbTypeSchema>;

const moodSchema = z.enum([
  "indicative",
  "subjunctive",
  "imperative",
  "infinitive",
  "gerund",
  "participle",
]);
export type Mood = z.infer<typeof moodSchema>;

const tenseSchema = z.enum([
  "present",
  "imperfect",
  "preterite",
  "pluperfect",
  "future",
  "conditional",
  "affirmative",
  "negative",
  "personal",
  "impersonal",
  "past",
]);
export type Tense = z.infer<typeof tenseSchema>;

export const PERSONS = ["1s", "2s", "3s", "1p", "2p", "3p"] as const;
const personSchema = z.enum(PERSONS);
export type Person = z.infer<typeof personSchema>;

export const syllableSchema = z.object({ text: z.string(), isStressed: z.boolean() });
export type Syllable = z.infer<typeof syllableSchema>;

const verbCellSchema = z.object({
  mood: moodSchema,
  tense: tenseSchema,
  person: personSchema.nullable(),
});
export type VerbCell = z.infer<typeof verbCellSchema>;

export const inflectionSchema = verbCellSchema.extend({
  form: z.string(),
  endingStart: z.int().describe("Index in `form` at which the ending starts."),
  isIrregular: z.boolean(),
});
export type Inflection = z.infer<typeof inflectionSchema>;

/** How a form derives from its lemma. */
export const formAnalysisSchema = z.object({
  reason: z.enum([
    "conjugation",
    "clitic",
    "plural",
    "feminine",
    "feminine-plural",
    "diminutive",
    "augmentative",
    "superlative",
    "adverb",
    "old-spelling",
    "european-spelling",
  ]),
  verbCell: verbCellSchema.nullable().describe("Set when the form belongs to a verb."),
});
export type FormAnalysis = z.infer<typeof formAnalysisSchema>;

/** The morphosyntax of a word in one of its classes. */
export const classGrammarSchema = z.object({
  class: wordClassSchema,
  gender: genderSchema.nullable(),
  transitivity: z.array(transitivitySchema),
  verbType: verbTypeSchema.nullable(),
  plurals: z.array(z.string()),
  feminine: z.string().nullable(),
});
export type ClassGrammar = z.infer<typeof classGrammarSchema>;

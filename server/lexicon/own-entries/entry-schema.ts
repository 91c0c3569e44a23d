import { z } from "zod";

import type { Gender, Transitivity, WordClass } from "../../../contract/grammar";
import { labelSchema } from "../../../contract/labels";
import { cleanLemma, cleanText } from "../../../contract/text";

type SenseGrammar = {
  class: WordClass;
  gender?: Gender;
  transitivity?: Transitivity[];
  isPluralOnly?: boolean;
};

const GRAMMAR_BY_ABBREVIATION = {
  "s.m.": { class: "substantivo", gender: "masculine" },
  "s.f.": { class: "substantivo", gender: "feminine" },
  "s.2g.": { class: "substantivo", gender: "common" },
  "s.m.pl.": { class: "substantivo", gender: "masculine", isPluralOnly: true },
  "s.f.pl.": { class: "substantivo", gender: "feminine", isPluralOnly: true },
  "adj.": { class: "adjetivo" },
  "adv.": { class: "advérbio" },
  "v.t.": { class: "verbo", transitivity: ["transitive"] },
  "v.i.": { class: "verbo", transitivity: ["intransitive"] },
  "v.t./i.": { class: "verbo", transitivity: ["transitive", "intransitive"] },
  "v.pron.": { class: "verbo", transitivity: ["pronominal"] },
  "v.lig.": { class: "verbo", transitivity: ["copulative"] },
  "v.aux.": { class: "verbo", transitivity: ["auxiliary"] },
  "interj.": { class: "interjeição" },
  "pron.": { class: "pronome" },
  "prep.": { class: "preposição" },
  "conj.": { class: "conjunção" },
  "num.": { class: "numeral" },
  "art.": { class: "artigo" },
  "loc.": { class: "expressão" },
} satisfies Record<string, SenseGrammar>;

type ClassAbbreviation = keyof typeof GRAMMAR_BY_ABBREVIATION;

const lemmaSchema = z
  .string()
  .overwrite(cleanLemma)
  .regex(
    /^[\p{L}\d][\p{L}\d '/-]{0,59}$/u,
    "Expected a lemma of 1 to 60 letters, digits, spaces, hyphens or apostrophes",
  );
const lemmaListSchema = z.array(lemmaSchema).default([]);
const vowelSchema = z.enum(["open", "closed"]).optional();

const senseSchema = z
  .strictObject({
    class: z.enum(Object.keys(GRAMMAR_BY_ABBREVIATION) as ClassAbbreviation[]),
    labels: z.array(labelSchema).default([]),
    vowel: vowelSchema,
    text: z
      .string()
      .overwrite(cleanText)
      .min(10)
      .max(240)
      .regex(/^[\p{Lu}“].*[.!?]”?$/u, "Expected an uppercase first letter and final punctuation"),
    example: z
      .string()
      .overwrite(cleanText)
      .min(5)
      .max(300)
      .regex(/[.!?…]”?$/u, 'Expected final punctuation; quote a value that contains " #"'),
    synonyms: lemmaListSchema,
    antonyms: lemmaListSchema,
  })
  .transform(({ class: abbreviation, ...sense }) => {
    const grammar: SenseGrammar = GRAMMAR_BY_ABBREVIATION[abbreviation];
    return { ...sense, ...grammar };
  });

const senseKeySchema = z
  .string()
  .regex(/^[a-z]+(-[a-z]+)*$/, "Expected a lowercase ASCII sense key");

const entrySchema = z.strictObject({
  senses: z
    .record(senseKeySchema, senseSchema)
    .transform((senses) => Object.entries(senses).map(([key, sense]) => ({ key, ...sense })))
    .refine((senses) => senses.length > 0, "Expected at least 1 sense"),
  vowel: vowelSchema,
  syllables: z.string().overwrite(cleanLemma).optional(),
  family: lemmaListSchema,
  broader: lemmaListSchema,
  narrower: lemmaListSchema,
  part: lemmaListSchema,
  whole: lemmaListSchema,
  collective: lemmaListSchema,
  associated: lemmaListSchema,
  expression: lemmaListSchema,
});

export const entryFileSchema = z.record(lemmaSchema, entrySchema);

/** Each collection is a subdirectory of the entries directory. */
export const COLLECTIONS = ["everyday", "slang", "discovery", "modern"] as const;
export type Collection = (typeof COLLECTIONS)[number];

export type OwnEntry = z.infer<typeof entrySchema> & { lemma: string; collection: Collection };

import type { FormAnalysis, Gender, Transitivity, WordClass } from "../../../../contract/grammar";
import type { Label } from "../../../../contract/labels";

export type Tagged = { tags?: string[]; raw_tags?: string[]; topics?: string[] };

export type RawSense = Tagged & {
  glosses?: string[];
  examples?: { text?: string; ref?: string }[];
};

export type RawLink = Tagged & { word: string; sense_index?: number; senses?: RawSense[] };

export const LINK_LIST_NAMES = [
  "synonyms",
  "antonyms",
  "derived",
  "related",
  "hypernyms",
  "hyponyms",
  "expressions",
] as const;
export type LinkListName = (typeof LINK_LIST_NAMES)[number];

/** One line of the wiktextract file: one word in one class. */
export type RawRecord = Tagged &
  Partial<Record<LinkListName, RawLink[]>> & {
    word: string;
    lang_code?: string;
    pos: string;
    pos_title?: string;
    senses?: RawSense[];
    etymology_texts?: string[];
  };

export type WikcionarioSense = {
  text: string;
  labels: Label[];
  example?: string;
  exampleCredit?: string;
  /** The X of "o mesmo que X". */
  reference?: string;
  /** Set on a demonym, and on a sense used in one Iberian province. */
  restriction?: "demonym" | "provincial";
  synonyms?: string[];
  antonyms?: string[];
};

export type WikcionarioEntry = {
  kind: "entry";
  lemma: string;
  class: WordClass;
  gender: Gender | null;
  transitivity: Transitivity[];
  isPluralOnly: boolean;
  /** True for a respelled record or an inline expression, used only if `lemma` has no other record. */
  isFallback: boolean;
  senses: WikcionarioSense[];
  /** Synonyms and antonyms here belong to no particular sense. */
  links: Partial<Record<LinkListName, string[]>>;
  etymology: string | null;
};

export type WikcionarioForm = {
  kind: "form";
  form: string;
  lemma: string;
  class: WordClass;
  reason: FormAnalysis["reason"];
};

export type WikcionarioRow = WikcionarioEntry | WikcionarioForm;

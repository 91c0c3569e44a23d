import type { Relation } from "../../database/tables/relations";
import type { Headword, Sense } from "../model/lexicon";
import type { ParsedDefinition } from "./parse-definition";
import type { DefinedWord, WordFinder } from "./word-finder";

export type SenseNode = ParsedDefinition<WordNode> & {
  word: WordNode;
  sense: Sense;
  /** 1 for the main sense, less for a later or marked one, and 0 if no link may rest on it. */
  weight: number;
};

/** A link that an own entry or a group cluster states, or the reverse of one. */
export type VettedLink = {
  target: WordNode;
  kind: Relation["kind"];
  isReversed: boolean;
  /** The sense that states a synonym or antonym. It belongs to `target` if `isReversed`. */
  sense?: SenseNode;
};

export type SourceSignal =
  | `listed${"Synonym" | "Antonym" | "Related"}`
  | `${"synonym" | "antonym" | "broader" | "narrower" | "part" | "whole" | "other"}Votes`;

/** A link of ptlkb or of Wikcionário's lists. `value` is the number of resources that agree on it. */
type SourceLink = { target: WordNode; signal: SourceSignal; value: number };

/**
 * Decides where a word may be offered. "group" names people, "sensitive" may be obscene, and
 * "minor" is a name, a function word, a variant or a word that few Brazilians know.
 */
export type WordCategory = "neutral" | "minor" | "insult" | "sensitive" | "group";

export type WordNode = DefinedWord & {
  index: number;
  headword: Headword;
  /** Occurrences per million words. */
  frequency: number;
  category: WordCategory;
  /** True if a vetted link leads from it or to it. */
  isVetted: boolean;
  /** The decimal logarithm of its number of links. */
  logLinkCount: number;
  mainSense: Sense;
  /** True if one of `senses` has weight 0. */
  hasBlockedSense: boolean;
  senses: SenseNode[];
  /** The senses of other words that have this word among their terms. */
  mentions: SenseNode[];
  /** The terms of each sentence that has this word. */
  sentences: WordNode[][];
  sourceLinks: SourceLink[];
  vettedLinks: VettedLink[];
  /** The closest members of its family. */
  relatives: WordNode[];
  /** The compounds and expressions that contain it. */
  compounds: WordNode[];
  /** The content words of a compound or expression. */
  components: WordNode[];
  stems: string[];
};

export type WordGraph = WordFinder<WordNode> & { words: WordNode[] };

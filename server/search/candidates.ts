import type { FormAnalysis, WordClass } from "../../contract/grammar";
import type { WordSummary } from "../../contract/word-summary";
import { getFormWeight } from "../lexicon/model/form-weights";

/** In order of precedence, for a word that several lookups find. */
export const LOOKUP_NAMES = ["whole", "expression", "prefix", "correction"] as const;
export type LookupName = (typeof LOOKUP_NAMES)[number];

/** A word that a lookup found, by its lemma or by `form`. */
export type Candidate = Omit<WordSummary, "lemma"> & {
  lookup: LookupName;
  /** The search key of `form`, or else of the lemma. */
  key: string;
  classes: WordClass[];
  lemmaWeight: number;
  isExternal: boolean;
  form: { text: string; analyses: FormAnalysis[]; frequency: number } | null;
};

/** Per million words. A text that the frequency list lacks is rarer than the list's last token. */
const MAX_UNLISTED_FREQUENCY = 0.2;

export function getMatchedText({ id, form }: Candidate): string {
  return form?.text ?? id;
}

/** Returns the expected frequency of the text by which a candidate was found. */
export function getCandidateWeight({ lemmaWeight, form }: Candidate): number {
  if (!form) {
    return lemmaWeight;
  }
  if (form.frequency > 0) {
    return Math.min(form.frequency, lemmaWeight);
  }
  const estimate = lemmaWeight * getFormWeight(form.analyses);
  // Unlike Math.min, this cap keeps the forms of common lemmas from tying.
  return 1 / (1 / estimate + 1 / MAX_UNLISTED_FREQUENCY);
}

import type {
  FormAnalysis,
  Gender,
  Syllable,
  Transitivity,
  WordClass,
} from "../../../contract/grammar";
import type { Label } from "../../../contract/labels";
import type { Sentence } from "../../../contract/words";
import type { OwnEntry } from "../own-entries/entry-schema";
import type { Derivation } from "../readers/read-morphynet";
import type { Triple } from "../readers/read-ptlkb";
import type { WikcionarioEntry, WikcionarioSense } from "../readers/wikcionario/types";

export type Sense = {
  /** The id of the sense's row in `definitions`. */
  definitionId: string;
  source: "verbete" | "wikcionario";
  /** The permanent key of one of our own senses. */
  key: string | null;
  text: string;
  example: string | null;
  exampleCredit: string | null;
  class: WordClass;
  gender: Gender | null;
  transitivity: Transitivity[];
  isPluralOnly: boolean;
  labels: Label[];
  /** The X of "o mesmo que X" or "feminino de X", if X is a headword. */
  reference: string | null;
  restriction: WikcionarioSense["restriction"];
  /** As the source gives them: they may not be headwords. */
  synonyms: string[];
  antonyms: string[];
};

export type Headword = {
  lemma: string;
  /** In display order. Never empty. */
  senses: Sense[];
  /** The main class first. */
  classes: WordClass[];
  /** Occurrences per million words, summed over the forms; 0 if the frequency list has none. */
  frequency: number;
  syllables: Syllable[];
  isOffensive: boolean;
  /** True for proper names, rare demonyms and words of one Iberian province. */
  isLowPriority: boolean;
  forms: Form[];
  ownEntry: OwnEntry | null;
  /** One item per Wikcionário record. The linked words may not be headwords. */
  wikcionarioRecords: Pick<WikcionarioEntry, "class" | "links" | "etymology">[];
};

/** An inflected form or variant spelling of `lemma`, never equal to it. */
export type Form = {
  form: string;
  lemma: string;
  analyses: FormAnalysis[];
  /** Occurrences per million words of `form` as a form of `lemma`. */
  frequency: number;
};

/** `share` is the estimated fraction of a token's occurrences that belong to `lemma`. */
type LemmaCandidate = { lemma: string; share: number };

/** Everything that the sources say, merged. Ranking steps read it and never change it. */
export type Lexicon = {
  headwords: Map<string, Headword>;
  /** Lists the headwords that `token` is, or is a form of, likeliest first. Accents and case count. */
  lemmatize(this: void, token: string): LemmaCandidate[];
  /** Occurrences per million words of each lowercase token of the frequency list. */
  tokenFrequencies: Map<string, number>;
  sentences: Sentence[];
  /** The triples whose subject and object are both headwords. */
  triples: Triple[];
  derivations: Derivation[];
  /** Words of the two offensive lists. They include innocent words, such as burro and gay. */
  offensiveHints: Set<string>;
};

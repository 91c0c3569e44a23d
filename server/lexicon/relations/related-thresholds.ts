import intersection from "lodash/intersection";

import type { RelatedKind } from "../../../contract/words";
import type { Candidate, Signal } from "./evidence";
import { findVettedLink } from "./vetted-links";
import type { WordNode } from "./word-graph";

export type ScoredCandidate = Candidate & { kind: RelatedKind; score: number };

/** "associated" needs the highest score, because the other kinds have evidence of their own. */
const MIN_SCORES: Record<RelatedKind, number> = {
  family: 0.5,
  broader: 0.2,
  narrower: 1,
  part: 1,
  whole: 0,
  collective: -0.5,
  associated: 1.8,
  expression: -0.5,
};
/** An "associated" target of the word's own class may be only another item of its category. */
const MIN_SAME_CLASS_SCORE = 2.2;
/** For such a target that ptlkb also calls broader or narrower, which the main sense did not confirm. */
const MIN_UNCONFIRMED_TAXONOMY_SCORE = 2.5;
/** Ranks a probable synonym or antonym among the last fallbacks, whatever its score. */
const THESAURUS_WORD_DEFICIT = 1.5;
/** Two words with this many of ptlkb's synonyms in common are probably synonyms too. */
const MIN_SHARED_SYNONYM_COUNT = 3;

const THESAURUS_SIGNALS: Signal[] = [
  "vettedSynonym",
  "vettedAntonym",
  "sharedSynonymLists",
  "opposedLists",
  "definedAs",
  "defines",
  "listedSynonym",
  "listedAntonym",
  "synonymVotes",
];

function listSourceSynonyms({ sourceLinks }: WordNode): WordNode[] {
  return sourceLinks.filter(({ signal }) => signal === "synonymVotes").map(({ target }) => target);
}

/** Nouns go with other nouns, but two close verbs, adjectives or adverbs are mostly interchangeable. */
function isProbableThesaurusWord(word: WordNode, { target, evidence }: Candidate): boolean {
  return (
    target.mainClass !== "substantivo" ||
    THESAURUS_SIGNALS.some((signal) => evidence[signal]) ||
    intersection(listSourceSynonyms(word), listSourceSynonyms(target)).length >=
      MIN_SHARED_SYNONYM_COUNT
  );
}

function measureSameClassDeficit(word: WordNode, candidate: ScoredCandidate): number {
  const { broaderVotes, narrowerVotes } = candidate.evidence;
  const minScore =
    broaderVotes || narrowerVotes ? MIN_UNCONFIRMED_TAXONOMY_SCORE : MIN_SAME_CLASS_SCORE;
  const deficit = minScore - candidate.score;
  return deficit < THESAURUS_WORD_DEFICIT && isProbableThesaurusWord(word, candidate)
    ? THESAURUS_WORD_DEFICIT
    : deficit;
}

/** Returns how far `candidate.score` is below what its kind requires: 0 or less if it is enough. */
export function measureDeficit(word: WordNode, candidate: ScoredCandidate): number {
  const { target, kind, score } = candidate;
  const isUnvettedSameClassPair =
    kind === "associated" &&
    target.mainClass === word.mainClass &&
    findVettedLink(word, target)?.kind !== "associated";
  return isUnvettedSameClassPair
    ? measureSameClassDeficit(word, candidate)
    : MIN_SCORES[kind] - score;
}

import countBy from "lodash/countBy";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import type { WordClass } from "../../../contract/grammar";
import type { RelatedKind } from "../../../contract/words";
import type { RelatedRelation } from "../../database/tables/relations";
import type { Candidate } from "./evidence";
import { FILLER_WORDS, VAGUE_WORDS } from "./filler-words";
import { DISTANT_RELATIVE_WEIGHTS, MIN_SIMILARITY } from "./list-candidates";
import { isInflectionOf, isRareSpelling } from "./offer-rules";
import { classifyRelated } from "./related-kinds";
import { measureDeficit, type ScoredCandidate } from "./related-thresholds";
import { scoreRelated } from "./scores";
import type { WordNode } from "./word-graph";

type RankedCandidate = ScoredCandidate & { deficit: number };

/** For every kind, even as a fallback. */
const MIN_SCORE = -0.8;
const MAX_COUNTS: Record<RelatedKind, number> = {
  family: 14,
  broader: 3,
  narrower: 16,
  part: 14,
  whole: 4,
  collective: 4,
  associated: 28,
  expression: 10,
};

/** The largest deficits at which a candidate is still plausible, and still usable as a fallback. */
const MAX_PLAUSIBLE_DEFICIT = 0.9;
const MAX_FALLBACK_DEFICIT = 1.7;
const MIN_STRONG_COUNT_TO_EXTEND = 4;
/** A word with fewer related words than this also takes its best candidates with a deficit. */
const MIN_COUNTS = { common: 10, rare: 2 };
/** Per million words. */
const MIN_COMMON_FREQUENCY = 5;
/** A short stem may belong to two families: recanto and canção are both relatives of canto. */
const MIN_AMBIGUOUS_RELATIVE_SIMILARITY = 0.07;

/** Lowers the rank of a target of another class than the word's. Nouns make the best chips. */
const CLASS_PENALTIES: Partial<Record<WordClass, number>> = {
  verbo: 0.2,
  adjetivo: 0.6,
  advérbio: 1,
};

/** The names in a cluster share all their links, and would crowd the entry of each topic. */
const GROUP_PENALTY = 2.5;

function scoreCandidate(word: WordNode, candidate: Candidate): number {
  if (candidate.evidence.vetted) {
    return Number.MAX_VALUE;
  }
  const groupPenalty = candidate.target.category === "group" ? GROUP_PENALTY : 0;
  return scoreRelated(word, candidate) - groupPenalty;
}

function getSortScore(word: WordNode, { target: { mainClass }, score }: ScoredCandidate): number {
  return mainClass === word.mainClass ? score : score - (CLASS_PENALTIES[mainClass] ?? 0);
}

function agreesInMeaning(kind: RelatedKind, { target, evidence }: Candidate): boolean {
  const { vettedInReverse, family = 0, mentions, compound, similarity = 0 } = evidence;
  const isStated =
    vettedInReverse === 1 || family >= DISTANT_RELATIVE_WEIGHTS.unambiguous || mentions === 1;
  const isKnownCompound =
    compound === 1 && (kind === "expression" || target.frequency > 0 || target.isVetted);
  const minSimilarity =
    family === DISTANT_RELATIVE_WEIGHTS.ambiguous
      ? MIN_AMBIGUOUS_RELATIVE_SIMILARITY
      : MIN_SIMILARITY;
  return isStated || isKnownCompound || similarity >= minSimilarity;
}

function isAcceptable(word: WordNode, candidate: Candidate, kind: RelatedKind): boolean {
  const { target, evidence } = candidate;
  const excludedLemmas = evidence.vetted ? FILLER_WORDS : VAGUE_WORDS;
  if (kind !== "family" && excludedLemmas.has(target.lemma)) {
    return false;
  }
  if (evidence.vetted) {
    return true;
  }
  const isVariant =
    isInflectionOf(word, target) ||
    (target.mainClass === word.mainClass && isRareSpelling(word, target));
  return !isVariant && agreesInMeaning(kind, candidate);
}

/** Keeps the first MAX_COUNTS of each kind, and all the vetted ones. */
function limitKinds(items: RankedCandidate[]): RankedCandidate[] {
  const countsByKind = new Map<RelatedKind, number>();
  return items.filter(({ kind, evidence }) => {
    const count = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, count);
    return count <= MAX_COUNTS[kind] || evidence.vetted;
  });
}

/** Returns undefined if `candidate` is unacceptable or its deficit exceeds `maxDeficit`. */
function evaluateCandidate(
  word: WordNode,
  candidate: Candidate,
  maxDeficit: number,
): RankedCandidate | undefined {
  const score = scoreCandidate(word, candidate);
  if (score < MIN_SCORE) {
    return undefined;
  }
  const { target, evidence } = candidate;
  const kind = classifyRelated(word, candidate);
  const deficit = measureDeficit(word, { target, evidence, kind, score });
  if (deficit > maxDeficit || !isAcceptable(word, candidate, kind)) {
    return undefined;
  }
  return { target, evidence, kind, score, deficit };
}

/** Plausible candidates extend only a group that the sources document well. */
function listGroupExtensions(
  strongItems: RankedCandidate[],
  plausibleItems: RankedCandidate[],
): RankedCandidate[] {
  const countsByKind = countBy(strongItems, "kind");
  return plausibleItems.filter(
    ({ kind }) => (countsByKind[kind] ?? 0) >= MIN_STRONG_COUNT_TO_EXTEND,
  );
}

function chooseItems(bestFirst: RankedCandidate[], minCount: number): RankedCandidate[] {
  const [strongItems, otherItems] = partition(bestFirst, ({ deficit }) => deficit <= 0);
  const weakItems = sortBy(otherItems, "deficit");
  const plausibleItems = weakItems.filter(({ deficit }) => deficit <= MAX_PLAUSIBLE_DEFICIT);
  const items = limitKinds([...strongItems, ...listGroupExtensions(strongItems, plausibleItems)]);
  if (items.length >= minCount) {
    return items;
  }
  // The sources say little about a word with so few candidates, and its weakest ones are noise.
  const fallbackItems = bestFirst.length < minCount ? plausibleItems : weakItems;
  return limitKinds([...strongItems, ...fallbackItems]).slice(0, minCount);
}

/** Ranks the related words of `word` across kinds: the vetted ones as written, then the best others. */
export function rankRelated(word: WordNode, candidates: Candidate[]): RelatedRelation[] {
  const isCommon = word.frequency >= MIN_COMMON_FREQUENCY;
  const maxDeficit = isCommon ? MAX_FALLBACK_DEFICIT : MAX_PLAUSIBLE_DEFICIT;
  const bestFirst = candidates
    .map((candidate) => evaluateCandidate(word, candidate, maxDeficit))
    .filter((item) => item !== undefined)
    .sort((first, second) => getSortScore(word, second) - getSortScore(word, first));
  return chooseItems(bestFirst, isCommon ? MIN_COUNTS.common : MIN_COUNTS.rare).map(
    ({ target, kind }) => ({ id: target.lemma, kind }),
  );
}

import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import type { WordClass } from "../../../contract/grammar";
import type { RelatedKind } from "../../../contract/words";
import type { RelatedRelation } from "../../database/tables/relations";
import type { Candidate } from "./evidence";
import { FILLER_WORDS, VAGUE_WORDS } from "./filler-words";
import { DISTANT_RELATIVE_WEIGHTS, MIN_SIMILARITY } from "./list-candidates";
import { isInflectionOf } from "./offer-rules";
import { classifyRelated } from "./related-kinds";
import { scoreRelated } from "./scores";
import type { WordNode } from "./word-graph";

/** `deficit` is how far `score` is below the `minScore` of `kind`. */
type RankedCandidate = Candidate & { kind: RelatedKind; score: number; deficit: number };

/** For every kind, even as a fallback. */
const MIN_SCORE = -0.8;
/** "associated" needs the highest score, because the other kinds have evidence of their own. */
const KIND_LIMITS: Record<RelatedKind, { minScore: number; maxCount: number }> = {
  family: { minScore: 0.5, maxCount: 14 },
  broader: { minScore: -0.5, maxCount: 3 },
  narrower: { minScore: 0.6, maxCount: 16 },
  part: { minScore: -0.5, maxCount: 14 },
  whole: { minScore: 0, maxCount: 4 },
  collective: { minScore: -0.5, maxCount: 4 },
  associated: { minScore: 1.2, maxCount: 28 },
  expression: { minScore: -0.5, maxCount: 10 },
};

/** A word with fewer than `count` related words also takes those within `maxDeficit` of `minScore`. */
const FALLBACKS = {
  common: { count: 10, maxDeficit: 1.1 },
  rare: { count: 4, maxDeficit: 0.5 },
};
/** A near-synonym that missed the Synonyms tab is only a fallback, whatever its score. */
const NEAR_SYNONYM_DEFICIT = 0.7;
/** Per million words. */
const MIN_COMMON_FREQUENCY = 3;

/** For a target of another class than the word's. Nouns make the best chips. */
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
  const { mainClass, category } = candidate.target;
  const classPenalty = mainClass === word.mainClass ? 0 : (CLASS_PENALTIES[mainClass] ?? 0);
  return scoreRelated(word, candidate) - classPenalty - (category === "group" ? GROUP_PENALTY : 0);
}

function agreesInMeaning(kind: RelatedKind, { target, evidence }: Candidate): boolean {
  const { vettedInReverse, family = 0, mentions, compound, similarity = 0 } = evidence;
  const isStated =
    vettedInReverse === 1 || family >= DISTANT_RELATIVE_WEIGHTS.unambiguous || mentions === 1;
  const isKnownCompound =
    compound === 1 && (kind === "expression" || target.frequency > 0 || target.isVetted);
  return isStated || isKnownCompound || similarity >= MIN_SIMILARITY;
}

function isAcceptable(word: WordNode, candidate: Candidate, kind: RelatedKind): boolean {
  const { target, evidence } = candidate;
  const excludedLemmas = evidence.vetted ? FILLER_WORDS : VAGUE_WORDS;
  if (kind !== "family" && excludedLemmas.has(target.lemma)) {
    return false;
  }
  return (
    Boolean(evidence.vetted) || (agreesInMeaning(kind, candidate) && !isInflectionOf(word, target))
  );
}

function isNearSynonym(word: WordNode, { target, evidence }: Candidate): boolean {
  const {
    vetted,
    synonymVotes = 0,
    definedAs,
    defines,
    listedSynonym,
    sharedSynonymLists,
  } = evidence;
  const hasSynonymEvidence =
    synonymVotes > 1 || Boolean(definedAs || defines || listedSynonym || sharedSynonymLists);
  return !vetted && hasSynonymEvidence && target.mainClass === word.mainClass;
}

/** Keeps the first `maxCount` of each kind, and all the vetted ones. */
function limitKinds(items: RankedCandidate[]): RankedCandidate[] {
  const countsByKind = new Map<RelatedKind, number>();
  return items.filter(({ kind, evidence }) => {
    const count = (countsByKind.get(kind) ?? 0) + 1;
    countsByKind.set(kind, count);
    return count <= KIND_LIMITS[kind].maxCount || evidence.vetted;
  });
}

/** Returns undefined if `candidate` is unacceptable or scores more than `maxDeficit` too low. */
function evaluateCandidate(
  word: WordNode,
  candidate: Candidate,
  maxDeficit: number,
): RankedCandidate | undefined {
  const score = scoreCandidate(word, candidate);
  if (score < MIN_SCORE) {
    return undefined;
  }
  const kind = classifyRelated(word, candidate);
  const minDeficit =
    kind === "associated" && isNearSynonym(word, candidate) ? NEAR_SYNONYM_DEFICIT : 0;
  const deficit = Math.max(KIND_LIMITS[kind].minScore - score, minDeficit);
  if (deficit > maxDeficit || !isAcceptable(word, candidate, kind)) {
    return undefined;
  }
  return { target: candidate.target, evidence: candidate.evidence, kind, score, deficit };
}

/** Ranks the related words of `word` across kinds: the vetted ones as written, then the best others. */
export function rankRelated(word: WordNode, candidates: Candidate[]): RelatedRelation[] {
  const { count, maxDeficit } =
    word.frequency >= MIN_COMMON_FREQUENCY ? FALLBACKS.common : FALLBACKS.rare;
  const bestFirst = candidates
    .map((candidate) => evaluateCandidate(word, candidate, maxDeficit))
    .filter((item) => item !== undefined)
    .sort((first, second) => second.score - first.score);
  const [strongItems, weakItems] = partition(bestFirst, ({ deficit }) => deficit <= 0);
  const chosenItems = limitKinds([...strongItems, ...sortBy(weakItems, "deficit")]);
  return chosenItems
    .filter(({ deficit }, index) => deficit <= 0 || index < count)
    .map(({ target, kind }) => ({ id: target.lemma, kind }));
}

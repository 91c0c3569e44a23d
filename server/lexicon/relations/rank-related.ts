import type { WordClass } from "../../../contract/grammar";
import type { RelatedKind } from "../../../contract/words";
import type { RelatedRelation } from "../../database/tables/relations";
import type { Candidate } from "./evidence";
import { FILLER_WORDS, VAGUE_WORDS } from "./filler-words";
import { MIN_SIMILARITY } from "./list-candidates";
import { isInflectionOf } from "./offer-rules";
import { classifyRelated } from "./related-kinds";
import { scoreRelated } from "./scores";
import type { WordNode } from "./word-graph";

/** "associated" needs the highest score, because the other kinds have evidence of their own. */
const KIND_LIMITS: Record<RelatedKind, { minScore: number; maxCount: number }> = {
  family: { minScore: 0.5, maxCount: 14 },
  broader: { minScore: -0.5, maxCount: 3 },
  narrower: { minScore: 0.1, maxCount: 16 },
  part: { minScore: -0.5, maxCount: 14 },
  whole: { minScore: 0, maxCount: 4 },
  collective: { minScore: -0.5, maxCount: 4 },
  associated: { minScore: 1.2, maxCount: 28 },
  expression: { minScore: -0.5, maxCount: 10 },
};
const LOWEST_MIN_SCORE = Math.min(...Object.values(KIND_LIMITS).map(({ minScore }) => minScore));

/** While a word has fewer than `count` related words, `minScore` is enough. */
const FALLBACKS = {
  common: { count: 10, minScore: 0.5 },
  rare: { count: 4, minScore: 0.3 },
};
/** Per million words. */
const MIN_COMMON_FREQUENCY = 3;

/** For a target of another class than the word's. Nouns make the best chips. */
const CLASS_PENALTIES: Partial<Record<WordClass, number>> = {
  verbo: 0.2,
  adjetivo: 0.6,
  advérbio: 1,
};

function scoreCandidate(word: WordNode, candidate: Candidate): number {
  if (candidate.evidence.vetted) {
    return Number.MAX_VALUE;
  }
  const { mainClass } = candidate.target;
  const penalty = mainClass === word.mainClass ? 0 : (CLASS_PENALTIES[mainClass] ?? 0);
  return scoreRelated(word, candidate) - penalty;
}

function agreesInMeaning(kind: RelatedKind, { target, evidence }: Candidate): boolean {
  const { vettedInReverse, family, mentions, compound, similarity = 0 } = evidence;
  const isStated = vettedInReverse === 1 || family === 1 || mentions === 1;
  const isKnownCompound =
    compound === 1 && (kind === "expression" || target.frequency > 0 || target.isVetted);
  return isStated || isKnownCompound || similarity >= MIN_SIMILARITY;
}

function isWorthShowing(word: WordNode, candidate: Candidate, kind: RelatedKind): boolean {
  const { target, evidence } = candidate;
  const emptyWords = evidence.vetted ? FILLER_WORDS : VAGUE_WORDS;
  if (kind !== "family" && emptyWords.has(target.lemma)) {
    return false;
  }
  return (
    Boolean(evidence.vetted) || (agreesInMeaning(kind, candidate) && !isInflectionOf(word, target))
  );
}

/** Ranks the related words of `word` across kinds: the vetted ones as written, then the best others. */
export function rankRelated(word: WordNode, candidates: Candidate[]): RelatedRelation[] {
  const fallback = word.frequency >= MIN_COMMON_FREQUENCY ? FALLBACKS.common : FALLBACKS.rare;
  const bestFirst = candidates
    .map((candidate) => ({ candidate, score: scoreCandidate(word, candidate) }))
    .filter(({ score }) => score >= LOWEST_MIN_SCORE)
    .sort((first, second) => second.score - first.score);

  const relations: RelatedRelation[] = [];
  const countsByKind = new Map<RelatedKind, number>();
  for (const { candidate, score } of bestFirst) {
    const kind = classifyRelated(word, candidate);
    const { minScore, maxCount } = KIND_LIMITS[kind];
    const count = countsByKind.get(kind) ?? 0;
    const hasRoom = count < maxCount || candidate.evidence.vetted;
    const isStrong =
      score >= minScore || (relations.length < fallback.count && score >= fallback.minScore);
    if (hasRoom && isStrong && isWorthShowing(word, candidate, kind)) {
      relations.push({ id: candidate.target.lemma, kind });
      countsByKind.set(kind, count + 1);
    }
  }
  return relations;
}

import { collectEvidence } from "./collect-evidence";
import { type Candidate, type EvidenceMap, raiseSignal, type Signal } from "./evidence";
import { listDistantRelatives } from "./family";
import type { Neighbor, Neighborhoods } from "./neighborhoods";
import { canOffer } from "./offer-rules";
import type { WordNode } from "./word-graph";

/** Below it, a link between two words may be a coincidence or pass through a homonym. */
export const MIN_SIMILARITY = 0.03;
/** The closest neighbors of this many closest neighbors become candidates. */
const EXPANDED_NEIGHBOR_COUNT = 14;
const MIN_MENTION_COUNT = 2;
/** Homonyms, such as the two words canto, seldom have a stem this long. */
const MIN_UNAMBIGUOUS_STEM_LENGTH = 5;
export const DISTANT_RELATIVE_WEIGHTS = { ambiguous: 0.4, unambiguous: 0.7 };

function listClosestNeighbors(word: WordNode, neighborhoods: Neighborhoods): Neighbor[] {
  return neighborhoods.listMembers(word, 1 + EXPANDED_NEIGHBOR_COUNT).slice(1);
}

function addDistantRelatives(evidenceMap: EvidenceMap, word: WordNode): void {
  for (const target of listDistantRelatives(word)) {
    raiseSignal(evidenceMap, target, "family", DISTANT_RELATIVE_WEIGHTS.ambiguous);
  }
  for (const target of listDistantRelatives(word, MIN_UNAMBIGUOUS_STEM_LENGTH)) {
    raiseSignal(evidenceMap, target, "family", DISTANT_RELATIVE_WEIGHTS.unambiguous);
  }
}

/** Adds the words that are two links away from `word`. */
function addIndirectEvidence(
  evidenceMap: EvidenceMap,
  word: WordNode,
  neighborhoods: Neighborhoods,
): void {
  function addPath(target: WordNode, signal: Signal, weight: number): void {
    if (
      evidenceMap.has(target) ||
      (target !== word && neighborhoods.measureSimilarity(word, target) >= MIN_SIMILARITY)
    ) {
      raiseSignal(evidenceMap, target, signal, weight);
    }
  }

  for (const neighbor of listClosestNeighbors(word, neighborhoods)) {
    const {
      family,
      negation,
      synonymVotes = 0,
      definedAs,
      vettedSynonym,
    } = evidenceMap.get(neighbor.target) ?? {};
    const signal = family === 1 && !negation ? "viaRelative" : "viaNeighbor";
    for (const { target, weight } of listClosestNeighbors(neighbor.target, neighborhoods)) {
      addPath(target, signal, neighbor.weight * weight);
    }
    if (synonymVotes > 1 || definedAs === 1 || vettedSynonym) {
      for (const target of neighbor.target.relatives.filter(({ frequency }) => frequency > 0)) {
        addPath(target, "relativeOfSynonym", neighbor.weight);
      }
    }
  }
}

/** From a rare or isolated word, a second step leaves the subject. */
function isWellConnected({ isVetted, frequency, relatives, mentions }: WordNode): boolean {
  return (
    isVetted || (frequency > 0 && (relatives.length > 0 || mentions.length >= MIN_MENTION_COUNT))
  );
}

/** Lists the words that the entry of `word` may lead to, with their evidence, vetted ones first. */
export function listCandidates(word: WordNode, neighborhoods: Neighborhoods): Candidate[] {
  const evidenceMap = collectEvidence(word);
  addDistantRelatives(evidenceMap, word);
  if (isWellConnected(word)) {
    addIndirectEvidence(evidenceMap, word, neighborhoods);
  }
  const candidates: Candidate[] = [];
  for (const [target, evidence] of evidenceMap) {
    if (canOffer(word, target, evidence)) {
      evidence.similarity = neighborhoods.measureSimilarity(word, target);
      candidates.push({ target, evidence });
    }
  }
  return candidates;
}

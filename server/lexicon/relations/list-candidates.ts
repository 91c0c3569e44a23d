import { collectEvidence } from "./collect-evidence";
import { type Candidate, type EvidenceMap, raiseSignal, type Signal } from "./evidence";
import type { Neighbor, Neighborhoods } from "./neighborhoods";
import { canOffer } from "./offer-rules";
import type { WordNode } from "./word-graph";

/** Below it, a link between two words may be a coincidence or pass through a homonym. */
export const MIN_SIMILARITY = 0.03;
/** The closest neighbors of this many closest neighbors become candidates. */
const EXPANDED_NEIGHBOR_COUNT = 14;

function listClosestNeighbors(word: WordNode, neighborhoods: Neighborhoods): Neighbor[] {
  return neighborhoods.listMembers(word, 1 + EXPANDED_NEIGHBOR_COUNT).slice(1);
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
    const { family, negation, synonymVotes, definedAs, vettedSynonym } =
      evidenceMap.get(neighbor.target) ?? {};
    const signal = family === 1 && !negation ? "viaRelative" : "viaNeighbor";
    for (const { target, weight } of listClosestNeighbors(neighbor.target, neighborhoods)) {
      addPath(target, signal, neighbor.weight * weight);
    }
    if (synonymVotes || definedAs || vettedSynonym) {
      for (const target of neighbor.target.relatives.filter(({ frequency }) => frequency > 0)) {
        addPath(target, "relativeOfSynonym", neighbor.weight);
      }
    }
  }
}

/** Lists the words that the entry of `word` may lead to, with their evidence, vetted ones first. */
export function listCandidates(word: WordNode, neighborhoods: Neighborhoods): Candidate[] {
  const evidenceMap = collectEvidence(word);
  // A rare word has too few links for a second step to stay on its subject.
  if (word.frequency > 0 || word.isVetted) {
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

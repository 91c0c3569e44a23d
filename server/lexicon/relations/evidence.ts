import type { WordNode } from "./word-graph";

/** What the sources say about a word and one target. A signal is absent or positive. */
export class Evidence {
  /** The weight of a vetted link to the target, and of one from it. */
  vetted?: number;
  vettedInReverse?: number;
  /** The same in either direction, if the link is of that kind. */
  vettedSynonym?: number;
  vettedAntonym?: number;
  /** The number of vetted lists of related words, and of synonyms, that have both words. */
  sharedLists?: number;
  sharedSynonymLists?: number;
  /** The number of own senses that have one as a synonym and the other as an antonym. */
  opposedLists?: number;
  /** The weight of the word's best sense that mentions the target, and the reverse. */
  mentions?: number;
  mentionedBy?: number;
  /** The same for a sense that has the other word as an equivalent. */
  definedAs?: number;
  defines?: number;
  /** The same for a sense of either that negates the other, or 1 for a negative prefix. */
  negation?: number;
  /** The number of Wikcionário's lists that link them. */
  listedSynonym?: number;
  listedAntonym?: number;
  listedRelated?: number;
  /** 1 for a close relative, less for a distant one. */
  family?: number;
  /** 1 if one is a compound or an expression that contains the other. */
  compound?: number;
  /** How often they occur together, between 0 and 1. */
  sharedDefinitions?: number;
  sharedSentences?: number;
  /** The number of ptlkb's resources that agree on each kind of link. */
  synonymVotes?: number;
  antonymVotes?: number;
  broaderVotes?: number;
  narrowerVotes?: number;
  partVotes?: number;
  wholeVotes?: number;
  otherVotes?: number;
  /** The weight of the best two-link path to the target: through a relative, or through any neighbor. */
  viaRelative?: number;
  viaNeighbor?: number;
  /** The weight of the best synonym that the target is a relative of: proposta for sugerir. */
  relativeOfSynonym?: number;
  /** How alike their neighborhoods are, between 0 and 1. */
  similarity?: number;
}

export type Signal = keyof Evidence;
export type EvidenceMap = Map<WordNode, Evidence>;
export type Candidate = { target: WordNode; evidence: Evidence };

/** Sets `signal` of `target` to `value`, unless it is already greater. */
export function raiseSignal(
  evidenceMap: EvidenceMap,
  target: WordNode,
  signal: Signal,
  value: number,
): void {
  let evidence = evidenceMap.get(target);
  if (!evidence) {
    evidence = new Evidence();
    evidenceMap.set(target, evidence);
  }
  if (value > (evidence[signal] ?? 0)) {
    evidence[signal] = value;
  }
}

export function incrementSignal(evidenceMap: EvidenceMap, target: WordNode, signal: Signal): void {
  raiseSignal(evidenceMap, target, signal, (evidenceMap.get(target)?.[signal] ?? 0) + 1);
}

import type { Candidate, Evidence, Signal } from "./evidence";
import type { WordNode } from "./word-graph";

type SignalWeights = Partial<Record<Signal, number>>;

/** Returns log-odds: 0 is an even chance, and 2 about seven in eight. */
export type CandidateScorer = (word: WordNode, candidate: Candidate) => number;

/** A logistic model. docs/related-words.md tells where the weights come from. */
type ScoreModel = {
  intercept: number;
  signals: SignalWeights;
  /** Per factor of 10 in the target's frequency. */
  frequency: number;
  /** For a target that our own entries define or list. */
  familiarity: number;
  /** Per factor of 10 in the number of links of the word, and of the target. */
  wordLinkCount: number;
  targetLinkCount: number;
};

/** Per million words. Beyond `max`, a commoner word is no better a suggestion. */
const FREQUENCY_RANGE = { min: 0.1, max: 30 };

/** Square roots make two kinds of evidence outweigh twice as much of one kind. */
function createEvidenceScorer(weights: SignalWeights): (evidence: Evidence) => number {
  return (evidence) => {
    let score = 0;
    let signal: Signal;
    for (signal in evidence) {
      score += (weights[signal] ?? 0) * Math.sqrt(evidence[signal] ?? 0);
    }
    return score;
  };
}

function createScorer(model: ScoreModel): CandidateScorer {
  const scoreEvidence = createEvidenceScorer(model.signals);
  return (word, { target, evidence }) =>
    model.intercept +
    scoreEvidence(evidence) +
    model.frequency *
      Math.log10(FREQUENCY_RANGE.min + Math.min(target.frequency, FREQUENCY_RANGE.max)) +
    (target.isVetted ? model.familiarity : 0) +
    model.wordLinkCount * word.logLinkCount +
    model.targetLinkCount * target.logLinkCount;
}

/** The strength of the direct links to a target, whatever their kind. */
export const scoreDirectEvidence = createEvidenceScorer({
  vetted: 4,
  vettedInReverse: 2,
  sharedLists: 0.6,
  sharedSynonymLists: 0.6,
  mentions: 2,
  mentionedBy: 1.2,
  listedSynonym: 0.7,
  listedAntonym: 0.7,
  listedRelated: 1,
  family: 1.5,
  compound: 0.3,
  sharedDefinitions: 3,
  sharedSentences: 3,
  synonymVotes: 0.7,
  antonymVotes: 0.5,
  broaderVotes: 0.3,
  narrowerVotes: 0.3,
  partVotes: 0.8,
  wholeVotes: 0.5,
  otherVotes: 0.8,
});

/** Estimates whether a reader would find the target related to the word. */
export const scoreRelated = createScorer({
  intercept: -1.4,
  signals: {
    vettedInReverse: 1.1,
    sharedLists: 0.3,
    mentions: 0.1,
    mentionedBy: 0.2,
    listedRelated: 1.5,
    family: 1.6,
    compound: 1.8,
    sharedDefinitions: 1,
    sharedSentences: 6,
    broaderVotes: 0.1,
    narrowerVotes: 0.6,
    partVotes: 0.7,
    wholeVotes: 0.4,
    otherVotes: 0.7,
    viaRelative: 3.4,
    viaNeighbor: 3.2,
    relativeOfSynonym: 1.9,
    similarity: 5.7,
  },
  frequency: 0.05,
  familiarity: 0.55,
  wordLinkCount: -0.5,
  targetLinkCount: 0.25,
});

/** Estimates whether an own entry would list the target among its few synonyms. */
export const scoreSynonym = createScorer({
  intercept: -3.9,
  signals: {
    vettedSynonym: 3.1,
    vettedInReverse: -1,
    sharedSynonymLists: 1.8,
    definedAs: 1,
    defines: 0.4,
    listedSynonym: 0.9,
    synonymVotes: 1.5,
    antonymVotes: -1,
    similarity: 4.5,
  },
  frequency: 0.4,
  familiarity: 0.3,
  wordLinkCount: -0.5,
  targetLinkCount: -0.4,
});

export const scoreAntonym = createScorer({
  intercept: -3,
  signals: {
    vettedAntonym: 2.2,
    opposedLists: 1.7,
    negation: 2.2,
    listedAntonym: 0.8,
    antonymVotes: 1.5,
    synonymVotes: -1.5,
    similarity: 2.4,
  },
  frequency: 0.5,
  familiarity: 0.2,
  wordLinkCount: -0.8,
  targetLinkCount: 0,
});

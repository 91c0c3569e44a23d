import type { ThesaurusKind, ThesaurusRelation } from "../../database/tables/relations";
import type { Candidate, Evidence } from "./evidence";
import { isInflectionOf, isRareSpelling } from "./offer-rules";
import { type CandidateScorer, scoreAntonym, scoreSynonym } from "./scores";
import { findTargetSense } from "./target-sense";
import { findLinkedSense, findSharedClass, removeTopicLabels } from "./thesaurus-senses";
import { findVettedLink } from "./vetted-links";
import type { WordNode } from "./word-graph";

type ThesaurusRules = {
  vettedSignal: "vettedSynonym" | "vettedAntonym";
  votesSignal: "synonymVotes" | "antonymVotes";
  /** Tells whether a source other than ptlkb supports the link. */
  isStated: (evidence: Evidence) => boolean;
  scoreCandidate: CandidateScorer;
  minScore: number;
  /** For the best candidate of a word that would otherwise have none. */
  minFallbackScore: number;
  maxUnvettedCount: number;
};

const RULES: Record<ThesaurusKind, ThesaurusRules> = {
  synonym: {
    vettedSignal: "vettedSynonym",
    votesSignal: "synonymVotes",
    isStated: ({ vettedSynonym, sharedSynonymLists, definedAs, defines, listedSynonym }) =>
      Boolean(vettedSynonym || sharedSynonymLists || definedAs || defines || listedSynonym),
    scoreCandidate: scoreSynonym,
    minScore: -2,
    minFallbackScore: -2.9,
    maxUnvettedCount: 18,
  },
  antonym: {
    vettedSignal: "vettedAntonym",
    votesSignal: "antonymVotes",
    isStated: ({ vettedAntonym, opposedLists, negation, listedAntonym }) =>
      Boolean(vettedAntonym || opposedLists || negation || listedAntonym),
    scoreCandidate: scoreAntonym,
    minScore: -1,
    minFallbackScore: -1.8,
    maxUnvettedCount: 8,
  },
};

/** For a word with an own entry, which already lists the words that matter. */
const MIN_SUPPLEMENT_SCORE = -0.5;

function isEligible(word: WordNode, { target, evidence }: Candidate, kind: ThesaurusKind): boolean {
  const { isStated, votesSignal } = RULES[kind];
  // Even several of ptlkb's resources agree on obsolete senses, which an own entry does not have.
  const isSupported = isStated(evidence) || (evidence[votesSignal] && !word.headword.ownEntry);
  if (!isSupported || evidence.vetted || !findSharedClass(word, target)) {
    return false;
  }
  // A word that an own entry calls a kind or a part of the target does not stand for it.
  return [kind, "associated", undefined].includes(findVettedLink(word, target)?.kind);
}

function getMinScore(word: WordNode, kind: ThesaurusKind, index: number): number {
  if (word.headword.ownEntry) {
    return MIN_SUPPLEMENT_SCORE;
  }
  // Most words have a synonym, but only among adjectives do most have an antonym.
  const isExpected = kind === "synonym" || word.mainClass === "adjetivo";
  return index === 0 && isExpected ? RULES[kind].minFallbackScore : RULES[kind].minScore;
}

function chooseUnvettedTargets(
  word: WordNode,
  candidates: Candidate[],
  kind: ThesaurusKind,
): WordNode[] {
  const { scoreCandidate, vettedSignal, maxUnvettedCount } = RULES[kind];
  return candidates
    .filter((candidate) => isEligible(word, candidate, kind))
    .map((candidate) => ({ ...candidate, score: scoreCandidate(word, candidate) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, maxUnvettedCount)
    .filter(
      ({ evidence, score }, index) =>
        evidence[vettedSignal] === 1 || score >= getMinScore(word, kind, index),
    )
    .map(({ target }) => target)
    .filter(
      (target) =>
        !isInflectionOf(word, target) && !(kind === "synonym" && isRareSpelling(word, target)),
    );
}

function createRelation(word: WordNode, target: WordNode, kind: ThesaurusKind): ThesaurusRelation {
  const linkedSense = findLinkedSense(word, target, kind);
  const targetSense = findTargetSense({ word, linkedSense, target, kind });
  // The target's own gloss completes a main sense such as "O mesmo que X." with the meaning of X.
  const isMainReference = targetSense === target.mainSense && targetSense.reference !== null;
  return {
    id: target.lemma,
    kind,
    class: linkedSense?.sense.class ?? findSharedClass(word, target) ?? word.mainClass,
    definitionId: linkedSense?.sense.definitionId ?? null,
    targetDefinitionId: isMainReference ? undefined : targetSense?.definitionId,
    labels: removeTopicLabels((targetSense ?? target.mainSense).labels),
  };
}

/** Ranks the synonyms or antonyms of `word`: the vetted ones as written, then the best others. */
export function rankThesaurus(
  word: WordNode,
  candidates: Candidate[],
  kind: ThesaurusKind,
): ThesaurusRelation[] {
  const vettedTargets = candidates
    .filter(
      ({ target, evidence }) => evidence.vetted && findVettedLink(word, target)?.kind === kind,
    )
    .map(({ target }) => target);
  const targets = [...vettedTargets, ...chooseUnvettedTargets(word, candidates, kind)];
  return targets.map((target) => createRelation(word, target, kind));
}

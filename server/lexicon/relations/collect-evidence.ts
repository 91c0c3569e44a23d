import { type EvidenceMap, incrementSignal, raiseSignal, type Signal } from "./evidence";
import type { VettedLink, WordNode } from "./word-graph";
import { differsByNegativePrefix } from "./word-stems";

/** Both reduce the weight of a single co-occurrence of two rare words. */
const COOCCURRENCE_DISCOUNT = 0.7;
const CONTEXT_COUNT_SMOOTHING = 3;

/** Counts the words that `parent` lists beside `word`. */
function addSiblings(
  evidenceMap: EvidenceMap,
  word: WordNode,
  { target: parent, sense }: VettedLink,
): void {
  const parentLinks = parent.vettedLinks.filter((link) => !link.isReversed && link.sense === sense);
  const wordKind = parentLinks.find(({ target }) => target === word)?.kind;
  for (const { target, kind } of parentLinks) {
    if (kind === wordKind) {
      incrementSignal(evidenceMap, target, sense ? "sharedSynonymLists" : "sharedLists");
    } else if (sense) {
      incrementSignal(evidenceMap, target, "opposedLists");
    }
  }
}

function addVettedEvidence(evidenceMap: EvidenceMap, word: WordNode): void {
  for (const link of word.vettedLinks) {
    const { target, kind, isReversed, sense } = link;
    raiseSignal(evidenceMap, target, isReversed ? "vettedInReverse" : "vetted", sense?.weight ?? 1);
    if (kind === "synonym" || kind === "antonym") {
      raiseSignal(
        evidenceMap,
        target,
        kind === "synonym" ? "vettedSynonym" : "vettedAntonym",
        sense?.weight ?? 1,
      );
    }
    if (isReversed) {
      addSiblings(evidenceMap, word, link);
    }
  }
}

function addDefinitionEvidence(evidenceMap: EvidenceMap, word: WordNode): void {
  for (const { terms, equivalents, opposite, weight } of word.senses.filter(
    (sense) => sense.weight > 0,
  )) {
    terms.forEach((term) => raiseSignal(evidenceMap, term, "mentions", weight));
    equivalents.forEach((term) => raiseSignal(evidenceMap, term, "definedAs", weight));
    if (opposite) {
      raiseSignal(evidenceMap, opposite, "negation", weight);
    }
  }
  for (const { word: target, equivalents, opposite, weight } of word.mentions) {
    raiseSignal(evidenceMap, target, "mentionedBy", weight);
    raiseSignal(evidenceMap, target, "defines", equivalents.includes(word) ? weight : 0);
    raiseSignal(evidenceMap, target, "negation", opposite === word ? weight : 0);
  }
}

function addFormEvidence(evidenceMap: EvidenceMap, word: WordNode): void {
  for (const target of word.relatives) {
    raiseSignal(evidenceMap, target, "family", 1);
    raiseSignal(
      evidenceMap,
      target,
      "negation",
      differsByNegativePrefix(word.lemma, target.lemma) ? 1 : 0,
    );
  }
  for (const target of [...word.compounds, ...word.components]) {
    raiseSignal(evidenceMap, target, "compound", 1);
  }
}

/**
 * Adds ptlkb's and Wikcionário's links, which name no sense. If either word has a blocked sense the
 * link may rest on it, so it only strengthens a target that `evidenceMap` already has.
 */
function addSourceEvidence(evidenceMap: EvidenceMap, word: WordNode): void {
  for (const { target, signal, value } of word.sourceLinks) {
    if (!(word.hasBlockedSense || target.hasBlockedSense) || evidenceMap.has(target)) {
      raiseSignal(evidenceMap, target, signal, value);
    }
  }
}

function addCooccurrences(
  evidenceMap: EvidenceMap,
  signal: Signal,
  contexts: WordNode[][],
  countContexts: (word: WordNode) => number,
): void {
  const counts = new Map<WordNode, number>();
  for (const terms of contexts) {
    terms.forEach((term) => counts.set(term, (counts.get(term) ?? 0) + 1));
  }
  for (const [target, count] of counts) {
    if (count > 1 || evidenceMap.has(target)) {
      const maxCount = Math.sqrt(
        (contexts.length + CONTEXT_COUNT_SMOOTHING) *
          (countContexts(target) + CONTEXT_COUNT_SMOOTHING),
      );
      raiseSignal(evidenceMap, target, signal, (count - COOCCURRENCE_DISCOUNT) / maxCount);
    }
  }
}

/** Gathers the direct evidence about `word`. */
export function collectEvidence(word: WordNode): EvidenceMap {
  const evidenceMap: EvidenceMap = new Map();
  addVettedEvidence(evidenceMap, word);
  addDefinitionEvidence(evidenceMap, word);
  addFormEvidence(evidenceMap, word);
  addSourceEvidence(evidenceMap, word);
  const definitions = word.mentions.map(({ terms }) => terms);
  addCooccurrences(
    evidenceMap,
    "sharedDefinitions",
    definitions,
    ({ mentions }) => mentions.length,
  );
  addCooccurrences(
    evidenceMap,
    "sharedSentences",
    word.sentences,
    ({ sentences }) => sentences.length,
  );
  evidenceMap.delete(word);
  return evidenceMap;
}

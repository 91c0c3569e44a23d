import intersection from "lodash/intersection";
import maxBy from "lodash/maxBy";

import type { ThesaurusKind } from "../../database/tables/relations";
import type { Sense } from "../model/lexicon";
import { isMildInsult } from "./prejudice";
import { statesLink } from "./thesaurus-senses";
import type { SenseNode, WordNode } from "./word-graph";

/** A synonym or antonym link. `linkedSense` is the sense of `word` that it belongs to, if known. */
type ThesaurusLink = {
  word: WordNode;
  linkedSense: SenseNode | undefined;
  target: WordNode;
  kind: ThesaurusKind;
};

/** Each word that the two senses share scores 1. */
const STATED_LINK_SCORE = 4;
const MENTION_SCORE = 2;
const MIN_MATCH_SCORE = 2;

function listSenseLemmas({ sense, terms, equivalents }: SenseNode): string[] {
  const textLemmas = [...terms, ...equivalents].map(({ lemma }) => lemma);
  return [...textLemmas, ...sense.synonyms, ...sense.antonyms];
}

function scoreMatch({ word, linkedSense, kind }: ThesaurusLink, targetSense: SenseNode): number {
  const sharedLemmas = linkedSense
    ? intersection(listSenseLemmas(linkedSense), listSenseLemmas(targetSense))
    : [];
  return (
    (statesLink(targetSense, word, kind) ? STATED_LINK_SCORE : 0) +
    (targetSense.terms.includes(word) ? MENTION_SCORE : 0) +
    sharedLemmas.length
  );
}

/** Of the blocked senses, only a mild one of an own entry may explain a link: pato, for otário. */
function canShowSense({ sense, weight }: SenseNode): boolean {
  return weight > 0 || (sense.source === "verbete" && isMildInsult(sense));
}

/** An expression fits any class. */
function hasMatchingClass({ word, linkedSense }: ThesaurusLink, { sense }: SenseNode): boolean {
  const wordClasses = linkedSense ? [linkedSense.sense.class] : word.classes;
  return wordClasses.includes(sense.class) || [...wordClasses, sense.class].includes("expressão");
}

/** Finds the sense of the target that `link` rests on, if known: tutu is slang for dinheiro. */
export function findTargetSense(link: ThesaurusLink): Sense | undefined {
  const matches = link.target.senses
    .filter((node) => canShowSense(node) && hasMatchingClass(link, node))
    .map((node) => ({ node, score: scoreMatch(link, node) }))
    .filter(({ score }) => score >= MIN_MATCH_SCORE);
  return maxBy(matches, ({ node, score }) => score * node.weight)?.node.sense;
}

import sumBy from "lodash/sumBy";

import type { WordClass } from "../../../contract/grammar";
import { type Label, TOPIC_LABELS } from "../../../contract/labels";
import type { ThesaurusKind } from "../../database/tables/relations";
import type { SenseNode, WordNode } from "./word-graph";

/** A sense is chosen only if it fits this many times better than every other. */
const MIN_FIT_RATIO = 2;
const TOPICS = new Set<Label>(TOPIC_LABELS);

/** Returns the class in which `target` can stand for `word`. An expression fits any class. */
export function findSharedClass(word: WordNode, target: WordNode): WordClass | undefined {
  if (word.mainClass === "expressão" || target.mainClass === "expressão") {
    return word.mainClass;
  }
  return word.classes.find((wordClass) => target.classes.includes(wordClass));
}

export function statesLink(
  { sense, equivalents, opposite }: SenseNode,
  target: WordNode,
  kind: ThesaurusKind,
): boolean {
  return kind === "synonym"
    ? equivalents.includes(target) || sense.synonyms.includes(target.lemma)
    : opposite === target || sense.antonyms.includes(target.lemma);
}

/** Counts what `sense` has in common with `target`: stated synonyms of it, and words of its definition. */
function measureFit(sense: SenseNode, target: WordNode, kind: ThesaurusKind): number {
  const synonymLinks = target.sourceLinks.filter(
    (link) =>
      link.signal === "synonymVotes" && link.value > 1 && statesLink(sense, link.target, kind),
  );
  const sharedTerms = sense.terms.filter(
    (term) => term === target || target.senses[0]?.terms.includes(term),
  );
  return sense.weight * (sumBy(synonymLinks, ({ value }) => value) + sharedTerms.length);
}

function findStatingSense(
  word: WordNode,
  target: WordNode,
  kind: ThesaurusKind,
): SenseNode | undefined {
  return word.senses.find((sense) => sense.weight > 0 && statesLink(sense, target, kind));
}

/** Finds the sense of `word` that clearly fits `target` better than every other. */
function findBestFittingSense(
  word: WordNode,
  target: WordNode,
  kind: ThesaurusKind,
): SenseNode | undefined {
  const wordClass = findSharedClass(word, target);
  const senses = word.senses.filter(
    ({ sense, weight }) =>
      weight > 0 && (sense.class === wordClass || target.classes.includes(sense.class)),
  );
  if (senses.length === 1) {
    return senses[0];
  }
  const fits = senses.map((sense) => measureFit(sense, target, kind));
  const [bestFit = 0, secondBestFit = 0] = fits.toSorted((first, second) => second - first);
  return bestFit > MIN_FIT_RATIO * secondBestFit ? senses[fits.indexOf(bestFit)] : undefined;
}

/** Finds the sense of `word` that `target` is a synonym or antonym of, if it can be known. */
export function findLinkedSense(
  word: WordNode,
  target: WordNode,
  kind: ThesaurusKind,
): SenseNode | undefined {
  return findStatingSense(word, target, kind) ?? findBestFittingSense(word, target, kind);
}

export function removeTopicLabels(labels: Label[]): Label[] {
  return labels.filter((label) => !TOPICS.has(label));
}

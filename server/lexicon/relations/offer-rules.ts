import type { FormAnalysis } from "../../../contract/grammar";
import { normalizeText } from "../../../contract/text";
import { measureSpellingDistance } from "../../portuguese/spelling-distance";
import type { Evidence } from "./evidence";
import { isInsult } from "./prejudice";
import type { WordNode } from "./word-graph";

const DIMINUTIVE = /^(.{3,}?)(?:qu|gu|c|z)?inh[oa]$/;
const MAX_SPELLING_DISTANCE = 1;

/** The noun canto is a word of its own; the adjective cantado is only a participle of cantar. */
function isPlainInflection({ verbCell }: FormAnalysis, target: WordNode): boolean {
  return verbCell === null || (verbCell.mood === "participle" && target.mainClass === "adjetivo");
}

function isDiminutiveOf(word: WordNode, target: WordNode): boolean {
  const stem = DIMINUTIVE.exec(target.lemma)?.[1];
  return (
    stem !== undefined &&
    target.mainClass === word.mainClass &&
    (stem === word.lemma || stem === word.lemma.replace(/[cçg]?[aeo]$/, ""))
  );
}

/** Tells whether `target` is only a plural, feminine, diminutive or participle of `word`. */
export function isInflectionOf(word: WordNode, target: WordNode): boolean {
  return (
    isDiminutiveOf(word, target) ||
    word.headword.forms.some(
      ({ form, analyses }) =>
        form === target.lemma && analyses.some((analysis) => isPlainInflection(analysis, target)),
    )
  );
}

/** Samear is a rare spelling of semear, not another word for it. */
export function isRareSpelling(word: WordNode, target: WordNode): boolean {
  return (
    target.frequency === 0 &&
    Math.abs(word.lemma.length - target.lemma.length) <= MAX_SPELLING_DISTANCE &&
    measureSpellingDistance(normalizeText(word.lemma), normalizeText(target.lemma)) <=
      MAX_SPELLING_DISTANCE
  );
}

/** The reverse of a link to a group's name may rest on another of its senses: italiano is a snack. */
function canOfferFromGroup(
  target: WordNode,
  { vettedInReverse, vettedSynonym }: Evidence,
): boolean {
  return target.category === "group" ? vettedInReverse === 1 : vettedSynonym === 1;
}

/** Tells whether the entry of `word` may lead to `target` without prejudice or obscenity. */
export function canOffer(word: WordNode, target: WordNode, evidence: Evidence): boolean {
  if (evidence.vetted) {
    return (
      word.headword.isOffensive || !(target.headword.isOffensive || target.category === "sensitive")
    );
  }
  if (target.category === "sensitive") {
    return word.category === "sensitive" && evidence.family === 1 && !target.headword.isOffensive;
  }
  if (target.category === "insult") {
    return word.category !== "group" && isInsult(word.mainSense);
  }
  if (word.category === "group") {
    return canOfferFromGroup(target, evidence);
  }
  if (target.category === "group" || target.category === "minor") {
    return evidence.vettedInReverse !== undefined && !isInsult(word.mainSense);
  }
  // From an insult or an obscenity, a link to vaca or piranha would rest on their blocked senses.
  const isInsultOrSensitive = word.category === "insult" || word.category === "sensitive";
  return !(isInsultOrSensitive && target.hasBlockedSense);
}

import type { Label } from "../../../contract/labels";
import type { Sense } from "../model/lexicon";
import { parseDefinition } from "./parse-definition";
import { hasSensitiveText, isInsult } from "./prejudice";
import type { SenseNode, WordGraph, WordNode } from "./word-graph";

const MARGINAL_LABELS = new Set<Label>([
  "dated",
  "rare",
  "regional",
  "portugal",
  "angola",
  "mozambique",
]);
const FIGURATIVE_LABELS = new Set<Label>(["figurative", "slang", "informal"]);

const WEIGHT_DECAY_PER_SENSE = 0.5;
const MARGINAL_SENSE_FACTOR = 0.3;
const FIGURATIVE_SENSE_FACTOR = 0.7;
/** For Wikcionário's senses of a word whose common senses our own entry already gives. */
const SUPPLEMENTARY_SENSE_WEIGHT = 0.2;

/** Tells whether few Brazilian readers would know `sense`. */
export function isMarginal({ labels }: Sense): boolean {
  return labels.some(
    (label) => MARGINAL_LABELS.has(label) && !(label === "portugal" && labels.includes("brazil")),
  );
}

export function isFigurative(sense: Sense): boolean {
  return sense.class === "expressão" || sense.labels.some((label) => FIGURATIVE_LABELS.has(label));
}

function getSenseWeight(word: WordNode, sense: Sense, index: number): number {
  if (index === 0) {
    return 1;
  }
  const isOwn = sense.source === "verbete";
  if (isInsult(sense) || (!isOwn && hasSensitiveText(sense))) {
    return 0;
  }
  const weight =
    word.headword.ownEntry && !isOwn
      ? SUPPLEMENTARY_SENSE_WEIGHT
      : 1 / (1 + WEIGHT_DECAY_PER_SENSE * index);
  if (isMarginal(sense)) {
    return weight * MARGINAL_SENSE_FACTOR;
  }
  return isFigurative(sense) ? weight * FIGURATIVE_SENSE_FACTOR : weight;
}

export function createSenseNodes(word: WordNode, graph: WordGraph): SenseNode[] {
  return word.headword.senses.map((sense, index) => ({
    word,
    sense,
    weight: getSenseWeight(word, sense, index),
    ...parseDefinition(sense, graph),
  }));
}

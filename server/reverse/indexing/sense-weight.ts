import type { Sense } from "../../lexicon/model/lexicon";
import type { HistoricalSense } from "../../lexicon/readers/read-dicionario-aberto";
import { isMarginal } from "../../lexicon/relations/sense-nodes";

const DECAY_PER_POSITION = 0.25;
const MARGINAL_FACTOR = 0.4;
/** For a sense that Dicionário Aberto marks as regional, dated, figurative or technical. */
const MARKED_HISTORICAL_FACTOR = 0.6;

function getPositionWeight(position: number): number {
  return 1 / (1 + DECAY_PER_POSITION * position);
}

/** Returns 1 for the main sense of a word, and less for a later, dated or foreign one. */
export function getSenseWeight(sense: Sense, position: number): number {
  return getPositionWeight(position) * (isMarginal(sense) ? MARGINAL_FACTOR : 1);
}

export function getHistoricalSenseWeight(sense: HistoricalSense, position: number): number {
  return getPositionWeight(position) * (sense.usage ? MARKED_HISTORICAL_FACTOR : 1);
}

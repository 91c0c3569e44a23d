import type { Label } from "../../contract/labels";
import { getSearchKey } from "../../contract/text";
import { containsOffensiveWord } from "../lexicon/model/word-flags";
import { GROUP_CLUSTERS, GROUP_NAMES } from "../lexicon/relations/group-words";
import {
  hasSensitiveText,
  isGroupEpithet,
  isInsult,
  namesGroup,
} from "../lexicon/relations/prejudice";
import { parseWordList } from "../portuguese/word-list";
import type { Description } from "./parse-description";
import type { RankedWord } from "./rank-words";

/** A description with one of these terms asks for an offensive word. */
const REQUEST_TERMS = new Set(
  parseWordList("xingamento insulto palavrao ofensivo pejorativo depreciativo chulo obsceno"),
);
const OFFENSIVE_LABELS = new Set<Label>(["offensive", "vulgar"]);
const GROUP_TERMS = new Set(Array.from(GROUP_NAMES, getSearchKey));
const NEUTRAL_GROUP_NAMES = new Set(GROUP_CLUSTERS.flatMap(({ names }) => names));
/** "Quem nasce na Bahia" names no group, but one of its best answers does. */
const BEST_ANSWER_COUNT = 3;

function isOffensive({ word, sense }: RankedWord): boolean {
  const isUnlabelledSlur =
    sense.source === "wikcionario" && sense.position > 0 && isGroupEpithet(sense);
  return (
    word.isOffensive ||
    sense.labels.some((label) => OFFENSIVE_LABELS.has(label)) ||
    (isUnlabelledSlur && !NEUTRAL_GROUP_NAMES.has(word.id))
  );
}

/** Wikcionário leaves many slurs unlabelled, or labels them only as slang. */
function mayDisparageGroup({ word, sense, hasMatchingSense }: RankedWord): boolean {
  if (isInsult(sense)) {
    return true;
  }
  if (NEUTRAL_GROUP_NAMES.has(word.id)) {
    return false;
  }
  const isSuspect = sense.isFigurative || (sense.position > 0 && hasSensitiveText(sense));
  return !hasMatchingSense || (sense.source === "wikcionario" && isSuspect);
}

/** Removes the offensive words from `words`, unless `description` asks for one. */
export function removeSlurs(words: RankedWord[], description: Description): RankedWord[] {
  const terms = description.terms.map(({ term }) => term);
  if (terms.some((term) => REQUEST_TERMS.has(term) || containsOffensiveWord(term))) {
    return words;
  }
  const describesGroup =
    terms.some((term) => GROUP_TERMS.has(term)) ||
    words.slice(0, BEST_ANSWER_COUNT).some(({ word, sense }) => namesGroup(word.id, sense));
  return words.filter((word) => !isOffensive(word) && !(describesGroup && mayDisparageGroup(word)));
}

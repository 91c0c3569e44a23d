import type { Label } from "../../contract/labels";
import { GROUP_NAMES } from "../lexicon/relations/group-words";
import { isGroupEpithet, namesGroup } from "../lexicon/relations/prejudice";
import { containsOffensiveWord } from "../portuguese/obscenities";
import { parseWordList } from "../portuguese/word-list";
import { GROUP_TERMS } from "./group-terms";
import type { Description } from "./parse-description";
import type { RankedWord } from "./rank-words";

/** A description with one of these terms asks for an offensive word. */
const REQUEST_TERMS = new Set(
  parseWordList("xingamento insulto palavrao ofensivo pejorativo depreciativo chulo obsceno"),
);
const OFFENSIVE_LABELS = new Set<Label>(["offensive", "vulgar"]);
/** These terms make a description one of a group without naming it. */
const GROUP_TRAIT_TERMS = new Set(
  parseWordList("raca etnia deficiencia sindrome autismo nanismo gordo"),
);
/** "Quem nasce na Bahia" names no group, but one of its best answers does. */
const BEST_ANSWER_COUNT = 3;
/** A loose match, such as "Mulher feia" for "mulher idosa", would read as a remark about the group. */
const MIN_GROUP_MATCH = { confidence: 0.3, recall: 0.5 };

function isOffensive({ word, sense }: RankedWord): boolean {
  return (
    word.isOffensive ||
    sense.labels.some((label) => OFFENSIVE_LABELS.has(label)) ||
    (sense.isSuspect && (isGroupEpithet(sense) || namesGroup(word.id, sense)))
  );
}

function suitsGroup(
  { word, sense, confidence, recall }: RankedWord,
  description: Description,
): boolean {
  if (GROUP_NAMES.has(word.id) && description.similarities.has(word.term)) {
    return true;
  }
  // If no definition matches, the word's context may match through any of them.
  const isSuspect = recall > 0 ? sense.isSuspect : word.senses.some((item) => item.isSuspect);
  return (
    !isSuspect && (recall >= MIN_GROUP_MATCH.recall || confidence >= MIN_GROUP_MATCH.confidence)
  );
}

/** Removes the offensive words from `words`, unless `description` asks for one. */
export function removeSlurs(words: RankedWord[], description: Description): RankedWord[] {
  const terms = description.terms.map(({ term }) => term);
  if (terms.some((term) => REQUEST_TERMS.has(term) || containsOffensiveWord(term))) {
    return words;
  }
  const inoffensiveWords = words.filter((word) => !isOffensive(word));
  const describesGroup =
    terms.some((term) => GROUP_TERMS.has(term) || GROUP_TRAIT_TERMS.has(term)) ||
    inoffensiveWords
      .slice(0, BEST_ANSWER_COUNT)
      .some(({ word, sense }) => namesGroup(word.id, sense));
  return inoffensiveWords.filter((word) => !describesGroup || suitsGroup(word, description));
}

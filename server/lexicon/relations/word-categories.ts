import { TOPIC_LABELS } from "../../../contract/labels";
import { removeAccents } from "../../../contract/text";
import type { Lexicon } from "../model/lexicon";
import {
  describesSexualAct,
  hasSensitiveText,
  isGroupEpithet,
  isInsult,
  namesGroup,
} from "./prejudice";
import { isFigurative, isMarginal } from "./sense-nodes";
import { isContentWord } from "./word-finder";
import type { WordCategory, WordNode } from "./word-graph";

const CAPITALIZED = /^\p{Lu}/u;

function containsGroupName({ components, mainSense }: WordNode): boolean {
  // Buraco negro and pão francês are terms of a subject, not remarks about people.
  const isTechnical = TOPIC_LABELS.some((label) => mainSense.labels.includes(label));
  return (
    !isTechnical && components.some((component) => namesGroup(component.lemma, component.mainSense))
  );
}

function mayBeObscene(word: WordNode, { offensiveHints }: Lexicon): boolean {
  const { headword, mainSense, components } = word;
  if (word.isVetted) {
    // Our entry may list an innocent phrase that Wikcionário defines only as sexual slang.
    const isSensitiveSlang = isFigurative(mainSense) && hasSensitiveText(mainSense);
    return !headword.ownEntry && (isSensitiveSlang || describesSexualAct(mainSense));
  }
  return (
    hasSensitiveText(mainSense) ||
    [word, ...components].some(({ lemma, isVetted }) => !isVetted && offensiveHints.has(lemma))
  );
}

/** Tells whether `word` only points to another headword, or is its feminine or plural. */
function isFormOfAnother(
  { lemma, mainSense, frequency }: WordNode,
  { lemmatize }: Lexicon,
): boolean {
  if (mainSense.reference !== null) {
    return frequency === 0 || mainSense.text.startsWith("Feminino");
  }
  return lemma.endsWith("s") && lemmatize(lemma).some((reading) => lemma === `${reading.lemma}s`);
}

/** Wikcionário keeps spellings such as feiúra and pólo beside today's. */
function hasObsoleteAccent(
  { lemma, mainClass, frequency }: WordNode,
  { headwords }: Lexicon,
): boolean {
  const plainLemma = removeAccents(lemma);
  return (
    frequency === 0 && plainLemma !== lemma && headwords.get(plainLemma)?.classes[0] === mainClass
  );
}

function isObscure(word: WordNode, lexicon: Lexicon): boolean {
  return (
    isMarginal(word.mainSense) ||
    CAPITALIZED.test(word.lemma) ||
    isFormOfAnother(word, lexicon) ||
    hasObsoleteAccent(word, lexicon)
  );
}

/** Judges `word` by its main sense, more strictly if it is not vetted. */
export function categorizeWord(word: WordNode, lexicon: Lexicon): WordCategory {
  const { lemma, headword, mainSense, isVetted } = word;
  if (
    namesGroup(lemma, mainSense) ||
    (!isVetted && (isGroupEpithet(mainSense) || containsGroupName(word)))
  ) {
    return "group";
  }
  if (headword.isOffensive || mayBeObscene(word, lexicon)) {
    return "sensitive";
  }
  if (isInsult(mainSense)) {
    return "insult";
  }
  const isGrammatical = !isContentWord(word) && word.mainClass !== "expressão";
  const isMinor =
    isGrammatical || headword.isLowPriority || (!isVetted && isObscure(word, lexicon));
  return isMinor ? "minor" : "neutral";
}

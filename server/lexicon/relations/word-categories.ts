import { TOPIC_LABELS } from "../../../contract/labels";
import { getSearchKey } from "../../../contract/text";
import type { Lexicon } from "../model/lexicon";
import { hasSensitiveText, isGroupEpithet, isInsult, namesGroup } from "./prejudice";
import { isMarginal } from "./sense-nodes";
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
  return (
    hasSensitiveText(word.mainSense) ||
    [word, ...word.components].some(({ lemma, isVetted }) => !isVetted && offensiveHints.has(lemma))
  );
}

/** Tells whether `word` is a rarer spelling, the feminine or the plural of another headword. */
function isVariant({ lemma, mainSense, frequency }: WordNode, { lemmatize }: Lexicon): boolean {
  if (mainSense.reference !== null) {
    return frequency === 0 || mainSense.text.startsWith("Feminino");
  }
  const otherLemmas = lemmatize(lemma).flatMap((reading) =>
    reading.lemma === lemma ? [] : reading.lemma,
  );
  return otherLemmas.some(
    (other) =>
      lemma === `${other}s` || (frequency === 0 && getSearchKey(other) === getSearchKey(lemma)),
  );
}

/** A vetted word is judged by its labels alone, any other also by the wording of its main sense. */
export function categorizeWord(word: WordNode, lexicon: Lexicon): WordCategory {
  const { lemma, headword, mainSense, isVetted } = word;
  if (
    namesGroup(lemma, mainSense) ||
    (!isVetted && (isGroupEpithet(mainSense) || containsGroupName(word)))
  ) {
    return "group";
  }
  if (headword.isOffensive || (!isVetted && mayBeObscene(word, lexicon))) {
    return "sensitive";
  }
  if (isInsult(mainSense)) {
    return "insult";
  }
  const isObscure =
    !isVetted && (isMarginal(mainSense) || CAPITALIZED.test(lemma) || isVariant(word, lexicon));
  const isGrammatical = !isContentWord(word) && word.mainClass !== "expressão";
  return isObscure || isGrammatical || headword.isLowPriority ? "minor" : "neutral";
}

import { RELATED_KINDS } from "../../../contract/words";
import type { Headword, Lexicon, Sense } from "../../lexicon/model/lexicon";
import { GROUP_CLUSTERS } from "../../lexicon/relations/group-words";
import {
  hasSensitiveText,
  isGroupEpithet,
  isInsult,
  namesGroup,
} from "../../lexicon/relations/prejudice";
import { isFigurative } from "../../lexicon/relations/sense-nodes";
import { findPhrasing } from "../phrasing";

const OFFENSIVE_USAGE_NOTE = /considerad[oa].* ofensiv|termo ofensivo/i;
const ATTRACTION = /\b(atração|atraíd[oa])\b/i;
const LANGUAGE_DEFINITION = /^([OA] )?(língua|idioma)/i;

/** Lists our own words, the neutral names of groups, and the words that either lead to. */
function listVettedLemmas({ headwords }: Lexicon): Set<string> {
  const ownLemmas = [...headwords.values()].flatMap(({ lemma, ownEntry }) =>
    ownEntry && !ownEntry.senses.some(isInsult)
      ? [lemma, ...RELATED_KINDS.flatMap((kind) => ownEntry[kind])]
      : [],
  );
  return new Set([
    ...ownLemmas,
    ...GROUP_CLUSTERS.flatMap(({ names, topics }) => [...names, ...topics]),
  ]);
}

function hasSuspectText(sense: Sense, isCommonWord: boolean): boolean {
  // Most rare words defined as "Mulher…" disparage women. Common ones, such as gestante, do not.
  const text = isCommonWord ? sense.text.replace(/^(Diz-se d[ae] m|M)ulher/, "Pessoa") : sense.text;
  const appliesToPerson = sense.class === "adjetivo" || findPhrasing(text) === "person";
  return (
    OFFENSIVE_USAGE_NOTE.test(text) ||
    (appliesToPerson
      ? hasSensitiveText({ text }) || ATTRACTION.test(text)
      : isGroupEpithet({ text }))
  );
}

/** Of a group's name, only the first sense of each class is safe: a later one is often a stereotype. */
function mayBeStereotype({ senses }: Headword, sense: Sense): boolean {
  const leadingSense = senses.find(
    (item) => item.source === sense.source && item.class === sense.class,
  );
  return (
    sense !== leadingSense &&
    sense.restriction !== "demonym" &&
    !LANGUAGE_DEFINITION.test(sense.text)
  );
}

/** Tells whether `lemma` is the name of a group or derives from one, whatever its senses say. */
export function isGroupLemma(lemma: string): boolean {
  return namesGroup(lemma, { text: "" });
}

/**
 * Returns a function that tells whether a sense may disparage a group. Wikcionário leaves most slurs
 * unlabelled, so its senses are also judged by their text, more strictly if the word is not vetted.
 */
export function createSuspectSenseDetector(
  lexicon: Lexicon,
): (headword: Headword, sense: Sense) => boolean {
  const vettedLemmas = listVettedLemmas(lexicon);
  return (headword, sense) => {
    const { lemma, senses } = headword;
    if (sense.source === "verbete") {
      return isInsult(sense);
    }
    if (isInsult(sense) || isFigurative(sense)) {
      return true;
    }
    const isCommonWord = lexicon.tokenFrequencies.has(lemma);
    if (isGroupLemma(lemma)) {
      const isNeutralName =
        vettedLemmas.has(lemma) ||
        (isCommonWord && !lexicon.offensiveHints.has(lemma) && !isGroupEpithet(sense));
      return !isNeutralName || mayBeStereotype(headword, sense);
    }
    if (vettedLemmas.has(lemma)) {
      return sense !== senses[0] && hasSensitiveText(sense);
    }
    return (
      lexicon.offensiveHints.has(lemma) ||
      senses.some(isInsult) ||
      hasSuspectText(sense, isCommonWord)
    );
  };
}

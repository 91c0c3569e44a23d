import type { WordClass } from "../../../contract/grammar";
import { parseWordList } from "../../portuguese/word-list";

export type DefinedWord = { lemma: string; mainClass: WordClass; classes: WordClass[] };

export type WordFinder<Word> = {
  /** Finds the word whose lemma is exactly `lemma`. */
  findByLemma(this: void, lemma: string): Word | undefined;
  /** Finds the content word of which `token` is a form. */
  findByToken(this: void, token: string, previousToken?: string): Word | undefined;
};

export const CONTENT_CLASSES: WordClass[] = ["substantivo", "adjetivo", "verbo", "advérbio"];

/** Cobre is the verb in "que cobre" and the noun in "de cobre". */
const VERB_CONTEXTS = new Set(parseWordList("que quem se não onde me te eu ele ela você nós eles"));

export function isContentWord({ mainClass }: DefinedWord): boolean {
  return CONTENT_CLASSES.includes(mainClass);
}

/** Chooses what `token` means after a word of VERB_CONTEXTS, and elsewhere. */
function chooseReadings<Word extends DefinedWord>(
  token: string,
  readings: Word[],
): { verbal?: Word; plain?: Word } {
  const [likeliest] = readings;
  if (!likeliest || !isContentWord(likeliest)) {
    return {};
  }
  const verb = readings.find((word) => word.mainClass === "verbo");
  const nominal = readings.find((word) => word.mainClass !== "verbo" && isContentWord(word));
  return {
    verbal: verb ?? likeliest,
    plain: likeliest.lemma === token ? likeliest : (nominal ?? likeliest),
  };
}

/** `listReadings` lists the words of which a token may be a form, likeliest first. */
export function createWordFinder<Word extends DefinedWord>(
  words: Word[],
  listReadings: (token: string) => string[],
): WordFinder<Word> {
  const wordsByLemma = new Map(words.map((word) => [word.lemma, word]));
  const readingsByToken = new Map<string, { verbal?: Word; plain?: Word }>();

  function findByToken(token: string, previousToken = ""): Word | undefined {
    let readings = readingsByToken.get(token);
    if (!readings) {
      readings = chooseReadings(
        token,
        listReadings(token).flatMap((lemma) => wordsByLemma.get(lemma) ?? []),
      );
      readingsByToken.set(token, readings);
    }
    return VERB_CONTEXTS.has(previousToken) ? readings.verbal : readings.plain;
  }

  return { findByLemma: (lemma) => wordsByLemma.get(lemma), findByToken };
}

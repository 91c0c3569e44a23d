import { parseWordList } from "../../portuguese/word-list";
import type { Headword } from "./lexicon";

/** Obscenities and slurs whose main sense the sources may leave unlabelled. */
const OFFENSIVE_WORDS = new Set(
  parseWordList(`
    arrombado baitola boceta boiola boquete bosta buceta cagar caralho crioulo cu cuzão foda foder
    fodido fuder merda mongoloide paneleiro piroca porra punheta punheteiro puta putaria puteiro
    puto retardado sapatão siririca traveco viadagem viado xereca xota xoxota
  `),
);

/** Per million words. Brasileiro and francês are above it, the demonym of a small town below. */
const MIN_COMMON_DEMONYM_FREQUENCY = 0.3;

const PERSON_DEFINITION =
  /^((O|Um|Uma) )?(pessoa|aquele|quem|indivíduo|homem|profissional|especialista|natural|nativo|habitante|membro|funcionário|empregado|trabalhador|operário|atleta|jogador|artista|médico|partidário|adepto|seguidor|praticante|vendedor|fabricante|dono|filho|chefe)\b/i;

/** Tells whether the main noun sense of `headword` names a kind of person. */
export function isPersonNoun({ senses }: Headword): boolean {
  return PERSON_DEFINITION.test(senses.find((sense) => sense.class === "substantivo")?.text ?? "");
}

/** Tells whether `text` has a word of our own list of obscenities and slurs. */
export function containsOffensiveWord(text: string): boolean {
  return text
    .toLowerCase()
    .split(/\P{L}+/u)
    .some((word) => OFFENSIVE_WORDS.has(word));
}

/** Decides by the main sense. The sources' lists, `hints`, only confirm a pejorative one. */
export function isOffensiveWord({ lemma, senses }: Headword, hints: Set<string>): boolean {
  const labels = senses[0]?.labels ?? [];
  return (
    labels.includes("offensive") ||
    labels.includes("vulgar") ||
    (labels.includes("pejorative") && hints.has(lemma)) ||
    containsOffensiveWord(lemma)
  );
}

export function isLowPriorityWord({ senses, frequency }: Headword): boolean {
  return senses.every(
    (sense) =>
      sense.class === "nome próprio" ||
      sense.restriction === "provincial" ||
      (sense.restriction === "demonym" && frequency < MIN_COMMON_DEMONYM_FREQUENCY),
  );
}

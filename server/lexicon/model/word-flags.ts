import type { Label } from "../../../contract/labels";
import { parseWordList } from "../../portuguese/word-list";
import type { Headword } from "./lexicon";

/** Obscenities and slurs whose main sense the sources may leave unlabelled. */
const OFFENSIVE_WORDS = new Set(
  parseWordList(`
    baianada baitola bicha bichice bichona boceta boiola boquete bosta bronha buceta cagado cagão
    cagar carai caralho chavasca colhão cu culhão cuzão debiloide foda fodão foder fodido fuder
    macumbeiro merda mocreia mongoloide paneleiro piroca porra pretalhada prexeca punheta
    punheteiro puta putada putaria puteiro puto quenga rameira retardado sapatão sapatona siririca
    traveco tribufu veadagem viadagem viado xavasca xereca xexeca xota xoxota
  `),
);
/** A slang or pejorative word for one of these groups is a slur. */
const IDENTITY_TERM =
  /homossex|lésbica|travesti|[ae]feminad|(pessoa|indivíduo|homem|mulher) negr|judeu|cigano|nordestino/i;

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
export function isOffensiveWord(
  { lemma, senses: [mainSense] }: Headword,
  hints: Set<string>,
): boolean {
  const hasLabel = (...labels: Label[]) =>
    labels.some((label) => mainSense?.labels.includes(label));
  return (
    hasLabel("offensive", "vulgar") ||
    (hasLabel("pejorative") && hints.has(lemma)) ||
    (hasLabel("pejorative", "slang") &&
      mainSense?.source === "wikcionario" &&
      IDENTITY_TERM.test(mainSense.text)) ||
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

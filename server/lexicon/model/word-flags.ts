import type { Label } from "../../../contract/labels";
import { containsOffensiveWord, EXPLICIT_TERM } from "../../portuguese/obscenities";
import type { Headword, Sense } from "./lexicon";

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

function hasLabel(sense: Sense, ...labels: Label[]): boolean {
  return labels.some((label) => sense.labels.includes(label));
}

/** Tells whether the text of an imported `sense` shows an offensiveness that its labels omit. */
function hasOffensiveText(sense: Sense): boolean {
  const isParaphrase =
    sense.reference !== null || sense.class === "abreviatura" || sense.class === "expressão";
  return (
    (isParaphrase && containsOffensiveWord(sense.text)) ||
    (hasLabel(sense, "pejorative", "slang") && IDENTITY_TERM.test(sense.text)) ||
    (hasLabel(sense, "pejorative", "slang", "informal") &&
      EXPLICIT_TERM.test(sense.text.toLowerCase()))
  );
}

/** Decides by the main sense. The sources' lists, `hints`, only confirm a pejorative one. */
export function isOffensiveWord(
  { lemma, senses: [mainSense] }: Headword,
  hints: Set<string>,
): boolean {
  return (
    mainSense !== undefined &&
    (containsOffensiveWord(lemma) ||
      hasLabel(mainSense, "offensive", "vulgar") ||
      (hasLabel(mainSense, "pejorative") && hints.has(lemma)) ||
      (mainSense.source === "wikcionario" && hasOffensiveText(mainSense)))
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

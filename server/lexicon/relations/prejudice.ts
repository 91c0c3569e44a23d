import type { Label } from "../../../contract/labels";
import { removeAccents } from "../../../contract/text";
import { containsOffensiveWord } from "../../portuguese/obscenities";
import type { Sense } from "../model/lexicon";
import { GROUP_NAMES } from "./group-words";

type SenseText = Pick<Sense, "text"> & Partial<Pick<Sense, "restriction">>;

const INSULT_LABELS = new Set<Label>(["pejorative", "offensive", "vulgar"]);

function joinPatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join("|"));
}

/** The patterns match lowercase text without accents. */
const PEOPLE_DEFINITION = joinPatterns([
  /^(o |a |que e )?(natural|habitante|nativo)( ou \w+)? d/,
  /^(individuo|membro|pessoa|indio|indigena)\b.{0,30}\b(povo|etnia|tribo|raca|seita)\b/,
  /^(um |antigo |grande )?(povo|etnia|tribo|grupo etnico|autoctones|indigenas|indios),? /,
]);
const DERIVED_FROM_GROUP_NAME = joinPatterns([
  /^(jud(ia|eu|enga)|a?cigan|baian[ai][dc]|galeg|indiad|bugr|portuguesad)/,
  /^(mulat|pret(alh|aria|ice)|negr(alh|ad|aria|inh|ao)|denegri)/,
  /^(a?mulher|homenz|[ae]femin|maric[aoq])/,
]);
const GROUP_EPITHET = joinPatterns([
  /homossex|\bgays?\b|lesbic|[ae]femin|maricas|pederast|sodomi|travesti/,
  /\b(pessoa|individuo|homem|mulher|menino|crianca|gente|raca|pele|escravo)s? (de cor )?(negr|pret)/,
  /\b(d?os negros|de negros|mulat[oa]s?|mestic[oa] de|judeu|cigan[oa]s?|nordestinos?)\b/,
  /^(negr|pret)o (que|de|velho)|^negros |pele (\w+ )?(escura|morena)|^(o mesmo que )?mouro/,
]);
const SEXUAL_ACT = /\b(ato sexual|sexualmente|copular?|coito)\b|masturba|orgasm/;
const SENSITIVE_TEXT = joinPatterns([
  SEXUAL_ACT,
  GROUP_EPITHET,
  /^((diz-se d[ae]|uma|a|grupo de) )?(mulher|moca|rapariga|garota)|prostitu|prostibulo|bordel|meretri/,
  /\b(penis|peniano|falo|vulva|vagina|anus|anal|nadegas?|bunda|de seios|testiculos?|genitalia)\b/,
  /\b(sexo|sexual|sexuais)\b/,
  /pejorativ|depreciativ|xingamento|insulto (para|dirigido)/,
]);

function matchesText(pattern: RegExp, text: string): boolean {
  return pattern.test(removeAccents(text.toLowerCase()));
}

export function isInsult({ labels }: Pick<Sense, "labels">): boolean {
  return labels.some((label) => INSULT_LABELS.has(label));
}

/** Tells whether `sense` applies its word to a group. The sources leave most such slurs unlabelled. */
export function isGroupEpithet({ text }: SenseText): boolean {
  return matchesText(GROUP_EPITHET, text);
}

export function describesSexualAct({ text }: SenseText): boolean {
  return matchesText(SEXUAL_ACT, text);
}

/** Tells whether `sense` may be an insult or an obscenity, judging by its text alone. */
export function hasSensitiveText({ text }: SenseText): boolean {
  return matchesText(SENSITIVE_TEXT, text) || containsOffensiveWord(text);
}

/** Tells whether `sense` is pejorative without being offensive, vulgar, sexual or about a group. */
export function isMildInsult(sense: Sense): boolean {
  const otherLabels = sense.labels.filter((label) => label !== "pejorative");
  return isInsult(sense) && !isInsult({ labels: otherLabels }) && !hasSensitiveText(sense);
}

/** Tells whether a word names people by origin, religion, gender, sexuality, age or disability. */
export function namesGroup(lemma: string, mainSense: SenseText): boolean {
  return (
    GROUP_NAMES.has(lemma) ||
    mainSense.restriction === "demonym" ||
    matchesText(DERIVED_FROM_GROUP_NAME, lemma) ||
    matchesText(PEOPLE_DEFINITION, mainSense.text)
  );
}

import type { Gender, Transitivity, WordClass } from "../../../../contract/grammar";
import { listTags } from "./labels";
import type { RawRecord } from "./types";

/** Tested against `pos_title` and `pos`, joined by a space. The first match wins. */
const CLASS_RULES: [pattern: RegExp, wordClass: WordClass][] = [
  [/numeral| num$/, "numeral"],
  [/ name$/, "nome próprio"],
  [/locução substantiva| (noun|character)$/, "substantivo"],
  [/ (phrase|proverb)$/, "expressão"],
  [/ adj$/, "adjetivo"],
  [/ verb$/, "verbo"],
  [/ (adv|particle)$/, "advérbio"],
  [/ (intj|onomatopoeia)$/, "interjeição"],
  [/ pron$/, "pronome"],
  [/ (prep|postp)$/, "preposição"],
  [/ conj$/, "conjunção"],
  [/ article$/, "artigo"],
  [/ contraction$/, "contração"],
  [/ (abbrev|symbol)$/, "abreviatura"],
  [/(fix| root)$/, "afixo"],
];

const TRANSITIVITY_TAGS: [transitivity: Transitivity, tags: string[]][] = [
  ["transitive", ["transitive", "ditransitive"]],
  ["intransitive", ["intransitive"]],
  ["pronominal", ["pronominal", "reflexive"]],
  ["copulative", ["predicative", "copulative"]],
  ["auxiliary", ["auxiliary"]],
];

export function getWordClass({ word, pos, pos_title = "" }: RawRecord): WordClass | undefined {
  const heading = `${pos_title.toLowerCase()} ${pos}`;
  const wordClass = CLASS_RULES.find(([pattern]) => pattern.test(heading))?.[1];
  if (/^-|-$/.test(word)) {
    return "afixo";
  }
  // A fifth of the proper names lack the "próprio" tag, so the capital decides.
  if (wordClass === "substantivo" && /^\p{Lu}/u.test(word)) {
    return /\p{Ll}/u.test(word) ? "nome próprio" : "abreviatura";
  }
  return wordClass;
}

export function getGender(record: RawRecord): Gender | null {
  const tags = listTags(record);
  const isMasculine = tags.includes("masculine") || tags.includes("masculino no brasil");
  const isFeminine = tags.includes("feminine") || tags.includes("feminino no brasil");
  if (isMasculine !== isFeminine) {
    return isMasculine ? "masculine" : "feminine";
  }
  const isCommon = isMasculine || tags.includes("common") || tags.includes("masculino ou feminino");
  return isCommon ? "common" : null;
}

export function getTransitivity(record: RawRecord): Transitivity[] {
  const tags = [record, ...(record.senses ?? [])].flatMap(listTags);
  return TRANSITIVITY_TAGS.filter(([, names]) => names.some((name) => tags.includes(name))).map(
    ([transitivity]) => transitivity,
  );
}

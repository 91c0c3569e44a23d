import { normalizeText } from "../../../contract/text";
import type { HistoricalSense } from "../readers/read-dicionario-aberto";

/** The patterns match normalized text. */
const GROUP_OF_PEOPLE =
  /\b(judeus?|judias?|cigan[oa]s?|mulat[oa]s?|mo[iu]ros?|negr[oa]s|pret[oa]s|(homem|mulher|individuo|raca) (negr|pret)[oa]|indigenas?|indios|mestic[oa]s?|cafres?)\b|^(negr|pret)[oa]\b/;
const WORD_FROM_GROUP_NAME =
  /^(jud[ei][aeunr]|cigan|pret(alh|aria|ice)|negr(alh|ada|aria)|cafr|mulat|galeg)/;
const DISPARAGING_WORD =
  /\b(bocal|bocais|estupid|avar[eo]|usurari|velhac|trapac|desprezivel|ordinari[oa]\b|reles|burla|grosseir|selvage|barbar|feroz)/;
const DISPARAGING_STATEMENT =
  /\b(racas? inferior|(povos?|tribos?|tribus?|nacao|cabildas?|hordas?) (de )?(selvage|barbar)|(d?os|alguns|pelos) selvagens|selvagens d[aeo]|cafreal|chusma de (pret|negr)os|vicio contra a natureza|pecado (sensual )?contra a natureza|pederast|sodomit|[ae]feminad|mulher (de maus costumes|desprezivel|reles|devassa|dissoluta|de ma nota|mal comportada|de baixa|(muito )?feia))/;
const DISPARAGING_USAGE = /deprec|chul|pleb|burl|fig|fam|pop/i;

/** Tells whether `sense` of `lemma` disparages an ethnic, religious or sexual group, or women. */
export function isPrejudiced(lemma: string, sense: HistoricalSense): boolean {
  const text = normalizeText(sense.text);
  const isAboutGroup = GROUP_OF_PEOPLE.test(text) || WORD_FROM_GROUP_NAME.test(lemma);
  const isDisparaging = DISPARAGING_USAGE.test(sense.usage) || DISPARAGING_WORD.test(text);
  return (isAboutGroup && isDisparaging) || DISPARAGING_STATEMENT.test(text);
}

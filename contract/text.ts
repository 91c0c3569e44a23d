const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHE_VARIANTS = /[\u2018\u2019\u02bc\u00b4`]/g;
const HYPHEN_VARIANTS = /[\u2010-\u2013]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Normalization is quadratic in a run of marks. Unicode's stream-safe format limits a run to 30.
const OVERLONG_MARK_RUN = /(\p{M}{30})\p{M}+/gu;
// Most queries and tokens are such a word, which needs no Unicode normalization.
const LOWERCASE_ASCII_WORD = /^[a-z]*$/;

/** Returns `text` in NFC with collapsed whitespace and no invisible characters. Keeps its case. */
export function cleanText(text: string): string {
  if (LOWERCASE_ASCII_WORD.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(OVERLONG_MARK_RUN, "$1")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns `text` in the format of a word id: cleaned, with ASCII apostrophes and hyphens. */
export function cleanLemma(text: string): string {
  return cleanText(text).replace(APOSTROPHE_VARIANTS, "'").replace(HYPHEN_VARIANTS, "-");
}

export function removeAccents(text: string): string {
  if (LOWERCASE_ASCII_WORD.test(text)) {
    return text;
  }
  return text.normalize("NFD").replace(COMBINING_MARKS, "").normalize("NFC");
}

/** Returns the lowercase, accent-free form that all text comparisons use. */
export function normalizeText(text: string): string {
  return cleanLemma(removeAccents(text.toLowerCase()));
}

/** Returns a key that is equal for "guarda-chuva", "guarda chuva" and "guardachuva". */
export function getSearchKey(text: string): string {
  return normalizeText(text).replace(/[ '-]/g, "");
}

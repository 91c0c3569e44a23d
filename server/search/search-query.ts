import { cleanLemma, getSearchKey, normalizeText } from "../../contract/text";

export type SearchQuery = {
  /** Lowercase, with the typed accents and separators. Equal spellings get equal suggestions. */
  spelling: string;
  normalized: string;
  key: string;
};

export function parseSearchQuery(text: string): SearchQuery {
  const spelling = cleanLemma(text.toLowerCase());
  return { spelling, normalized: normalizeText(spelling), key: getSearchKey(spelling) };
}

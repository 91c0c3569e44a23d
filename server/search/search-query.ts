import { cleanLemma, getSearchKey, normalizeText, removeAccents } from "../../contract/text";
import { listDeinflections, type DeinflectionReason } from "../portuguese/deinflection";

export type SearchQuery = {
  spelling: string;
  normalized: string;
  key: string;
  /** True if `spelling` has an accent, a cedilla or a separator. */
  hasMarks: boolean;
  /** The search keys of the words that the text would be a form of, if they exist. */
  bases: { key: string; reason: DeinflectionReason }[];
};

/** Returns `text` in lowercase, with its accents. Texts with one spelling get the same results. */
export function getQuerySpelling(text: string): string {
  return cleanLemma(text.toLowerCase());
}

export function parseSearchQuery(text: string): SearchQuery {
  const spelling = getQuerySpelling(text);
  const normalized = normalizeText(spelling);
  const key = getSearchKey(spelling);
  const bases = listDeinflections(normalized).map(({ base, reason }) => ({
    key: getSearchKey(base),
    reason,
  }));
  return { spelling, normalized, key, hasMarks: spelling !== key, bases };
}

export function listSingularKeys({ bases }: SearchQuery): string[] {
  return bases.filter(({ reason }) => reason === "plural").map(({ key }) => key);
}

export function replaceHyphens(text: string): string {
  return text.replaceAll("-", " ");
}

/** Tells whether `text` starts with `query`, including each accent and separator that it has. */
export function keepsTypedMarks(query: SearchQuery, text: string): boolean {
  const lowercaseText = replaceHyphens(text.toLowerCase());
  return replaceHyphens(query.spelling)
    .split("")
    .every((typed, index) => {
      const character = lowercaseText.charAt(index);
      return typed === character || typed === removeAccents(character);
    });
}

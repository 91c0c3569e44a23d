import escapeRegExp from "lodash/escapeRegExp";
import sortBy from "lodash/sortBy";

/** `end` is exclusive. */
export type TextRange = { start: number; end: number };
export type TextSegment = { text: string; isInRange: boolean };

const WORD_PATTERN = /\p{L}+(?:['’-]\p{L}+)*/gu;

function findPatternRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A compound such as "guarda-chuva" or "d'água" is one range. */
export function findWordRanges(text: string): TextRange[] {
  return findPatternRanges(text, WORD_PATTERN);
}

/** Finds the whole-word, case-insensitive occurrences of `forms`. The longest form wins. */
export function findFormRanges(text: string, forms: string[]): TextRange[] {
  if (forms.length === 0) {
    return [];
  }
  const alternatives = sortBy(forms, (form) => -form.length).map(escapeRegExp);
  const pattern = new RegExp(`(?<!\\p{L})(?:${alternatives.join("|")})(?!\\p{L})`, "giu");
  return findPatternRanges(text, pattern);
}

/** Splits `text` at the boundaries of `ranges`, which must be sorted and must not overlap. */
export function splitByRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const boundaries = [0, ...ranges.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      text: text.slice(start, boundaries[index + 1]),
      isInRange: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== "");
}

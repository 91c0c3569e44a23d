import { normalizeText } from "../../../contract/text";

const STEM_LENGTH = 5;
const CONTENT_WORD = /\b(?!(?:que|com|para|por|uma|dos|das|algo|alguem)\b)\w{3,}/g;

/** Returns the truncated content words of `text`, so that "cobre" and "cobrem" are equal. */
export function getStems(text: string): Set<string> {
  return new Set(
    normalizeText(text)
      .match(CONTENT_WORD)
      ?.map((word) => word.slice(0, STEM_LENGTH)),
  );
}

/** Returns the Dice coefficient of two sets of stems: 0 if disjoint, 1 if equal. */
export function measureSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((stem) => second.has(stem)).length;
  return sharedCount === 0 ? 0 : (2 * sharedCount) / (first.size + second.size);
}

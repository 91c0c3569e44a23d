/** Parses whitespace-separated words, the notation that keeps the rule tables compact. */
export function parseWordList(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Parses whitespace-separated `key:value` entries; a comma separates a key's values. */
export function parseWordMap(text: string): Map<string, string[]> {
  return new Map(
    parseWordList(text).map((entry) => {
      const [key = "", values = ""] = entry.split(":");
      return [key, values.split(",")];
    }),
  );
}

/** Builds a pattern that matches any whole word of the list; entries may use regex syntax. */
export function buildWordPattern(text: string): RegExp {
  return new RegExp(`^(?:${parseWordList(text).join("|")})$`);
}

/** Builds a pattern that matches any suffix of the list; entries may use regex syntax. */
export function buildSuffixPattern(text: string): RegExp {
  return new RegExp(`(?:${parseWordList(text).join("|")})$`);
}

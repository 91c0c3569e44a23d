import path from "node:path";

export const ENTRIES_DIRECTORY = path.join(__dirname, "../../entries");

/** Returns the words of `text`. A compound such as "pé-d'água" is one word. */
export function splitWords(text: string): string[] {
  return text.match(/\p{L}+(?:['-]\p{L}+)*/gu) ?? [];
}

import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import { findLemmas } from "../search/find-lemmas";

/** `matches` is empty if `text` is the word's exact id; otherwise its first item is the word. */
type Resolution<Word> = { word: Word; matches: Suggestion[] };

/**
 * Reads the published word whose id is `text`, or else the likeliest one that `text` is a form or
 * another spelling of.
 */
export async function resolveWord<Word>(
  database: Database,
  text: string,
  readWord: (wordId: string) => Promise<Word | undefined>,
): Promise<Resolution<Word> | undefined> {
  const exactWord = await readWord(text);
  if (exactWord) {
    return { word: exactWord, matches: [] };
  }
  const matches = await findLemmas(database, text);
  const word = matches[0] && (await readWord(matches[0].id));
  return word && { word, matches };
}

export function selectPublishedWord(database: Database, wordId: string) {
  return database
    .selectFrom("words")
    .where("words.id", "=", wordId)
    .where("words.is_published", "=", true);
}

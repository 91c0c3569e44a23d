import sortBy from "lodash/sortBy";

import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";

/**
 * Finds the word, published or not, whose id equals `spelling` in any case. Accents and hyphens
 * must match. `spelling` is the output of `cleanLemma`.
 */
export async function findWordBySpelling(database: Database, spelling: string) {
  const lowercaseSpelling = spelling.toLowerCase();
  const candidates = await database
    .selectFrom("words")
    .select(["id", "is_published", "created_at"])
    .where("search_key", "=", getSearchKey(spelling))
    .execute();
  const matches = candidates.filter((word) => word.id.toLowerCase() === lowercaseSpelling);
  const [bestMatch] = sortBy(matches, [
    (word) => !word.is_published,
    (word) => word.id !== spelling,
    (word) => word.id !== lowercaseSpelling,
  ]);
  return bestMatch;
}

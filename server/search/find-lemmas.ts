import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import { selectCandidates } from "./lookups";
import { createSuggestion, rankMatches } from "./matches";
import { parseSearchQuery } from "./search-query";
import { buildWholeWordLookups, hasTypedSpelling, scoreWholeWords } from "./whole-words";

/** Lists the published words that `text` is, or is a form or variant spelling of, best first. */
export async function findLemmas(database: Database, text: string): Promise<Suggestion[]> {
  const query = parseSearchQuery(text);
  const candidates = await selectCandidates(database, buildWholeWordLookups(query));
  const matches = rankMatches(query, scoreWholeWords(query, candidates));
  // The external word símile is not a way to write simile, a form of the verb similar.
  const isExternalWord = matches.some(({ id, isExternal }) => isExternal && id === query.spelling);
  return matches
    .filter((match) => !match.isExternal && (!isExternalWord || hasTypedSpelling(query, match)))
    .map(createSuggestion);
}

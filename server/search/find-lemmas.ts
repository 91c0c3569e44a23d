import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import { selectCandidates } from "./lookups";
import { createSuggestion, rankMatches } from "./matches";
import { parseSearchQuery } from "./search-query";
import { buildWholeWordLookups, scoreWholeWords } from "./whole-words";

/** Lists the published words that `text` is, or is a form or variant spelling of, best first. */
export async function findLemmas(database: Database, text: string): Promise<Suggestion[]> {
  const query = parseSearchQuery(text);
  const candidates = await selectCandidates(database, buildWholeWordLookups(query));
  return rankMatches(query, scoreWholeWords(query, candidates)).map(createSuggestion);
}

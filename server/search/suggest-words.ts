import { sql } from "kysely";
import partition from "lodash/partition";

import { MAX_SUGGESTIONS } from "../../contract/limits";
import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import { hasPrefix, listWordColumns, selectCandidates } from "./candidates";
import { buildWholeWordLookups, matchWholeWords } from "./find-lemmas";
import { createSuggestion, type Match, rankMatches } from "./matches";
import { parseSearchQuery } from "./search-query";

/** Lists the words that someone who typed `text` may be looking for, best first. */
export async function suggestWords(database: Database, text: string): Promise<Suggestion[]> {
  const query = parseSearchQuery(text);
  const candidates = await selectCandidates(database, [
    ...buildWholeWordLookups(query),
    sql`
      select ${listWordColumns("prefix")} from words
      where is_published and not is_offensive and ${hasPrefix("search_key", query.key)}
      order by search_weight desc limit ${MAX_SUGGESTIONS}
    `,
  ]);
  const [wholeWords, completions] = partition(candidates, ({ lookup }) => lookup === "whole");
  const matches = [
    ...matchWholeWords(query, wholeWords),
    ...completions.map((candidate): Match => ({
      candidate,
      kind: "prefix",
      score: candidate.weight,
    })),
  ];
  return rankMatches(matches).slice(0, MAX_SUGGESTIONS).map(createSuggestion);
}

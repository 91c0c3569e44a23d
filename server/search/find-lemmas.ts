import { sql } from "kysely";

import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import {
  type Candidate,
  listFormColumns,
  listWordColumns,
  type Lookup,
  selectCandidates,
} from "./candidates";
import { listBaseKeys, listDerivedForms } from "./derived-forms";
import { createSuggestion, getCandidateWeight, type Match, rankMatches } from "./matches";
import { parseSearchQuery, type SearchQuery } from "./search-query";

const SAME_SPELLING_FACTOR = 300;
const OTHER_SPELLING_FACTOR = 30;

export function buildWholeWordLookups(query: SearchQuery): Lookup[] {
  const keys = [query.key, ...listBaseKeys(query)];
  return [
    sql`select ${listWordColumns("whole")} from words where search_key = any(${keys})`,
    sql`select ${listFormColumns("whole")} from forms where search_key = any(${keys})`,
  ];
}

function scoreWholeWord(query: SearchQuery, candidate: Candidate): number {
  if (candidate.id === query.spelling && !candidate.form) {
    return Infinity;
  }
  const isSameSpelling = (candidate.form?.text ?? candidate.id).toLowerCase() === query.spelling;
  return (
    getCandidateWeight(candidate) * (isSameSpelling ? SAME_SPELLING_FACTOR : OTHER_SPELLING_FACTOR)
  );
}

export function matchWholeWords(query: SearchQuery, candidates: Candidate[]): Match[] {
  const storedCandidates = candidates.filter(({ key }) => key === query.key);
  return [...storedCandidates, ...listDerivedForms(query, candidates)].map((candidate) => ({
    candidate,
    kind: candidate.form ? "form" : "exact",
    score: scoreWholeWord(query, candidate),
  }));
}

/** Lists the published words that `text` is, or is a form or variant spelling of, best first. */
export async function findLemmas(database: Database, text: string): Promise<Suggestion[]> {
  const query = parseSearchQuery(text);
  const candidates = await selectCandidates(database, buildWholeWordLookups(query));
  return rankMatches(matchWholeWords(query, candidates)).map(createSuggestion);
}

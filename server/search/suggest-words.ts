import type { Suggestion } from "../../contract/search";
import type { Database } from "../database/connection";
import { getPhoneticKey } from "../portuguese/phonetics";
import { type Candidate, getCandidateWeight, type LookupName } from "./candidates";
import { buildCompletionLookups, scoreCompletions } from "./completions";
import { buildDistantLookups, buildNearLookups } from "./correction-lookups";
import { scoreCorrections } from "./correction-scores";
import { buildExpressionLookups, scoreExpressions } from "./expressions";
import { findExternalForms } from "./external-forms";
import { limitMatches } from "./limit-matches";
import { selectCandidates } from "./lookups";
import { createSuggestion, type Match, rankMatches } from "./matches";
import { parseSearchQuery, type SearchQuery } from "./search-query";
import { buildWholeWordLookups, scoreWholeWords } from "./whole-words";

/** Per million words. A text that leads to a word this common is not taken for a misspelling. */
const COMMON_WORD_WEIGHT = 3;
/** A shorter text is near too many words to be corrected. */
const MIN_PHONETIC_KEY_LENGTH = 3;
const SURROUNDING_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;

function scoreCandidates(query: SearchQuery, candidates: Candidate[]): Match[] {
  const listFoundBy = (name: LookupName) => candidates.filter(({ lookup }) => lookup === name);
  return [
    ...scoreWholeWords(query, listFoundBy("whole")),
    ...scoreExpressions(query, listFoundBy("expression")),
    ...scoreCompletions(listFoundBy("prefix")),
    ...scoreCorrections(query, listFoundBy("correction")),
  ];
}

async function findLiteralMatches(database: Database, query: SearchQuery): Promise<Match[]> {
  const candidates = await selectCandidates(database, [
    ...buildWholeWordLookups(query),
    ...buildCompletionLookups(query),
    ...buildExpressionLookups(query, "complete"),
  ]);
  return scoreCandidates(query, candidates);
}

/** The weaker `literalMatches` are, the wider and slower this search is. */
async function findApproximateMatches(
  database: Database,
  query: SearchQuery,
  literalMatches: Match[],
): Promise<Match[]> {
  const ownMatches = literalMatches.filter(({ isExternal }) => !isExternal);
  const hasCommonMatch = ownMatches.some(
    (match) => getCandidateWeight(match) >= COMMON_WORD_WEIGHT,
  );
  if (hasCommonMatch || getPhoneticKey(query.key).length < MIN_PHONETIC_KEY_LENGTH) {
    return [];
  }
  const nearLookups = buildNearLookups(query);
  if (ownMatches.length > 0) {
    return scoreCandidates(query, await selectCandidates(database, nearLookups));
  }
  const candidates = await Promise.all([
    selectCandidates(database, [
      ...nearLookups,
      ...buildDistantLookups(query),
      ...buildExpressionLookups(query, "partial"),
    ]),
    findExternalForms(database, query),
  ]);
  return scoreCandidates(query, candidates.flat());
}

/** Lists the words that someone who typed `text` may be looking for, best first. */
export async function suggestWords(database: Database, text: string): Promise<Suggestion[]> {
  const query = parseSearchQuery(text);
  if (query.key === "") {
    return [];
  }
  const literalMatches = await findLiteralMatches(database, query);
  // Punctuation may belong to a headword ("etc."), or may have been pasted along with the word.
  const bareSpelling = query.spelling.replace(SURROUNDING_PUNCTUATION, "");
  if (
    bareSpelling !== query.spelling &&
    literalMatches.every(({ lookup }) => lookup === "expression")
  ) {
    return suggestWords(database, bareSpelling);
  }
  const approximateMatches = await findApproximateMatches(database, query, literalMatches);
  const matches = rankMatches(query, [...literalMatches, ...approximateMatches]);
  return limitMatches(query, matches).map(createSuggestion);
}

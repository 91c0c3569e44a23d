import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";

import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import { type Candidate, getCandidateWeight } from "../search/candidates";
import { isOneOf } from "../search/conditions";
import { listDerivedForms } from "../search/derived-forms";
import { buildFormLookup, buildWordLookup, selectCandidates } from "../search/lookups";
import { parseSearchQuery } from "../search/search-query";
import type { Token } from "./tokens";

/** A lemma that a token may be a form of. `likelihood` is 1 for the likeliest. */
type Reading = { term: string; likelihood: number; isInfinitive: boolean };
export type Readings = [likeliest: Reading, ...others: Reading[]];

/** The frequencies come from dialogue, which has more conjugated verbs than a description has. */
export const CONJUGATED_FORM_FACTOR = 0.25;
const MIN_LIKELIHOOD = 0.04;

function findWords(database: Database, keys: string[]): Promise<Candidate[]> {
  const clauses = isOneOf("search_key", uniq(keys));
  return selectCandidates(database, [
    buildWordLookup("whole", clauses),
    buildFormLookup("whole", clauses),
  ]);
}

/** Finds the words of which `keys` are diminutives, superlatives or other forms that are not stored. */
async function findDerivedWords(database: Database, keys: string[]): Promise<Candidate[]> {
  const queries = keys.map(parseSearchQuery);
  const baseKeys = queries.flatMap(({ bases }) => bases.map(({ key }) => key));
  const bases = baseKeys.length > 0 ? await findWords(database, baseKeys) : [];
  return queries.flatMap((query) => listDerivedForms(query, bases));
}

function getReadingWeight(word: Candidate): number {
  const isConjugated = word.form !== null && word.class === "verbo";
  return getCandidateWeight(word) * (isConjugated ? CONJUGATED_FORM_FACTOR : 1);
}

function listReadings(key: string, words: Candidate[]): Readings {
  const matches = words.filter((word) => word.key === key);
  const maxWeight = Math.max(...matches.map(getReadingWeight));
  const readings = matches
    .map((word) => ({
      term: getSearchKey(word.id),
      likelihood: getReadingWeight(word) / maxWeight,
      isInfinitive: word.class === "verbo" && getSearchKey(word.id.replace(/-se$/, "")) === key,
    }))
    .filter(({ likelihood }) => likelihood >= MIN_LIKELIHOOD)
    .sort((first, second) => second.likelihood - first.likelihood);
  const [likeliest = { term: key, likelihood: 1, isInfinitive: false }, ...others] = uniqBy(
    readings,
    "term",
  );
  return [likeliest, ...others];
}

/** Returns the readings of each of `tokens`, ignoring accents. An unknown token is its own term. */
export async function lemmatizeTokens(database: Database, tokens: Token[]): Promise<Readings[]> {
  const keys = tokens.map(({ key }) => key);
  const storedWords = await findWords(database, keys);
  const unknownKeys = keys.filter((key) => !storedWords.some((word) => word.key === key));
  const words = [...storedWords, ...(await findDerivedWords(database, unknownKeys))];
  return keys.map((key) => listReadings(key, words));
}

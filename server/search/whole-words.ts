import { sql } from "kysely";

import { type Candidate, getCandidateWeight, getMatchedText } from "./candidates";
import { isOneOf } from "./conditions";
import { buildExternalLookup, buildFormLookup, buildWordLookup, type Lookup } from "./lookups";
import { listDerivedForms } from "./derived-forms";
import { type Match, WHOLE_WORD_FACTOR } from "./matches";
import type { SearchQuery } from "./search-query";

/** People leave accents out far more often than they type wrong ones. */
const OMITTED_MARKS_PROBABILITY = 0.3;
const WRONG_MARKS_PROBABILITY = 0.01;
const FORM_FACTOR_PER_LETTER = 4;

export function buildWholeWordLookups(query: SearchQuery): Lookup[] {
  const clauses = isOneOf("search_key", [query.key, ...query.bases.map(({ key }) => key)]);
  return [
    buildWordLookup("whole", clauses),
    buildFormLookup("whole", clauses),
    buildExternalLookup("whole", sql`search_key = ${query.key}`),
  ];
}

/** A short text that happens to be a form ("cas") is usually the start of another word. */
function getFormFactor({ key }: SearchQuery): number {
  return Math.min(FORM_FACTOR_PER_LETTER ** key.length, WHOLE_WORD_FACTOR);
}

export function hasTypedSpelling(query: SearchQuery, candidate: Candidate): boolean {
  return getMatchedText(candidate).toLowerCase() === query.spelling;
}

function getSpellingProbability(query: SearchQuery, candidate: Candidate): number {
  if (hasTypedSpelling(query, candidate)) {
    return 1;
  }
  return query.hasMarks ? WRONG_MARKS_PROBABILITY : OMITTED_MARKS_PROBABILITY;
}

/** Scores the words that `query` is, or is a form or another spelling of. */
export function scoreWholeWords(query: SearchQuery, candidates: Candidate[]): Match[] {
  const storedCandidates = candidates.filter(({ key }) => key === query.key);
  const isTypedAsForm = storedCandidates.some(
    (candidate) => candidate.form && hasTypedSpelling(query, candidate),
  );
  return [...storedCandidates, ...listDerivedForms(query, candidates)].map((candidate) => {
    // A headword with other accents ("às") gets no advantage over the form as typed ("as").
    const factor = candidate.form || isTypedAsForm ? getFormFactor(query) : WHOLE_WORD_FACTOR;
    const score = getCandidateWeight(candidate) * factor * getSpellingProbability(query, candidate);
    return { ...candidate, score };
  });
}

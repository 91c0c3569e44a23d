import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";

import type { Suggestion } from "../../contract/search";
import { groupToMap } from "../group-to-map";
import { type Candidate, getMatchedText, LOOKUP_NAMES } from "./candidates";
import { keepsTypedMarks, type SearchQuery } from "./search-query";

/** `score` is proportional to the probability that the user is looking for the word. */
export type Match = Candidate & { score: number };

/** How much likelier a word is when it was typed in full than when only its start was. */
export const WHOLE_WORD_FACTOR = 1000;

function lacksTypedMarks(query: SearchQuery, match: Match): boolean {
  // A correction differs from the query by definition, so only its score ranks it.
  if (!query.hasMarks || match.lookup === "correction") {
    return false;
  }
  if (match.lookup === "expression") {
    return !match.id.includes(query.spelling);
  }
  return !keepsTypedMarks(query, getMatchedText(match));
}

/**
 * Sorts `matches`: our own words before external ones, and within each the headword as typed, then
 * what keeps the typed accents and separators, then the highest score. Each word is listed once.
 */
export function rankMatches(query: SearchQuery, matches: Match[]): Match[] {
  const sortedMatches = sortBy(matches, [
    (match) => match.isExternal,
    (match) => match.id !== query.spelling || match.form !== null,
    (match) => lacksTypedMarks(query, match),
    (match) => -match.score,
    (match) => match.id,
  ]);
  return [...groupToMap(sortedMatches, ({ id }) => id).values()].flatMap(
    (wordMatches) => minBy(wordMatches, ({ lookup }) => LOOKUP_NAMES.indexOf(lookup)) ?? [],
  );
}

export function createSuggestion(match: Match): Suggestion {
  const { id, gloss, gender, isSlang, isExternal, lookup, form } = match;
  const wholeMatchKind = form ? "form" : "exact";
  return {
    id,
    lemma: id,
    gloss,
    class: match.class,
    gender,
    isSlang,
    match: lookup === "whole" ? wholeMatchKind : lookup,
    formNote: form && { form: form.text, analyses: form.analyses },
    isExternal,
  };
}

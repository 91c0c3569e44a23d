import { MAX_SUGGESTIONS } from "../../contract/limits";
import type { Match } from "./matches";
import type { SearchQuery } from "./search-query";

const MAX_CORRECTION_COUNT = 5;
/** A correction is offered only if its score exceeds this share of the best match's score. */
const MIN_CORRECTION_SHARE = 0.01;
const RESERVED_WHOLE_WORD_COUNT = 4;
const RESERVED_EXPRESSION_COUNT = 3;

function removeUnlikelyCorrections(matches: Match[]): Match[] {
  const minScore = MIN_CORRECTION_SHARE * Math.max(...matches.map(({ score }) => score));
  const corrections = matches
    .filter(({ lookup, score }) => lookup === "correction" && score > minScore)
    .slice(0, MAX_CORRECTION_COUNT);
  return matches.filter((match) => match.lookup !== "correction" || corrections.includes(match));
}

/** Lists the matches that no further typing would bring up, so that completions never evict them. */
function listReservedMatches(query: SearchQuery, matches: Match[]): Match[] {
  const wholeWords = matches.filter(
    ({ lookup, form }) => lookup === "whole" && (!form || form.text === query.spelling),
  );
  const expressions = matches.filter(
    (match) => match.lookup === "expression" && match.class !== "nome próprio",
  );
  return [
    ...wholeWords.slice(0, RESERVED_WHOLE_WORD_COUNT),
    ...expressions.slice(0, RESERVED_EXPRESSION_COUNT),
  ];
}

/** Chooses which of `rankedMatches` to suggest, and keeps their order. */
export function limitMatches(query: SearchQuery, rankedMatches: Match[]): Match[] {
  const matches = removeUnlikelyCorrections(rankedMatches);
  const chosenMatches = [...new Set([...listReservedMatches(query, matches), ...matches])].slice(
    0,
    MAX_SUGGESTIONS,
  );
  return matches.filter((match) => chosenMatches.includes(match));
}

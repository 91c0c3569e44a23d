import meanBy from "lodash/meanBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";

import type { Database } from "../database/connection";
import type { Similarity } from "../database/tables/reverse";
import { isOneOf } from "../search/conditions";
import { lemmatizeTokens, type Readings } from "./lemmatize-tokens";
import { findPhrasing, type Phrasing } from "./phrasing";
import { isModifier, isNegator, type Token } from "./tokens";

/** One word of a description. */
export type QueryTerm = {
  /** The term of its likeliest reading. */
  term: string;
  /** The weights of a description's terms sum to 1. */
  weight: number;
  /** The index terms that match it: 1 for itself, less for another reading or a neighbor. */
  similarities: Map<string, number>;
};

export type Description = {
  terms: QueryTerm[];
  /** Each index term's highest similarity to one of `terms`. */
  similarities: Map<string, number>;
  phrasing: Phrasing;
};

type TermRow = { weight: number; neighbors: Similarity[] };

/** Only the rarest terms of a longer description count. */
const MAX_TERMS = 12;
/** Flattens the likelihoods, since the rest of a description often selects the rarer reading. */
const LIKELIHOOD_EXPONENT = 0.25;
const MODIFIER_FACTOR = 0.6;

async function loadTermRows(
  database: Database,
  terms: string[],
): Promise<(term: string) => TermRow> {
  const rows = await database
    .selectFrom("reverse_terms")
    .select(["term", "weight", "neighbors"])
    .where(isOneOf("term", terms))
    .execute();
  // A term that the import has not seen may be in a member's definition.
  const unseenRow = { weight: rows.length > 0 ? meanBy(rows, "weight") : 1, neighbors: [] };
  return (term) => rows.find((row) => row.term === term) ?? unseenRow;
}

function keepHighest(similarities: Similarity[]): Map<string, number> {
  return new Map(sortBy(similarities, ([, similarity]) => similarity));
}

function createQueryTerm(readings: Readings, getTermRow: (term: string) => TermRow): QueryTerm {
  const weightedReadings = readings.map(({ term, likelihood }) => ({
    term,
    weight:
      getTermRow(term).weight *
      likelihood ** LIKELIHOOD_EXPONENT *
      (isModifier(term) && !isNegator(term) ? MODIFIER_FACTOR : 1),
  }));
  const weight = Math.max(...weightedReadings.map((reading) => reading.weight));
  const similarities = weightedReadings.flatMap((reading): Similarity[] => {
    const share = reading.weight / weight;
    const { neighbors } = getTermRow(reading.term);
    return [
      [reading.term, share],
      ...neighbors.map(([term, similarity]): Similarity => [term, share * similarity]),
    ];
  });
  return { term: readings[0].term, weight, similarities: keepHighest(similarities) };
}

function keepRarestTerms(terms: QueryTerm[]): QueryTerm[] {
  const rarestTerms = terms
    .toSorted((first, second) => second.weight - first.weight)
    .slice(0, MAX_TERMS);
  const totalWeight = sumBy(rarestTerms, "weight");
  return terms
    .filter((term) => rarestTerms.includes(term))
    .map((term) => ({ ...term, weight: term.weight / totalWeight }));
}

/** `tokens` are those of `normalizedText`. The terms keep their order. */
export async function parseDescription(
  database: Database,
  normalizedText: string,
  tokens: Token[],
): Promise<Description> {
  const tokenReadings = uniqBy(await lemmatizeTokens(database, tokens), ([{ term }]) => term);
  const getTermRow = await loadTermRows(
    database,
    tokenReadings.flat().map(({ term }) => term),
  );
  const [opening] = tokenReadings.find(([{ term }]) => term !== "nao") ?? [];
  const terms = keepRarestTerms(
    tokenReadings.map((readings) => createQueryTerm(readings, getTermRow)),
  );
  return {
    terms,
    similarities: keepHighest(terms.flatMap(({ similarities }) => [...similarities])),
    phrasing: findPhrasing(normalizedText) ?? (opening?.isInfinitive ? "action" : "thing"),
  };
}

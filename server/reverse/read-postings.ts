import { sql } from "kysely";
import sum from "lodash/sum";

import type { WordClass } from "../../contract/grammar";
import type { Database } from "../database/connection";
import type { QueryTerm } from "./parse-description";
import {
  forEachPosting,
  getClassTraits,
  getInitialCode,
  type Posting,
  POSTING_BYTES,
} from "./postings";

export type ReverseFilters = { class?: WordClass; initial?: string };

export type PostingReader = {
  /** The number of postings read, including those that fail the filters. */
  maxCount: number;
  forEachPosting(term: string, visit: (posting: Posting) => void): void;
};

/** The number of postings that one search may read, whatever the size of the dictionary. */
const POSTING_BUDGETS = { anyInitial: 20_000, oneInitial: 40_000 };

/** Divides `budget` among the index terms, in proportion to what a match of each can earn. */
function allotPostings(terms: QueryTerm[], budget: number): { term: string; count: number }[] {
  const shares = new Map<string, number>();
  for (const { weight, similarities } of terms) {
    for (const [term, similarity] of similarities) {
      shares.set(term, (shares.get(term) ?? 0) + weight * similarity ** 2);
    }
  }
  const totalShare = sum([...shares.values()]);
  return Array.from(shares, ([term, share]) => ({
    term,
    count: Math.ceil((budget * share) / totalShare),
  }));
}

function createPostingFilter(filters: ReverseFilters): (posting: Posting) => boolean {
  const classTrait = filters.class && getClassTraits([filters.class]);
  const initialCode = filters.initial && getInitialCode(filters.initial);
  return (posting) =>
    (!classTrait || (posting.traits & classTrait) !== 0) &&
    (!initialCode || posting.initialCode === initialCode);
}

/** Reads the best postings that pass `filters`, for each index term that matches one of `terms`. */
export async function readPostings(
  database: Database,
  terms: QueryTerm[],
  filters: ReverseFilters,
): Promise<PostingReader> {
  const allotments = allotPostings(
    terms,
    filters.initial ? POSTING_BUDGETS.oneInitial : POSTING_BUDGETS.anyInitial,
  );
  const { rows } = await sql<{ term: string; postings: Buffer }>`
    select term, substring(postings for count * ${sql.lit(POSTING_BYTES)}) as postings
    from json_to_recordset(${JSON.stringify(allotments)}) as allotment (term text, count integer)
    join reverse_terms using (term)
  `.execute(database);
  const passesFilters = createPostingFilter(filters);
  const buffersByTerm = new Map(rows.map(({ term, postings }) => [term, postings]));
  return {
    maxCount: sum(rows.map(({ postings }) => postings.length / POSTING_BYTES)),
    forEachPosting: (term, visit) =>
      forEachPosting(buffersByTerm.get(term) ?? Buffer.alloc(0), (posting) => {
        if (passesFilters(posting)) {
          visit(posting);
        }
      }),
  };
}

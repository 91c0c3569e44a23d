import { sql } from "kysely";

import type { Gender, WordClass } from "../../contract/grammar";
import type { Label } from "../../contract/labels";
import type { Database } from "../database/connection";
import { hideFromPlanner } from "../search/conditions";
import type { Candidate } from "./find-candidates";
import type { ReverseFilters } from "./read-postings";

export type CandidateSense = {
  text: string;
  /** One per token of `text`. */
  terms: string[];
  class: WordClass;
  gender: Gender | null;
  isSlang: boolean;
  labels: Label[];
  weight: number;
  isFigurative: boolean;
  isSuspect: boolean;
};

type WordRow = {
  anchorId: number;
  id: string;
  /** The term under which other definitions mention the word. */
  term: string;
  gloss: string;
  isOffensive: boolean;
  hasHiddenSense: boolean;
  senses: CandidateSense[];
};
export type CandidateWord = Candidate & WordRow;

/**
 * Reads the words of `candidates` with their visible definitions of `filters.class`, and drops those
 * that have none. A candidate that a member's definition anchors has only that definition.
 */
export async function readCandidates(
  database: Database,
  candidates: Candidate[],
  filters: ReverseFilters,
): Promise<CandidateWord[]> {
  const anchorIds = candidates.map(({ anchorId }) => String(anchorId));
  const { rows } = await sql<WordRow>`
    select
      anchor.id::integer as "anchorId", words.id, search_key as term, gloss,
      is_offensive as "isOffensive", "hasHiddenSense", senses
    from definitions as anchor
    join words on words.id = anchor.word_id
    cross join lateral (
      select
        bool_or(status <> 'published' and own.source <> 'member') as "hasHiddenSense",
        json_agg(sense) filter (where is_visible and own.class = coalesce(${filters.class}, own.class)) as senses
      from definitions as own
      join reverse_senses on definition_id = own.id
      cross join lateral (
        select
          own.text, own.class, own.gender, own.is_slang as "isSlang", own.labels,
          terms, weight, is_figurative as "isFigurative", is_suspect as "isSuspect"
      ) as sense
      where own.word_id = words.id and (anchor.source <> 'member' or own.id = anchor.id)
    ) as entry
    where anchor.id = any(${hideFromPlanner(anchorIds)}::bigint[]) and senses is not null
  `.execute(database);
  const rowsByAnchorId = new Map(rows.map((row) => [row.anchorId, row]));
  return candidates.flatMap((candidate) => {
    const row = rowsByAnchorId.get(candidate.anchorId);
    return row ? { ...row, ...candidate } : [];
  });
}

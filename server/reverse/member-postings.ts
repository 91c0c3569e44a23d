import { sql } from "kysely";
import uniq from "lodash/uniq";

import { MAX_REVERSE_RESULTS } from "../../contract/limits";
import type { Database } from "../database/connection";
import { isGroupEpithet } from "../lexicon/relations/prejudice";
import type { Candidate } from "./find-candidates";
import { lemmatizeTokens } from "./lemmatize-tokens";
import type { Description } from "./parse-description";
import type { ReverseFilters } from "./read-postings";
import { listTokens } from "./tokens";

/** A search reads the newest postings of a term until either limit is reached. */
const MAX_POSTINGS_PER_TERM = { scanned: 2000, matched: 200 };
/** A weaker neighbor of a term is not looked up. */
const MIN_SIMILARITY = 0.4;
/** A member's definition has no context to match, so it starts above most imported words. */
const MEMBER_DEFINITION_PRIOR = -3;

function listUnindexedDefinitions(transaction: Database, wordIds: string[]) {
  return transaction
    .selectFrom("definitions")
    .innerJoin("words", "words.id", "word_id")
    .select([
      "definitions.id as definition_id",
      "word_id",
      "text",
      "definitions.is_slang",
      "definitions.class",
      sql<string>`left(normalized, 1)`.as("initial"),
    ])
    .where(sql<boolean>`word_id = any(${wordIds}) and source = 'member' and is_visible`)
    .where(
      sql<boolean>`not exists (select from reverse_senses where definition_id = definitions.id)`,
    )
    .execute();
}

/** Indexes the visible definitions that members wrote for `wordIds`, and removes the others. */
export async function refreshMemberPostings(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  await sql`
    with deleted as (
      delete from reverse_member_postings
      where word_id = any(${wordIds})
        and not exists (select from definitions where id = definition_id and is_visible)
      returning definition_id
    )
    delete from reverse_senses where definition_id in (select definition_id from deleted)
  `.execute(transaction);
  for (const { text, is_slang, ...posting } of await listUnindexedDefinitions(
    transaction,
    wordIds,
  )) {
    const readings = await lemmatizeTokens(transaction, listTokens(text));
    const terms = readings.map(([{ term }]) => term);
    if (terms.length > 0) {
      await transaction
        .insertInto("reverse_senses")
        .values({
          definition_id: posting.definition_id,
          terms,
          weight: 1,
          is_figurative: false,
          is_suspect: is_slang && isGroupEpithet({ text }),
        })
        .execute();
      await transaction
        .insertInto("reverse_member_postings")
        .values(uniq(terms).map((term) => ({ ...posting, term })))
        .execute();
    }
  }
}

/** Finds the members' definitions that share the most terms with `description`. */
export async function findMemberCandidates(
  database: Database,
  { terms }: Description,
  filters: ReverseFilters,
): Promise<Candidate[]> {
  const lookups = terms.flatMap(({ weight, similarities }) =>
    [...similarities]
      .filter(([, similarity]) => similarity >= MIN_SIMILARITY)
      .map(([term, similarity]) => ({ term, weight: weight * similarity })),
  );
  const { rows } = await sql<{ definition_id: string }>`
    select definition_id
    from json_to_recordset(${JSON.stringify(lookups)}) as lookup (term text, weight real)
    cross join lateral (
      select definition_id from (
        select * from reverse_member_postings where term = lookup.term
        order by definition_id desc limit ${sql.lit(MAX_POSTINGS_PER_TERM.scanned)}
      ) as newest
      where class = coalesce(${filters.class}, class) and initial = coalesce(${filters.initial}, initial)
      limit ${sql.lit(MAX_POSTINGS_PER_TERM.matched)}
    ) as postings
    group by definition_id
    order by sum(weight) desc, definition_id limit ${sql.lit(MAX_REVERSE_RESULTS)}
  `.execute(database);
  return rows.map((row) => ({
    anchorId: Number(row.definition_id),
    prior: MEMBER_DEFINITION_PRIOR,
    contextEvidence: [],
  }));
}

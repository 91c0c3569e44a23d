import { sql } from "kysely";

import type { WordSummary } from "../../contract/word-summary";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";

const DRAW_COUNT = 32;

const RANDOM_DRAWS = sql<{ draw_index: number; sequence_number: number }>`(
  select
    draw_index,
    1 + floor(random() * (select max(sequence_number) from words))::integer as sequence_number
  from generate_series(1, ${DRAW_COUNT}::integer) as draw_index
)`.as("draws");

function selectPublishedWords(database: Database) {
  return database.selectFrom("words").select(WORD_SUMMARY_COLUMNS).where("is_published", "=", true);
}

/** Rejection sampling: the first draw that hits an eligible word is uniform among those words. */
function sampleBySequenceNumber(database: Database, excludedId: string) {
  return selectPublishedWords(database)
    .innerJoin(RANDOM_DRAWS, "draws.sequence_number", "words.sequence_number")
    .where("words.id", "<>", excludedId)
    .orderBy("draws.draw_index")
    .limit(1)
    .executeTakeFirst();
}

/** Also uniform, but linear in the word count. Returns `excludedId` only if it is the only word. */
function sampleByFullScan(database: Database, excludedId: string) {
  return selectPublishedWords(database)
    .orderBy((builder) => builder("words.id", "=", excludedId))
    .orderBy(sql`random()`)
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError("service_unavailable"));
}

export async function getRandomWord(database: Database, excludedId = ""): Promise<WordSummary> {
  // All draws miss only when most sequence numbers have no published word.
  return (
    (await sampleBySequenceNumber(database, excludedId)) ?? sampleByFullScan(database, excludedId)
  );
}

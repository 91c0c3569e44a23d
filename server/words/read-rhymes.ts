import { sql } from "kysely";
import type { z } from "zod";

import { MAX_RHYMES } from "../../contract/limits";
import type { RhymeResult, rhymeQuerySchema } from "../../contract/words";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { AMBIGUOUS_VOWEL } from "../portuguese/rhyme";
import { findReadings, type WordReading } from "./find-readings";
import { WORD_SUMMARY_COLUMNS } from "./word-summary";

type RhymeQuery = z.infer<typeof rhymeQuerySchema>;

const MAX_SYLLABLE_COUNT = 20;

function selectRhymes(database: Database, reading: WordReading) {
  return database
    .selectFrom("rhymes")
    .innerJoin("words", "words.id", "rhymes.word_id")
    .where("rhyme_key", "=", reading.rhyme_key)
    .where("word_id", "!=", reading.word_id)
    .where(sql<boolean>`is_listed and is_published`);
}

/** Probes the index once per count, which costs the same for -ar as for a rare ending. */
async function listSyllableCounts(database: Database, reading: WordReading): Promise<number[]> {
  const firstRhyme = selectRhymes(database, reading)
    .select("syllable_count")
    .where(sql<boolean>`syllable_count = series.value`)
    .orderBy("rhymes.frequency", "desc")
    .limit(sql.lit(1));
  const { rows } = await sql<{ syllable_count: number }>`
    select syllable_count from generate_series(1, ${sql.lit(MAX_SYLLABLE_COUNT)}) as series (value)
    cross join lateral ${firstRhyme} as rhyme order by syllable_count
  `.execute(database);
  return rows.map((row) => row.syllable_count);
}

export async function readRhymes(
  { database, preparedDatabase }: ServerContext,
  text: string,
  query: RhymeQuery,
): Promise<RhymeResult> {
  const readings = await findReadings(preparedDatabase, text);
  const reading = readings.find(({ vowel }) => vowel === query.vowel) ?? readings[0];
  if (!reading) {
    return { ending: null, readings: [], syllableCounts: [], words: [] };
  }
  // Not prepared: a generic plan suits a typical ending, and would sort all 7,000 words in -ar.
  const rhymes = selectRhymes(database, reading);
  const filteredRhymes = query.syllableCount
    ? rhymes.where("syllable_count", "=", query.syllableCount)
    : rhymes;
  const [syllableCounts, words] = await Promise.all([
    listSyllableCounts(preparedDatabase, reading),
    filteredRhymes
      .select([...WORD_SUMMARY_COLUMNS, "ending", "syllable_count as syllableCount"])
      .orderBy("rhymes.frequency", "desc")
      .orderBy("word_id")
      .limit(MAX_RHYMES)
      .execute(),
  ]);
  return {
    ending: reading.ending,
    readings: AMBIGUOUS_VOWEL.test(reading.ending)
      ? readings.map(({ vowel, gloss }) => ({ vowel, gloss }))
      : [],
    syllableCounts,
    words,
  };
}

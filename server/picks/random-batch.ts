import { sql, type SqlBool } from "kysely";

import { PICK_SCHEDULE_DAYS, RANDOM_WIDGET_INTERVAL_HOURS } from "../../contract/limits";
import type { WordSummary } from "../../contract/word-summary";
import type { Database } from "../database/connection";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";
import { selectFeaturableWords } from "./featurable-words";

const WORDS_PER_DAY = 24 / RANDOM_WIDGET_INTERVAL_HOURS;
const BATCH_SIZE = (1 + PICK_SCHEDULE_DAYS) * WORDS_PER_DAY;

// Per million words. Above it, a word is too common to be a discovery.
const MAX_FREQUENCY = 15;
// A longer lemma leaves no room for its gloss in a small widget.
const MAX_LEMMA_LENGTH = 20;
// Chat abbreviations such as "blz" have the class of the full word, but no vowel.
const VOWEL_PATTERN = "[aeiou]";

/**
 * Returns distinct words for the random widget, from our slang and discoveries with our own gloss.
 * Imported entries are left out: many are names, affixes or pointers, or have an obscure gloss.
 */
export function getRandomBatch(database: Database): Promise<WordSummary[]> {
  // Sorting in a subquery lets PostgreSQL stop checking words once the batch is full.
  const shuffledWords = database
    .selectFrom("words")
    .select(["id", sql`random()`.as("random_key")])
    .where("collection", "in", ["slang", "discovery"])
    .orderBy("random_key");
  return selectFeaturableWords(database)
    .innerJoin(shuffledWords.as("shuffled_words"), "shuffled_words.id", "words.id")
    .select(WORD_SUMMARY_COLUMNS)
    .where("words.frequency", "<=", MAX_FREQUENCY)
    .where(sql`length(words.id)`, "<=", MAX_LEMMA_LENGTH)
    .where("words.normalized", "~", VOWEL_PATTERN)
    .where("best_definition.source", "=", "verbete")
    .where(sql<SqlBool>`not best_definition.labels && '{pejorative}'`)
    .orderBy("random_key")
    .limit(BATCH_SIZE)
    .execute();
}

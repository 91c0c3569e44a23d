import { randomUUID } from "node:crypto";

import shuffle from "lodash/shuffle";

import type { WordClass } from "../../contract/grammar";
import { PICK_SCHEDULE_DAYS, RANDOM_WIDGET_INTERVAL_HOURS } from "../../contract/limits";
import type { WordSummary } from "../../contract/word-summary";
import type { Database } from "../database/connection";
import { WORD_SUMMARY_COLUMNS } from "../words/word-summary";
import { selectFeaturableWords } from "./featurable-words";

const HOURS_PER_DAY = 24;
const BATCH_SIZE = (1 + PICK_SCHEDULE_DAYS) * (HOURS_PER_DAY / RANDOM_WIDGET_INTERVAL_HOURS);

const CONTENT_CLASSES: WordClass[] = ["substantivo", "adjetivo", "verbo"];

function selectWidgetWords(database: Database) {
  return selectFeaturableWords(database)
    .select(WORD_SUMMARY_COLUMNS)
    .where("words.class", "in", CONTENT_CLASSES)
    .where("best_definition.reference_word_id", "is", null)
    .orderBy("words.shuffle_key");
}

/** Returns distinct words for the random widget: a range of the shuffled order, at a random key. */
export async function getRandomBatch(database: Database): Promise<WordSummary[]> {
  const startKey = randomUUID();
  const words = await selectWidgetWords(database)
    .where("words.shuffle_key", ">=", startKey)
    .limit(BATCH_SIZE)
    .execute();
  if (words.length < BATCH_SIZE) {
    const wrappedWords = await selectWidgetWords(database)
      .where("words.shuffle_key", "<", startKey)
      .limit(BATCH_SIZE - words.length)
      .execute();
    words.push(...wrappedWords);
  }
  return shuffle(words);
}

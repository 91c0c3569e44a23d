import { sql, type SqlBool } from "kysely";

import type { Database } from "../database/connection";
import { DEFINITION_ORDER } from "../words/refresh-words";

// Wikcionário labels many slurs only as pejorative; our own entries label them as offensive.
const HAS_OFFENSIVE_LABEL = sql<SqlBool>`(
  best_definition.labels && '{vulgar,offensive}'
  or (best_definition.labels && '{pejorative}' and best_definition.source <> 'verbete')
)`;

// Members' definitions have no labels, so the text is checked too.
const CONTAINS_OFFENSIVE_WORD = sql<SqlBool>`exists (
  select
  from unnest(regexp_split_to_array(lower(words.id || ' ' || words.gloss), '[^a-zà-ü]+')) as token
  join words as offensive_words on offensive_words.id = token and offensive_words.is_offensive
)`;

/**
 * Selects the words that may appear on Home, in a widget or in a notification. `best_definition`
 * is the source of the gloss, so a word is excluded while votes put an offensive sense first.
 */
export function selectFeaturableWords(database: Database) {
  return database
    .selectFrom("words")
    .crossJoinLateral((builder) =>
      builder
        .selectFrom("definitions")
        .select(["source", "labels", "reference_word_id"])
        .whereRef("definitions.word_id", "=", "words.id")
        .where("definitions.is_visible", "=", true)
        .orderBy(DEFINITION_ORDER)
        .limit(1)
        .as("best_definition"),
    )
    .where("words.is_published", "=", true)
    .where("words.is_offensive", "=", false)
    .where((builder) => builder.not(builder.or([HAS_OFFENSIVE_LABEL, CONTAINS_OFFENSIVE_WORD])));
}

import { sql, type SqlBool } from "kysely";

import type { Database } from "../database/connection";
import { EXPLICIT_TERM } from "../portuguese/obscenities";
import { DEFINITION_ORDER } from "../words/definition-order";

const ACCENTED_LETTERS = "áàâãéêíóôõúç";

// In the "C" collation, lower() converts only ASCII letters.
const LOWERCASE_TEXT = sql`translate(
  lower(words.id || ' ' || words.gloss), ${ACCENTED_LETTERS.toUpperCase()}, ${ACCENTED_LETTERS}
)`;

const CONTAINS_EXPLICIT_STEM = sql`${LOWERCASE_TEXT} ~ ${EXPLICIT_TERM.source}`;

// Trimming the final 's' matches regular plurals.
const CONTAINS_OFFENSIVE_WORD = sql`exists (
  select from unnest(regexp_split_to_array(${LOWERCASE_TEXT}, '[^a-zà-ü]+')) as token
  join words as offensive_words
    on offensive_words.id in (token, rtrim(token, 's')) and offensive_words.is_offensive
)`;

// Many imported obscenities list a harmless sense first, and many slurs are only labelled
// pejorative. The referenced word counts because the gloss of a pointer quotes it.
const HAS_OFFENSIVE_SENSE = sql`exists (
  select from definitions
  where word_id in (words.id, best_definition.reference_word_id)
    and is_visible and labels && '{vulgar,offensive,pejorative}'
)`;

// Labels suffice only for our own definitions: members set none, and Wikcionário omits many.
const HAS_CLEAN_GLOSS = sql<SqlBool>`(
  not best_definition.labels && '{vulgar,offensive}'
  and (
    best_definition.source = 'verbete'
    or not (${CONTAINS_EXPLICIT_STEM} or ${CONTAINS_OFFENSIVE_WORD} or ${HAS_OFFENSIVE_SENSE})
  )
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
    .where(HAS_CLEAN_GLOSS);
}

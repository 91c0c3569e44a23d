import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { WordClass } from "../../contract/grammar";
import type { Database } from "../database/connection";
import { ApiError } from "../http/api-error";
import type { VowelQuality } from "../portuguese/rhyme";
import { isSpellingVariant } from "../portuguese/spelling-variants";
import { splitSyllables } from "../portuguese/syllables";
import { resolveWord, selectPublishedWord } from "./resolve-word";
import { guessRhymeRow } from "./rhyme-rows";

export type WordReading = {
  word_id: string;
  vowel: VowelQuality;
  rhyme_key: string;
  ending: string;
  gloss: string | null;
};

function readWordReadings(database: Database, wordId: string) {
  const readings = database
    .selectFrom("rhymes")
    .leftJoin("definitions", (join) =>
      join.onRef("definitions.id", "=", "definition_id").on("is_visible", "=", true),
    )
    .select(["rhymes.word_id", "vowel", "rhyme_key", "ending", "definitions.text as gloss"])
    .where("rhymes.word_id", "=", wordId)
    .orderBy("reading_index");
  return selectPublishedWord(database, wordId)
    .select(["id", jsonArrayFrom(readings).as("readings")])
    .executeTakeFirst();
}

function guessReadings(word: string, mainClass: WordClass): WordReading[] {
  const row = guessRhymeRow({
    lemma: word,
    syllables: splitSyllables(word),
    mainClass,
    isExcluded: true,
  });
  return row ? [{ ...row, gloss: null }] : [];
}

/** Lists the pronunciations of `text`. A form has its own (bela, not belo); an expression its last word's. */
export async function findReadings(database: Database, text: string): Promise<WordReading[]> {
  const resolution = await resolveWord(database, text, (wordId) =>
    readWordReadings(database, wordId),
  );
  if (!resolution) {
    throw new ApiError("word_not_found");
  }
  const {
    word,
    matches: [match],
  } = resolution;
  if (match?.formNote?.analyses.some((analysis) => !isSpellingVariant(analysis))) {
    return guessReadings(match.formNote.form, match.class);
  }
  if (!word.id.includes(" ")) {
    return word.readings;
  }
  const lastWord = word.id.slice(word.id.lastIndexOf(" ") + 1).toLowerCase();
  return (
    (await readWordReadings(database, lastWord))?.readings ?? guessReadings(lastWord, "substantivo")
  );
}

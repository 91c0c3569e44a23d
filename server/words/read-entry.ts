import { sql } from "kysely";
import { jsonArrayFrom, jsonBuildObject } from "kysely/helpers/postgres";

import type { Suggestion } from "../../contract/search";
import { getSearchKey } from "../../contract/text";
import type { WordEntry } from "../../contract/words";
import type { Database } from "../database/connection";
import { listWordDefinitions } from "../definitions/select-definitions";
import { readRelations } from "../relations/read-relations";
import { buildRuleGrammar } from "./class-grammar";
import { listExampleForms } from "./example-forms";
import { resolveWord, selectPublishedWord } from "./resolve-word";
import { WORD_SUMMARY_COLUMNS } from "./word-summary";

const MAX_OTHER_LEMMAS = 3;

/** Selects the words of which the headword `wordId` is a form: casar for casa. */
function selectOtherLemmas(database: Database, wordId: string) {
  return database
    .selectFrom("forms")
    .innerJoin("words", "words.id", "forms.word_id")
    .select(WORD_SUMMARY_COLUMNS)
    .select((builder) =>
      jsonBuildObject({ form: builder.ref("form"), analyses: builder.ref("analyses") }).as(
        "formNote",
      ),
    )
    .where("forms.search_key", "=", getSearchKey(wordId))
    .where("form", "=", wordId)
    .where("is_published", "=", true)
    .orderBy("forms.frequency", "desc")
    .orderBy("words.frequency", "desc")
    .limit(MAX_OTHER_LEMMAS);
}

function readWordRow(database: Database, wordId: string) {
  return selectPublishedWord(database, wordId)
    .leftJoin("word_details", "word_details.word_id", "words.id")
    .select([
      ...WORD_SUMMARY_COLUMNS,
      "classes",
      "syllables",
      "grammar",
      "etymology",
      "sentences",
      sql<string[]>`array(select form from forms where word_id = ${wordId})`.as("forms"),
      jsonArrayFrom(selectOtherLemmas(database, wordId)).as("formOf"),
    ])
    .executeTakeFirst();
}

async function readEntryById(
  database: Database,
  wordId: string,
  viewerId: string | null,
): Promise<WordEntry | undefined> {
  const [row, definitions, relations] = await Promise.all([
    readWordRow(database, wordId),
    listWordDefinitions(database, wordId, viewerId),
    readRelations(database, wordId),
  ]);
  if (!row) {
    return undefined;
  }
  const { forms, ...word } = row;
  const sentences = word.sentences ?? [];
  // The import stores no grammar for a class that only members' definitions have.
  const grammar = word.classes.map(
    (wordClass) =>
      word.grammar?.find((item) => item.class === wordClass) ?? buildRuleGrammar(wordId, wordClass),
  );
  const examples = [
    ...definitions.flatMap(({ example }) => example ?? []),
    ...sentences.map(({ text }) => text),
  ];
  return {
    ...word,
    ...relations,
    isVerb: grammar.some(({ verbType }) => verbType !== null),
    grammar,
    requestedForm: null,
    definitions,
    sentences,
    exampleForms: listExampleForms(wordId, forms, examples),
  };
}

/** Tells whether the verb form that `match` found is also an external word, as the noun encarte is. */
async function hasExternalHomograph(
  database: Database,
  { formNote }: Suggestion,
): Promise<boolean> {
  if (formNote?.analyses[0]?.reason !== "conjugation") {
    return false;
  }
  const externalWord = await database
    .selectFrom("external_words")
    .select("id")
    .where("id", "=", formNote.form)
    .executeTakeFirst();
  return externalWord !== undefined;
}

/** Reads the entry that `text` leads to, as `viewerId` sees it; null is a signed-out reader. */
export async function readEntry(
  database: Database,
  text: string,
  viewerId: string | null,
): Promise<WordEntry | undefined> {
  const resolution = await resolveWord(database, text, (wordId) =>
    readEntryById(database, wordId, viewerId),
  );
  const [bestMatch, ...otherMatches] = resolution?.matches ?? [];
  if (!resolution || !bestMatch) {
    return resolution?.word;
  }
  if (await hasExternalHomograph(database, bestMatch)) {
    return undefined;
  }
  const formOf = otherMatches.flatMap(({ formNote, ...word }) =>
    formNote ? [{ ...word, formNote }] : [],
  );
  return {
    ...resolution.word,
    requestedForm: bestMatch.formNote,
    formOf: formOf.slice(0, MAX_OTHER_LEMMAS),
  };
}

import { sql } from "kysely";

import { getSearchKey, normalizeText } from "../../../contract/text";
import { getPhoneticKey } from "../../portuguese/phonetics";
import type { Lexicon } from "../model/lexicon";
import type { ImportConnection } from "../storage/import-connection";
import { type StagedTable, stageTable } from "../storage/stage-table";
import { roundFrequency } from "./round-frequency";

export type StagedEntries = { words: StagedTable; definitions: StagedTable };

function* listWordRows({ headwords }: Lexicon) {
  for (const [lemma, headword] of headwords) {
    yield {
      id: lemma,
      normalized: normalizeText(lemma),
      search_key: getSearchKey(lemma),
      phonetic_key: getPhoneticKey(lemma),
      syllables: headword.syllables,
      frequency: roundFrequency(headword.frequency),
      collection: headword.ownEntry?.collection ?? null,
      is_offensive: headword.isOffensive,
      is_low_priority: headword.isLowPriority,
    };
  }
}

function* listDefinitionRows({ headwords }: Lexicon) {
  for (const [lemma, { senses }] of headwords) {
    yield* senses.map((sense, position) => ({
      id: sense.definitionId,
      word_id: lemma,
      source: sense.source,
      sense_key: sense.key,
      text: sense.text,
      example: sense.example,
      example_credit: sense.exampleCredit,
      class: sense.class,
      gender: sense.gender,
      is_slang: sense.labels.includes("slang"),
      labels: sense.labels,
      reference_word_id: sense.reference,
      position,
      is_retired: false,
    }));
  }
}

/** Stages the columns that come from the sources. Scores, flags and statuses are not among them. */
export async function stageEntries(
  lexicon: Lexicon,
  connection: ImportConnection,
): Promise<StagedEntries> {
  return {
    words: await stageTable(connection, {
      table: "words",
      keyColumns: ["id"],
      valueColumns: [
        "normalized",
        "search_key",
        "phonetic_key",
        "syllables",
        "frequency",
        "collection",
        "is_offensive",
        "is_low_priority",
      ],
      rows: listWordRows(lexicon),
      // A word is never deleted, because favourites and retired definitions refer to it.
      scope: sql`false`,
    }),
    definitions: await stageTable(connection, {
      table: "definitions",
      keyColumns: ["id", "word_id"],
      valueColumns: [
        "source",
        "sense_key",
        "text",
        "example",
        "example_credit",
        "class",
        "gender",
        "is_slang",
        "labels",
        "reference_word_id",
        "position",
        "is_retired",
      ],
      rows: listDefinitionRows(lexicon),
      scope: sql`source <> 'member' and not is_retired`,
    }),
  };
}

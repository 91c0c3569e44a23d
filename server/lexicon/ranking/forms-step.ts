import { sql } from "kysely";

import { getSearchKey } from "../../../contract/text";
import type { Lexicon } from "../model/lexicon";
import { stageTable } from "../storage/stage-table";
import type { RankingStep } from "./ranking-step";
import { roundFrequency } from "./round-frequency";

function* listFormRows({ headwords }: Lexicon) {
  for (const { forms } of headwords.values()) {
    for (const { form, lemma, analyses, frequency } of forms) {
      yield {
        word_id: lemma,
        form,
        search_key: getSearchKey(form),
        analyses,
        frequency: roundFrequency(frequency),
        is_from_member: false,
      };
    }
  }
}

export const formsStep: RankingStep = {
  name: "forms",
  version: 1,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "forms",
      keyColumns: ["word_id", "form"],
      valueColumns: ["search_key", "analyses", "frequency", "is_from_member"],
      rows: listFormRows(lexicon),
      scope: sql`not is_from_member`,
    }),
  ],
};

import { sql } from "kysely";

import { listTermRows } from "../../search/expression-terms";
import type { Lexicon } from "../model/lexicon";
import { stageTable } from "../storage/stage-table";
import type { RankingStep } from "./ranking-step";

/** Keeps casar from the terms of "casa de praia", and keeps both ir and ser for "foi". */
const MIN_LEMMA_SHARE = 0.2;

function listImportedRows({ headwords, lemmatize }: Lexicon) {
  const listLemmas = (word: string) =>
    lemmatize(word)
      .filter(({ share }) => share >= MIN_LEMMA_SHARE)
      .map(({ lemma }) => lemma);
  return [...headwords.keys()]
    .flatMap((wordId) => listTermRows(wordId, listLemmas))
    .map((row) => ({ ...row, is_from_member: false }));
}

export const expressionTermsStep: RankingStep = {
  name: "expression terms",
  version: 1,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "expression_terms",
      keyColumns: ["term", "word_id"],
      valueColumns: ["is_from_member"],
      rows: listImportedRows(lexicon),
      scope: sql`not is_from_member`,
    }),
  ],
};

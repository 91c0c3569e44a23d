import { sql } from "kysely";
import uniq from "lodash/uniq";

import { getSearchKey } from "../../contract/text";
import type { Database } from "../database/connection";
import type { Lexicon } from "../lexicon/model/lexicon";
import type { RankingStep } from "../lexicon/ranking/ranking-step";
import { stageTable } from "../lexicon/storage/stage-table";
import { listMainWords } from "./main-words";

const INNER_SEPARATOR = /.[ -]./;
/** Keeps casar from the terms of "casa de praia", and keeps both ir and ser for "foi". */
const MIN_LEMMA_SHARE = 0.2;

function listTermRows(wordId: string, listLemmas: (word: string) => string[]) {
  const mainWords = INNER_SEPARATOR.test(wordId) ? listMainWords(wordId) : [];
  const terms = [...mainWords, ...mainWords.flatMap(listLemmas)].map(getSearchKey);
  return uniq(terms).map((term) => ({ term, word_id: wordId }));
}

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

/** Indexes those of `wordIds` that are expressions which members added. */
export async function insertMemberExpressionTerms(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  const expressionIds = wordIds.filter((wordId) => INNER_SEPARATOR.test(wordId));
  for (const wordId of expressionIds) {
    const forms = await transaction
      .selectFrom("forms")
      .select(["form", "word_id"])
      .where(sql<boolean>`search_key = any(${listMainWords(wordId).map(getSearchKey)})`)
      .execute();
    const rows = listTermRows(wordId, (word) =>
      forms.filter(({ form }) => form === word).map((row) => row.word_id),
    );
    await sql`
      insert into expression_terms (term, word_id, is_from_member)
      select unnest(${rows.map(({ term }) => term)}::text[]), id, true
      from words where id = ${wordId} and is_member_word and is_published
      on conflict do nothing
    `.execute(transaction);
  }
}

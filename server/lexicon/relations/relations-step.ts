import { sql } from "kysely";

import type { Lexicon } from "../model/lexicon";
import type { RankingStep } from "../ranking/ranking-step";
import { stageTable } from "../storage/stage-table";
import { buildWordGraph } from "./build-graph";
import { listCandidates } from "./list-candidates";
import { Neighborhoods } from "./neighborhoods";
import { rankRelations } from "./rank-relations";

function* listRelationRows(lexicon: Lexicon) {
  const { words } = buildWordGraph(lexicon);
  const neighborhoods = new Neighborhoods(words);
  for (const word of words) {
    const relations = rankRelations(word, listCandidates(word, neighborhoods));
    if (relations.length > 0) {
      yield { word_id: word.lemma, relations, is_from_member: false };
    }
  }
}

export const relationsStep: RankingStep = {
  name: "relations",
  version: 9,
  stageTables: async (lexicon, connection) => [
    await stageTable(connection, {
      table: "word_relations",
      keyColumns: ["word_id"],
      valueColumns: ["relations", "is_from_member"],
      rows: listRelationRows(lexicon),
      scope: sql`not is_from_member`,
    }),
  ],
};

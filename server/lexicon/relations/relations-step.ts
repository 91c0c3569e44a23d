import { sql } from "kysely";
import uniqBy from "lodash/uniqBy";

import { RELATED_KINDS } from "../../../contract/words";
import type { Relation } from "../../database/tables/relations";
import type { Headword, Lexicon } from "../model/lexicon";
import type { RankingStep } from "../ranking/ranking-step";
import { stageTable } from "../storage/stage-table";

function listOwnRelations({ senses, ownEntry }: Headword): Relation[] {
  const thesaurus = senses
    .filter((sense) => sense.source === "verbete")
    .flatMap(({ synonyms, antonyms, definitionId, class: wordClass }) => {
      const fields = { class: wordClass, definitionId, labels: [] };
      return [
        ...synonyms.map((id): Relation => ({ id, kind: "synonym", ...fields })),
        ...antonyms.map((id): Relation => ({ id, kind: "antonym", ...fields })),
      ];
    });
  const related = RELATED_KINDS.flatMap(
    (kind) => ownEntry?.[kind].map((id) => ({ id, kind })) ?? [],
  );
  return uniqBy([...thesaurus, ...related], "id");
}

function* listRelationRows({ headwords }: Lexicon) {
  for (const headword of headwords.values()) {
    const relations = listOwnRelations(headword).filter(({ id }) => headwords.has(id));
    if (relations.length > 0) {
      yield { word_id: headword.lemma, relations, is_from_member: false };
    }
  }
}

export const relationsStep: RankingStep = {
  name: "relations",
  version: 1,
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

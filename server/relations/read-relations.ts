import { sql } from "kysely";

import type { ThesaurusWord, WordEntry } from "../../contract/words";
import type { Database } from "../database/connection";
import type { Relation } from "../database/tables/relations";

export type WordRelations = Pick<WordEntry, "synonyms" | "antonyms" | "related">;

/** Reads the relations of `wordId`, best first, except unpublished words and those of hidden senses. */
export async function readRelations(database: Database, wordId: string): Promise<WordRelations> {
  const { rows } = await sql<ThesaurusWord & Pick<Relation, "kind">>`
    select
      words.id, words.id as lemma, words.gloss, words.is_slang as "isSlang",
      coalesce(relation.class, words.class) as class,
      case when coalesce(relation.class, words.class) = words.class then words.gender end as gender,
      relation.kind, relation."definitionId", relation.labels
    from word_relations
    cross join rows from (
      jsonb_to_recordset(relations)
        as (id text, kind text, class text, "definitionId" bigint, labels jsonb)
    ) with ordinality as relation
    join words on words.id = relation.id and words.is_published
    where word_relations.word_id = ${wordId}
      and (relation."definitionId" is null or relation."definitionId" in (
        select id from definitions where word_id = ${wordId} and is_visible
      ))
    order by relation.ordinality
  `.execute(database);

  const relations: WordRelations = { synonyms: [], antonyms: [], related: [] };
  for (const { kind, definitionId, labels, ...word } of rows) {
    if (kind === "synonym") {
      relations.synonyms.push({ ...word, definitionId, labels });
    } else if (kind === "antonym") {
      relations.antonyms.push({ ...word, definitionId, labels });
    } else {
      relations.related.push({ ...word, kind });
    }
  }
  return relations;
}

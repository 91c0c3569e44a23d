import { sql } from "kysely";

import type { ThesaurusWord, WordEntry } from "../../contract/words";
import type { Database } from "../database/connection";
import type { Relation } from "../database/tables/relations";
import { truncateGloss } from "../words/gloss";

type WordRelations = Pick<WordEntry, "synonyms" | "antonyms" | "related">;

/**
 * Reads the relations of `wordId`, best first, except unpublished words and links that rest on a
 * hidden sense of either word.
 */
export async function readRelations(database: Database, wordId: string): Promise<WordRelations> {
  const { rows } = await sql<ThesaurusWord & Pick<Relation, "kind">>`
    select
      words.id, words.id as lemma,
      coalesce(target_sense.text, words.gloss) as gloss,
      coalesce(target_sense.is_slang, words.is_slang) as "isSlang",
      coalesce(target_sense.class, relation.class, words.class) as class,
      case
        when target_sense.id is not null then target_sense.gender
        when coalesce(relation.class, words.class) = words.class then words.gender
      end as gender,
      relation.kind, relation."definitionId", relation.labels
    from word_relations
    cross join rows from (
      jsonb_to_recordset(relations)
        as (id text, kind text, class text, "definitionId" bigint, "targetDefinitionId" bigint, labels jsonb)
    ) with ordinality as relation
    join words on words.id = relation.id and words.is_published
    left join definitions as target_sense on target_sense.id = relation."targetDefinitionId"
    where word_relations.word_id = ${wordId}
      and (relation."targetDefinitionId" is null or target_sense.is_visible)
      and (relation."definitionId" is null or relation."definitionId" in (
        select id from definitions where word_id = ${wordId} and is_visible
      ))
    order by relation.ordinality
  `.execute(database);

  const relations: WordRelations = { synonyms: [], antonyms: [], related: [] };
  for (const { kind, definitionId, labels, ...word } of rows) {
    if (kind === "synonym" || kind === "antonym") {
      const list = kind === "synonym" ? relations.synonyms : relations.antonyms;
      list.push({ ...word, gloss: truncateGloss(word.gloss), definitionId, labels });
    } else {
      relations.related.push({ ...word, kind });
    }
  }
  return relations;
}

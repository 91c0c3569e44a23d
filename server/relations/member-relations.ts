import { sql } from "kysely";
import uniqBy from "lodash/uniqBy";

import type { WordClass } from "../../contract/grammar";
import type { RelatedKind } from "../../contract/words";
import type { Database } from "../database/connection";
import type { Relation } from "../database/tables/relations";
import { groupToMap } from "../group-to-map";
import {
  listComponents,
  type ParsedDefinition,
  parseDefinition,
} from "../lexicon/relations/parse-definition";
import { isGroupEpithet, namesGroup } from "../lexicon/relations/prejudice";
import { removeTopicLabels } from "../lexicon/relations/thesaurus-senses";
import type { WordFinder } from "../lexicon/relations/word-finder";
import { listStems, sharesStem } from "../lexicon/relations/word-stems";
import { DEFINITION_ORDER } from "../words/definition-order";
import { isNeutral, loadWordFinder, type Reading } from "./load-word-finder";

const MAX_RELATIONS = 30;

type MemberDefinition = { id: string; wordId: string; text: string; class: WordClass };

/** Lists the visible definitions of those of `wordIds` that only members define. */
async function listMemberDefinitions(
  transaction: Database,
  wordIds: string[],
): Promise<MemberDefinition[]> {
  const { rows } = await sql<MemberDefinition>`
    select id, word_id as "wordId", text, class from definitions
    where word_id = any(${wordIds}) and is_visible and not exists (
      select from definitions as other
      where other.word_id = definitions.word_id and other.source <> 'member' and not other.is_retired
    )
    order by ${DEFINITION_ORDER}
  `.execute(transaction);
  return rows;
}

function stemLemma(lemma: string) {
  return { lemma, stems: listStems(lemma) };
}

function classifyTerm(
  lemma: string,
  term: Reading,
  { genus, whole }: ParsedDefinition<Reading>,
): RelatedKind {
  if (sharesStem(stemLemma(lemma), stemLemma(term.lemma))) {
    return "family";
  }
  if (term === genus) {
    return "broader";
  }
  return term === whole ? "whole" : "associated";
}

function deriveRelations(definition: MemberDefinition, finder: WordFinder<Reading>): Relation[] {
  const { id: definitionId, wordId } = definition;
  if (namesGroup(wordId, definition) || isGroupEpithet(definition)) {
    return [];
  }
  const parsed = parseDefinition(definition, finder);
  return [...parsed.equivalents, ...parsed.terms, ...listComponents(wordId, finder)]
    .filter((target) => target.lemma !== wordId && isNeutral(target))
    .map((target) => {
      const id = target.lemma;
      if (target === parsed.opposite || parsed.equivalents.includes(target)) {
        const kind = target === parsed.opposite ? "antonym" : "synonym";
        return {
          id,
          kind,
          class: definition.class,
          definitionId,
          labels: removeTopicLabels(target.labels),
        };
      }
      return { id, kind: classifyTerm(wordId, target, parsed) };
    });
}

/** Derives relations from the definitions of those of `wordIds` that only members define. */
export async function refreshMemberRelations(
  transaction: Database,
  wordIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom("word_relations")
    .where(sql<boolean>`word_id = any(${wordIds}) and is_from_member`)
    .execute();
  const allDefinitions = await listMemberDefinitions(transaction, wordIds);
  for (const [wordId, definitions] of groupToMap(
    allDefinitions,
    (definition) => definition.wordId,
  )) {
    const finder = await loadWordFinder(transaction, [
      wordId.replaceAll("-", " "),
      ...definitions.map(({ text }) => text),
    ]);
    const relations = uniqBy(
      definitions.flatMap((definition) => deriveRelations(definition, finder)),
      "id",
    ).slice(0, MAX_RELATIONS);
    await transaction
      .insertInto("word_relations")
      .values({ word_id: wordId, relations: JSON.stringify(relations), is_from_member: true })
      .execute();
  }
}

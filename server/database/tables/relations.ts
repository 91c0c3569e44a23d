import type { Generated, JSONColumnType } from "kysely";

import type { WordClass } from "../../../contract/grammar";
import type { Label } from "../../../contract/labels";
import type { RelatedKind } from "../../../contract/words";

export type ThesaurusKind = "synonym" | "antonym";

export type ThesaurusRelation = {
  id: string;
  kind: ThesaurusKind;
  /** The class in which the relation holds. */
  class: WordClass;
  /** The sense of the headword that the relation belongs to, if known. */
  definitionId: string | null;
  /** The sense of the target that the relation rests on, if known. */
  targetDefinitionId?: string;
  labels: Label[];
};

export type RelatedRelation = { id: string; kind: RelatedKind };

/** `id` is the target word. */
export type Relation = ThesaurusRelation | RelatedRelation;

export type RelationTables = {
  word_relations: {
    word_id: string;
    relations: JSONColumnType<Relation[]>;
    is_from_member: Generated<boolean>;
  };
};

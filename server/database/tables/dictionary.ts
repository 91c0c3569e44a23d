import type { Generated } from "kysely";

import type { DefinitionSource, DefinitionStatus } from "../../../contract/definitions";
import type { Gender, WordClass } from "../../../contract/grammar";
import type { Label } from "../../../contract/labels";
import type { Collection } from "../../lexicon/own-entries/entry-schema";

export type DictionaryTables = {
  words: {
    id: string;
    sequence_number: Generated<number>;
    normalized: string;
    search_key: string;
    frequency: Generated<number>;
    collection: Collection | null;
    is_member_word: Generated<boolean>;
    is_offensive: Generated<boolean>;
    is_published: Generated<boolean>;
    gloss: Generated<string>;
    class: WordClass;
    gender: Gender | null;
    is_slang: Generated<boolean>;
    classes: Generated<WordClass[]>;
    created_at: Date | null;
  };
  definitions: {
    id: Generated<string>;
    word_id: string;
    source: DefinitionSource;
    sense_key: string | null;
    author_id: string | null;
    text: string;
    example: string | null;
    example_credit: string | null;
    class: WordClass;
    gender: Gender | null;
    is_slang: boolean;
    labels: Generated<Label[]>;
    reference_word_id: string | null;
    position: Generated<number>;
    status: DefinitionStatus;
    is_retired: Generated<boolean>;
    is_visible: Generated<boolean>;
    score: Generated<number>;
    flag_count: Generated<number>;
    revision: Generated<number>;
    created_at: Date;
    updated_at: Date;
  };
};

import type { ColumnType, Generated, JSONColumnType } from "kysely";

import type { DefinitionSource, DefinitionStatus } from "../../../contract/definitions";
import type {
  ClassGrammar,
  FormAnalysis,
  Gender,
  Syllable,
  WordClass,
} from "../../../contract/grammar";
import type { Label } from "../../../contract/labels";
import type { ExternalDefinition, Sentence } from "../../../contract/words";
import type { Collection } from "../../lexicon/own-entries/entry-schema";
import type { VowelQuality } from "../../portuguese/rhyme";

export type DictionaryTables = {
  words: {
    id: string;
    sequence_number: Generated<number>;
    normalized: string;
    search_key: string;
    phonetic_key: Generated<string>;
    syllables: ColumnType<Syllable[], string | undefined, string>;
    frequency: Generated<number>;
    collection: Collection | null;
    is_member_word: Generated<boolean>;
    is_offensive: Generated<boolean>;
    is_low_priority: Generated<boolean>;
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
  word_details: {
    word_id: string;
    grammar: JSONColumnType<ClassGrammar[]>;
    etymology: string | null;
    sentences: JSONColumnType<Sentence[]>;
  };
  forms: {
    word_id: string;
    form: string;
    search_key: string;
    analyses: JSONColumnType<FormAnalysis[]>;
    frequency: Generated<number>;
    is_from_member: Generated<boolean>;
  };
  rhymes: {
    word_id: string;
    reading_index: number;
    vowel: VowelQuality;
    definition_id: string | null;
    rhyme_key: string;
    ending: string;
    syllable_count: number;
    frequency: Generated<number>;
    is_listed: boolean;
    is_from_member: Generated<boolean>;
  };
  external_words: {
    id: string;
    search_key: string;
    frequency: number;
    gloss: string;
    class: WordClass;
    gender: Gender | null;
    definitions: JSONColumnType<Omit<ExternalDefinition, "lemma">[]>;
  };
  source_batches: { source: string; batch_index: number; rows: string };
  import_versions: { name: string; fingerprint: string; row_count: number };
};

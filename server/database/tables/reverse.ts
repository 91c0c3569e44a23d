import type { JSONColumnType } from "kysely";

import type { WordClass } from "../../../contract/grammar";

export type Similarity = [term: string, similarity: number];

export type ReverseTables = {
  reverse_terms: {
    term: string;
    weight: number;
    neighbors: JSONColumnType<Similarity[]>;
    /** The import writes it as text, in the hex format of bytea. */
    postings: Buffer | string;
  };
  reverse_senses: {
    definition_id: string;
    terms: string[];
    weight: number;
    is_figurative: boolean;
    is_suspect: boolean;
  };
  reverse_member_postings: {
    term: string;
    definition_id: string;
    word_id: string;
    initial: string;
    class: WordClass;
  };
};

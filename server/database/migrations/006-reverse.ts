import { sql } from "kysely";

// A term is the search key of a lemma, or of a token that no lemma has as a form.
export const reverseMigration = sql`
  create table reverse_terms (
    term text collate "C" primary key,
    -- Higher for a term that fewer words' definitions use.
    weight real not null,
    -- A JSON array of similar terms, each with a similarity between 0 and 1.
    neighbors jsonb not null,
    -- Fixed-size records of the words that the term suggests, best first.
    postings bytea not null
  );
  -- Uncompressed, so that reading the first records of a long list reads only their pages.
  alter table reverse_terms alter postings set storage external;

  create table reverse_senses (
    definition_id bigint primary key,
    -- One term per token of the definition, stopwords excluded.
    terms text[] not null,
    -- 1 for the main sense of a word, and less for a later, dated or foreign one.
    weight real not null,
    is_figurative boolean not null,
    -- True if the sense may disparage a group of people.
    is_suspect boolean not null
  );

  -- The postings of members' definitions, which change between imports.
  create table reverse_member_postings (
    term text collate "C" not null,
    definition_id bigint not null,
    word_id text collate "C" not null,
    initial text not null,
    class text not null,
    primary key (term, definition_id)
  );
  create index reverse_member_postings_word_id on reverse_member_postings (word_id);
`;

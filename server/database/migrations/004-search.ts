import { sql } from "kysely";

export const searchMigration = sql`
  create extension if not exists fuzzystrmatch;

  -- How often a word is expected to be searched for, on the scale of its frequency. Of the words
  -- that the frequency list lacks, ours and members' come first, then the shortest.
  alter table words add column search_weight real not null generated always as (
    (frequency + case when collection is not null or is_member_word then 5 else 0.2 end / (length(id) + 1))
    * case when is_low_priority or class in ('abreviatura', 'afixo') then 0.05 else 1 end
  ) stored;

  create index words_by_prefix on words (search_key)
    include (search_weight, is_offensive, normalized, id) where is_published;
  create index words_by_sound on words (phonetic_key)
    include (search_weight, id) where is_published and not is_offensive;
  create index forms_frequent on forms (search_key) where frequency > 0;

  -- The search keys of the main words of each expression or compound, and those of their lemmas.
  create table expression_terms (
    term text collate "C" not null,
    word_id text collate "C" not null,
    is_from_member boolean not null default false,
    primary key (term, word_id)
  );
`;

import { sql } from "kysely";

// Text keys use the "C" collation, so that ordering and prefix ranges ignore the database's locale.
export const dictionaryMigration = sql`
  create table words (
    id text collate "C" primary key,
    sequence_number integer generated always as identity unique,
    normalized text collate "C" not null,
    search_key text collate "C" not null,
    -- Occurrences per million words, summed over the lemma's forms.
    frequency real not null default 0,
    collection text,
    is_member_word boolean not null default false,
    is_offensive boolean not null default false,
    -- The next six columns summarize the word's visible definitions.
    is_published boolean not null default false,
    gloss text not null default '',
    class text not null,
    gender text,
    is_slang boolean not null default false,
    classes text[] not null default '{}',
    -- Null until the word's first definition is published.
    created_at timestamptz
  );
  create index words_search_key on words (search_key);

  create table definitions (
    id bigint generated always as identity primary key,
    word_id text collate "C" not null references words,
    source text not null check (source in ('verbete', 'wikcionario', 'member')),
    sense_key text,
    author_id uuid,
    text text not null,
    example text,
    example_credit text,
    class text not null,
    gender text,
    is_slang boolean not null,
    labels text[] not null default '{}',
    reference_word_id text collate "C",
    position integer not null default 0,
    status text not null check (status in ('pending', 'published', 'rejected', 'hidden')),
    -- True when the sense is no longer in its source. The row and its votes are kept.
    is_retired boolean not null default false,
    is_visible boolean generated always as (status = 'published' and not is_retired) stored,
    score integer not null default 0,
    flag_count integer not null default 0,
    revision integer not null default 0,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index definitions_word_id on definitions (word_id);
`;

import { sql } from "kysely";

// Text keys use the "C" collation, so that ordering and prefix ranges ignore the database's locale.
export const dictionaryMigration = sql`
  create table words (
    id text collate "C" primary key,
    sequence_number integer generated always as identity unique,
    normalized text collate "C" not null,
    search_key text collate "C" not null,
    phonetic_key text collate "C" not null default '',
    syllables jsonb not null default '[]',
    -- Occurrences per million words, summed over the lemma's forms.
    frequency real not null default 0,
    collection text,
    is_member_word boolean not null default false,
    is_offensive boolean not null default false,
    -- True for proper names, rare demonyms and words of one Iberian province.
    is_low_priority boolean not null default false,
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
  create index definitions_reference_word_id on definitions (reference_word_id)
    where reference_word_id is not null;

  -- The next tables are derived data. They have no foreign keys, which would slow the import.
  create table word_details (
    word_id text collate "C" primary key,
    grammar jsonb not null,
    etymology text,
    sentences jsonb not null
  );

  create table forms (
    word_id text collate "C" not null,
    form text collate "C" not null,
    search_key text collate "C" not null,
    analyses jsonb not null,
    -- Occurrences per million words of this form as a form of word_id.
    frequency real not null default 0,
    is_from_member boolean not null default false,
    primary key (word_id, form)
  );
  create index forms_search_key on forms (search_key);

  -- One row per reading of a word: sede has an open and a closed one.
  create table rhymes (
    word_id text collate "C" not null,
    reading_index smallint not null,
    vowel text not null,
    -- The first sense with this reading. Null if the word has one reading.
    definition_id bigint,
    rhyme_key text collate "C" not null,
    ending text not null,
    syllable_count smallint not null,
    frequency real not null default 0,
    is_listed boolean not null,
    is_from_member boolean not null default false,
    primary key (word_id, reading_index)
  );
  create index rhymes_by_frequency on rhymes (rhyme_key, frequency desc, word_id) where is_listed;
  create index rhymes_by_syllable_count on rhymes (rhyme_key, syllable_count, frequency desc, word_id)
    where is_listed;

  -- Words that only Dicionário Aberto defines.
  create table external_words (
    id text collate "C" primary key,
    search_key text collate "C" not null,
    frequency real not null,
    gloss text not null,
    class text not null,
    gender text,
    definitions jsonb not null
  );
  create index external_words_search_key on external_words (search_key);

  create table source_batches (
    source text not null,
    batch_index integer not null,
    -- A JSON array of parsed rows.
    rows text not null,
    primary key (source, batch_index)
  );

  -- One row per imported source, and one named 'ranking' for the dictionary built from them.
  create table import_versions (
    name text primary key,
    fingerprint text not null,
    row_count integer not null
  );
`;

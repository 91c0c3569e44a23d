import { sql } from "kysely";

export const picksMigration = sql`
  -- Millisecond precision lets a page cursor hold created_at as a JavaScript Date.
  alter table words
    alter column created_at type timestamptz(3),
    -- A pseudo-random order that is the same after every import.
    add column shuffle_key uuid not null generated always as (md5(id)::uuid) stored,
    -- The latest words are listed by descending priority, then newest first.
    add column latest_priority integer not null generated always as (
      case
        when is_member_word then 3
        when collection in ('slang', 'discovery') then 2
        when collection is not null then 1
        else 0
      end
    ) stored;
  create index words_latest on words (latest_priority, created_at, shuffle_key) where is_published;
  create index words_collection on words (collection, id) where collection is not null;
  create index words_offensive on words (id) where is_offensive;
  create index definitions_best on definitions (word_id, score desc, created_at, position, id)
    where is_visible;
  create index definitions_offensive on definitions (word_id)
    where is_visible and labels && '{vulgar,offensive,pejorative}';

  create table daily_picks (
    kind text not null check (kind in ('day', 'week', 'popular')),
    -- The date in Brasília. A pick of kind 'week' has the date of its Monday.
    date date not null,
    word_id text collate "C" not null references words on delete cascade,
    picked_at timestamptz not null,
    primary key (date, kind)
  );

  -- The last date for which a word was scheduled, kept even when its pick is replaced.
  create table pick_history (
    word_id text collate "C" primary key references words on delete cascade,
    last_date date not null
  );

  -- Unlogged, so that reader hashes never reach WAL archives or replicas. A crash empties it.
  create unlogged table word_views (
    date date not null,
    word_id text collate "C" not null,
    reader_hash bytea not null,
    primary key (date, word_id, reader_hash)
  );

  create table favourites (
    user_id uuid not null references users on delete cascade,
    word_id text collate "C" not null references words,
    -- False marks a tombstone, which stops an older addition from undoing the removal.
    is_favourite boolean not null,
    changed_at timestamptz not null,
    -- Orders favourites with equal changed_at.
    sequence_number bigint generated always as identity,
    primary key (user_id, word_id)
  );
  create index favourites_word_id on favourites (word_id);
`;

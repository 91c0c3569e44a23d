import { sql } from "kysely";

export const relationsMigration = sql`
  -- One row per word rather than per relation, so that an entry reads its relations in one lookup.
  create table word_relations (
    word_id text collate "C" primary key,
    -- A JSON array of synonyms, antonyms and related words, best first.
    relations jsonb not null,
    is_from_member boolean not null default false
  );
`;

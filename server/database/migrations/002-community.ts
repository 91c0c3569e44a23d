import { sql } from "kysely";

export const communityMigration = sql`
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    has_default_name boolean not null default true,
    role text not null default 'member' check (role in ('member', 'moderator')),
    locale text not null default 'auto' check (locale in ('auto', 'pt', 'en')),
    notify_daily boolean not null default false,
    notify_time text not null default '09:00',
    push_token text,
    created_at timestamptz not null
  );

  alter table definitions add foreign key (author_id) references users on delete set null;
  create index definitions_author_id on definitions (author_id, id) where author_id is not null;

  create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index sessions_user_id on sessions (user_id);

  create table votes (
    user_id uuid not null references users,
    definition_id bigint not null references definitions on delete cascade,
    value smallint not null check (value in (1, -1)),
    created_at timestamptz not null,
    primary key (user_id, definition_id)
  );
  create index votes_definition_id on votes (definition_id);
`;

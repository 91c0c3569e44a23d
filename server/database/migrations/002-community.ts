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

  alter table definitions
    add foreign key (author_id) references users on delete set null,
    -- When the definition entered the flagged queue. Null while it is not in that queue.
    add column flagged_at timestamptz;
  create index definitions_author_id on definitions (author_id, id) include (status)
    where author_id is not null;
  create index definitions_pending_queue on definitions (created_at, id) where status = 'pending';
  create index definitions_flagged_queue on definitions (flagged_at, id)
    where flagged_at is not null and not is_retired;

  create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index sessions_user_id on sessions (user_id);
  create index sessions_expires_at on sessions (expires_at);

  create table sign_in_codes (
    id bigint generated always as identity primary key,
    email_hash bytea not null,
    code_hash bytea not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
  );
  create index sign_in_codes_email_hash on sign_in_codes (email_hash);

  -- One row per action that counts against a sign-in quota, until it expires.
  create table quota_usages (
    id bigint generated always as identity primary key,
    key_hash bytea not null,
    expires_at timestamptz not null
  );
  create index quota_usages_key_hash on quota_usages (key_hash, expires_at);

  -- Separate from definitions, so that deleting a definition does not lower the count.
  create table submission_counts (
    user_id uuid not null references users on delete cascade,
    date date not null,
    count integer not null,
    primary key (user_id, date)
  );

  create table votes (
    user_id uuid not null references users,
    definition_id bigint not null references definitions on delete cascade,
    value smallint not null check (value in (1, -1)),
    created_at timestamptz not null,
    primary key (user_id, definition_id)
  );
  create index votes_definition_id on votes (definition_id);

  create table flags (
    id bigint generated always as identity primary key,
    user_id uuid not null references users,
    definition_id bigint not null references definitions on delete cascade,
    reason text not null check (reason in ('offensive', 'wrong', 'spam', 'duplicate')),
    -- True after a moderator's decision. definitions.flag_count excludes settled flags.
    is_settled boolean not null default false,
    created_at timestamptz not null,
    unique (user_id, definition_id)
  );
  create index flags_definition_id on flags (definition_id);

  create table moderation_decisions (
    id bigint generated always as identity primary key,
    definition_id bigint references definitions on delete set null,
    author_id uuid references users on delete set null,
    moderator_id uuid references users on delete set null,
    action text not null check (action in ('publish', 'reject', 'hide')),
    previous_status text not null,
    created_at timestamptz not null
  );
  create index moderation_decisions_definition_id on moderation_decisions (definition_id);
  create index moderation_decisions_author_id on moderation_decisions (author_id, action);
  create index moderation_decisions_moderator_id on moderation_decisions (moderator_id);
`;

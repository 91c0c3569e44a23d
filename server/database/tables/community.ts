import type { Generated } from "kysely";

import type { Locale, User } from "../../../contract/accounts";
import type { DefinitionStatus, FlagReason, VoteValue } from "../../../contract/definitions";
import type { ModerationAction } from "../../../contract/moderation";

export type CommunityTables = {
  users: {
    id: Generated<string>;
    email: string;
    display_name: string;
    has_default_name: Generated<boolean>;
    role: Generated<User["role"]>;
    locale: Generated<Locale>;
    notify_daily: Generated<boolean>;
    notify_time: Generated<string>;
    push_token: string | null;
    created_at: Date;
  };
  /** The column that the community migration adds to the dictionary's table. */
  definitions: { flagged_at: Date | null };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  sign_in_codes: {
    id: Generated<string>;
    email_hash: Buffer;
    code_hash: Buffer;
    attempt_count: Generated<number>;
    expires_at: Date;
  };
  quota_usages: { id: Generated<string>; key_hash: Buffer; expires_at: Date };
  submission_counts: { user_id: string; date: string; count: number };
  votes: { user_id: string; definition_id: string; value: VoteValue; created_at: Date };
  flags: {
    id: Generated<string>;
    user_id: string;
    definition_id: string;
    reason: FlagReason;
    is_settled: Generated<boolean>;
    created_at: Date;
  };
  moderation_decisions: {
    id: Generated<string>;
    definition_id: string | null;
    author_id: string | null;
    moderator_id: string | null;
    action: ModerationAction;
    previous_status: DefinitionStatus;
    created_at: Date;
  };
};

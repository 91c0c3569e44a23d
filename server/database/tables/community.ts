import type { Generated } from "kysely";

import type { Locale, User } from "../../../contract/accounts";
import type { VoteValue } from "../../../contract/definitions";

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
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  votes: { user_id: string; definition_id: string; value: VoteValue; created_at: Date };
};

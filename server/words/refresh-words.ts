import { sql } from "kysely";

import type { Database } from "../database/connection";
import { refreshMemberIndexes } from "./member-indexes";
import { refreshWordSummaries } from "./refresh-summaries";
import type { WordChangeKind } from "./word-locks";

export const DICTIONARY_CHANNEL = "dictionary_changed";

/** Makes every API process clear its response cache when `transaction` commits. */
export async function notifyDictionaryChanged(transaction: Database): Promise<void> {
  // A listening session gets its own notification before COMMIT returns, so the writing process
  // clears its cache before it responds.
  const channel = sql.id(DICTIONARY_CHANNEL);
  await sql`do $$ begin listen ${channel}; notify ${channel}; end $$`.execute(transaction);
}

type WordChange = { wordIds: string[]; kind: WordChangeKind; now: Date };

/** The last step of every transaction that changes a word: updates its gloss and indexes. */
export async function refreshWords(
  transaction: Database,
  { wordIds, kind, now }: WordChange,
): Promise<void> {
  const changedWordIds = await refreshWordSummaries(transaction, wordIds, now);
  if (kind === "visibility") {
    await refreshMemberIndexes(transaction, wordIds);
  }
  if (kind === "visibility" || changedWordIds.length > 0) {
    await notifyDictionaryChanged(transaction);
  }
}

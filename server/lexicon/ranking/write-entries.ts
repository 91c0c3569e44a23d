import { sql } from "kysely";

import type { Database } from "../../database/connection";
import { refreshMemberIndexes } from "../../words/member-indexes";
import { refreshWordSummaries, summarizeNewWords } from "../../words/refresh-summaries";
import { lockWords } from "../../words/word-locks";
import type { StagedTable } from "../storage/stage-table";
import type { StagedEntries } from "./stage-entries";

/** Inserts new words and definitions, which locks no existing row. Returns the new word ids. */
export async function insertNewEntries(
  transaction: Database,
  { words, definitions }: StagedEntries,
  now: Date,
): Promise<string[]> {
  // A rolled-back import has consumed sequence numbers, and random words rely on few gaps.
  await sql`
    select setval('words_sequence_number_seq', coalesce(max(sequence_number), 0) + 1, false) from words
  `.execute(transaction);
  // summarizeNewWords replaces the placeholder class.
  const { rows } = await sql<{ id: string }>`
    insert into words (${words.columnNames}, class)
    select *, 'substantivo' from ${words.changedRows} as staged
    where not exists (select from words where id = staged.id)
    order by id
    returning id
  `.execute(transaction);
  // The imported definitions of a word share one created_at, so that position orders them.
  await sql`
    insert into definitions (${definitions.columnNames}, status, created_at, updated_at)
    overriding system value
    select staged.*, 'published', coalesce(imported.created_at, ${now}), ${now}
    from ${definitions.changedRows} as staged
    left join (
      select word_id, min(created_at) as created_at from definitions
      where source <> 'member' group by word_id
    ) as imported using (word_id)
    where not exists (select from definitions where id = staged.id)
    order by staged.word_id, staged.position
  `.execute(transaction);
  await sql`analyze words, definitions`.execute(transaction);
  const newWordIds = rows.map((row) => row.id);
  await summarizeNewWords(transaction, newWordIds, now);
  // The statistics above were taken while the new words were unpublished.
  await sql`analyze words`.execute(transaction);
  return newWordIds;
}

/** Retires the senses that left their source. Returns those of their words that members define. */
async function retireDefinitions(
  transaction: Database,
  definitions: StagedTable,
): Promise<string[]> {
  const { rows } = await sql<{ word_id: string }>`
    with retired as (
      update definitions set is_retired = true where id in (select id from ${definitions.obsoleteKeys})
      returning word_id
    )
    select distinct word_id from definitions
    where source = 'member' and word_id in (select word_id from retired)
  `.execute(transaction);
  return rows.map((row) => row.word_id);
}

/** Updates and retires existing rows. Votes on the affected words wait from here until commit. */
export async function updateExistingEntries(
  transaction: Database,
  { words, definitions }: StagedEntries,
  newWordIds: string[],
  now: Date,
): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    select id from ${words.changedRows}
    union select word_id from ${definitions.changedRows}
    union select word_id from ${definitions.obsoleteKeys}
    except select unnest(${newWordIds}::text[])
  `.execute(transaction);
  const wordIds = rows.map((row) => row.id);
  await lockWords(transaction, wordIds);
  await words.updateChangedRows();
  await sql`
    update definitions set revision = revision + 1, updated_at = ${now}
    from ${definitions.changedRows} as staged
    where definitions.id = staged.id
      and (definitions.text, definitions.example) is distinct from (staged.text, staged.example)
  `.execute(transaction);
  await definitions.updateChangedRows();
  const memberDefinedWordIds = await retireDefinitions(transaction, definitions);
  await refreshWordSummaries(transaction, wordIds, now);
  // What a retired sense gave its word must now derive from the members' definitions.
  await refreshMemberIndexes(transaction, memberDefinedWordIds);
  return wordIds.length;
}

import { sql, type SqlBool } from "kysely";
import { z } from "zod";

import { definitionIdSchema, timestampSchema } from "../../contract/input";
import type {
  ModerationItem,
  ModerationPage,
  ModerationQueueName,
} from "../../contract/moderation";
import type { Database } from "../database/connection";
import { mapDefinitionRow, selectDefinitions } from "../definitions/select-definitions";
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from "../http/pagination";
import { DEFINITION_ORDER } from "../words/definition-order";

const MAX_OTHER_DEFINITIONS = 5;

// Each condition matches a partial index on (queuedAt, id).
const QUEUES = {
  pending: {
    condition: sql<SqlBool>`status = 'pending'`,
    queuedAt: sql<Date>`definitions.created_at`,
  },
  flagged: {
    condition: sql<SqlBool>`flagged_at is not null and not is_retired`,
    queuedAt: sql<Date>`definitions.flagged_at`,
  },
};

const IS_NEW_WORD = sql<boolean>`(
  select created_at is null from words where words.id = definitions.word_id
)`;

const FLAG_REASON_COUNTS = sql<ModerationItem["flagReasons"]>`array(
  select json_build_object('reason', reason, 'count', count(*)) from flags
  where definition_id = definitions.id and not is_settled
  group by reason order by count(*) desc, reason
)`;

// "item" keeps the outer row in scope, since DEFINITION_ORDER needs the name "definitions".
const OTHER_DEFINITIONS = sql<string[]>`array(
  select text from (select definitions.id, definitions.word_id) as item
  join definitions on definitions.word_id = item.word_id and definitions.id <> item.id
  where is_visible order by ${DEFINITION_ORDER} limit ${MAX_OTHER_DEFINITIONS}
)`;

// Rejections are counted from decisions, so deleting a rejected definition does not erase one.
const AUTHOR_RECORD = sql<ModerationItem["authorRecord"]>`(
  select json_build_object(
    'publishedCount', (select count(*) from definitions where author_id = users.id and status = 'published'),
    'rejectedCount', (select count(*) from moderation_decisions where author_id = users.id and action = 'reject')
  )
  from users where users.id = definitions.author_id
)`;

const sortKeySchema = z.tuple([timestampSchema, definitionIdSchema]);

type QueueQuery = { queue: ModerationQueueName; cursor?: string };

function readQueueRows(database: Database, moderatorId: string, { queue, cursor }: QueueQuery) {
  const { condition, queuedAt } = QUEUES[queue];
  let query = selectDefinitions(database, moderatorId)
    .select([
      "definitions.revision",
      queuedAt.as("queuedAt"),
      IS_NEW_WORD.as("isNewWord"),
      FLAG_REASON_COUNTS.as("flagReasons"),
      OTHER_DEFINITIONS.as("otherDefinitions"),
      AUTHOR_RECORD.as("authorRecord"),
    ])
    .where(condition)
    .orderBy(queuedAt)
    .orderBy("definitions.id")
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    const [lastQueuedAt, lastId] = decodeCursor(cursor, sortKeySchema);
    query = query.where(
      sql<SqlBool>`(${queuedAt}, definitions.id) > (${new Date(lastQueuedAt)}, ${lastId})`,
    );
  }
  return query.execute();
}

async function countQueueItems(database: Database, queue: ModerationQueueName): Promise<number> {
  const { itemCount } = await database
    .selectFrom("definitions")
    .select(sql<number>`count(*)::integer`.as("itemCount"))
    .where(QUEUES[queue].condition)
    .executeTakeFirstOrThrow();
  return itemCount;
}

export async function getModerationPage(
  database: Database,
  moderatorId: string,
  query: QueueQuery,
): Promise<ModerationPage> {
  const [queueRows, pendingCount, flaggedCount] = await Promise.all([
    readQueueRows(database, moderatorId, query),
    countQueueItems(database, "pending"),
    countQueueItems(database, "flagged"),
  ]);
  const { rows, nextCursor } = createPage(queueRows, (row) => [row.queuedAt, row.id]);
  const items = rows.map(
    ({ revision, queuedAt, isNewWord, flagReasons, otherDefinitions, authorRecord, ...row }) => ({
      definition: mapDefinitionRow(row),
      revision,
      queuedAt: queuedAt.toISOString(),
      isNewWord,
      flagReasons,
      otherDefinitions,
      authorRecord,
    }),
  );
  return { items, pendingCount, flaggedCount, nextCursor };
}

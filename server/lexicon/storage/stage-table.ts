import { type RawBuilder, type Selectable, sql } from "kysely";

import type { Tables } from "../../database/connection";
import { copyRows } from "./copy-rows";
import type { ImportConnection } from "./import-connection";

const COPY_BATCH_SIZE = 1000;

type ColumnName<Table extends keyof Tables> = keyof Selectable<Tables[Table]> & string;

type TableContent<Table extends keyof Tables, Column extends ColumnName<Table>> = {
  table: Table;
  /** Non-null columns that identify a row. `rows` must be unique on them. */
  keyColumns: Column[];
  valueColumns: Column[];
  /** Every row that the table must have. Arrays and jsonb values are plain JavaScript values. */
  rows: Iterable<Pick<Selectable<Tables[Table]>, NoInfer<Column>>>;
  /** Selects the existing rows that are obsolete if absent from `rows`. Defaults to all of them. */
  scope?: RawBuilder<unknown>;
};

/** The differences between a table and its staged content. Each method returns its row count. */
export type StagedTable = {
  table: keyof Tables;
  columnNames: RawBuilder<unknown>;
  /** Temporary tables, dropped at commit. `obsoleteKeys` has only the key columns. */
  changedRows: RawBuilder<unknown>;
  obsoleteKeys: RawBuilder<unknown>;
  deleteObsoleteRows(): Promise<number>;
  updateChangedRows(): Promise<number>;
  insertNewRows(): Promise<number>;
};

function* splitIntoBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === COPY_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

function joinColumnNames(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.id(column)));
}

function joinQualifiedNames(table: string, columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.id(table, column)));
}

/**
 * Copies `rows` to a temporary table and computes how `table` differs from it, without locking or
 * changing `table`. Must run in a transaction.
 */
export async function stageTable<Table extends keyof Tables, Column extends ColumnName<Table>>(
  { client, database }: ImportConnection,
  { table, keyColumns, valueColumns, rows, scope = sql`true` }: TableContent<Table, Column>,
): Promise<StagedTable> {
  const columns = [...keyColumns, ...valueColumns];
  const columnNames = joinColumnNames(columns);
  const target = sql.id(table);
  const changedRows = sql.id(`changed_${table}`);
  const obsoleteKeys = sql.id(`obsolete_${table}`);
  const hasSameKey = sql`(${joinQualifiedNames(table, keyColumns)}) = (${joinQualifiedNames("staged", keyColumns)})`;
  const isDifferent = sql`row(${joinQualifiedNames(table, columns)}) is distinct from row(${joinQualifiedNames("staged", columns)})`;

  async function executeStatement(statement: RawBuilder<unknown>): Promise<number> {
    return Number((await statement.execute(database)).numAffectedRows ?? 0);
  }

  await executeStatement(
    sql`create temporary table staged as select ${columnNames} from ${target} with no data`,
  );
  await copyRows(client, "staged", columns, splitIntoBatches(rows));
  await executeStatement(sql`analyze staged (${joinColumnNames(keyColumns)})`);
  await executeStatement(sql`
    create temporary table ${changedRows} on commit drop as
    select staged.* from staged left join ${target} on ${hasSameKey}
    where ${isDifferent}
  `);
  await executeStatement(sql`
    create temporary table ${obsoleteKeys} on commit drop as
    select ${joinQualifiedNames(table, keyColumns)} from ${target}
    where (${scope}) and not exists (select from staged where ${hasSameKey})
  `);
  await executeStatement(sql`drop table staged`);

  return {
    table,
    columnNames,
    changedRows,
    obsoleteKeys,
    deleteObsoleteRows: () =>
      executeStatement(
        sql`delete from ${target} using ${obsoleteKeys} as staged where ${hasSameKey}`,
      ),
    updateChangedRows: async () =>
      valueColumns.length === 0
        ? 0
        : executeStatement(sql`
            update ${target} set (${joinColumnNames(valueColumns)}) = row(${joinQualifiedNames("staged", valueColumns)})
            from ${changedRows} as staged where ${hasSameKey} and ${isDifferent}
          `),
    // Unlike "on conflict do nothing", the anti-join consumes no identity value for an existing row.
    insertNewRows: () =>
      executeStatement(sql`
        insert into ${target} (${columnNames})
        select * from ${changedRows} as staged
        where not exists (select from ${target} where ${hasSameKey})
        order by ${joinQualifiedNames("staged", keyColumns)}
      `),
  };
}

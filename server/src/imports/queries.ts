import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import snakeCase from 'lodash/snakeCase';

import type { Database } from '../db/database';

export type ColumnName<Table extends SQLiteTable> = keyof Table['$inferSelect'] & string;

function listColumns(table: SQLiteTable, names: string[]): [string, SQLiteColumn][] {
  return Object.entries(getTableColumns(table)).filter(([name]) => names.includes(name));
}

/** Prepares a query for the record of `table` that has the given values in `keyNames`. */
export function prepareFind<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  database: Database,
  table: Table,
  keyNames: KeyName[],
): (key: Pick<Table['$inferSelect'], KeyName>) => Table['$inferSelect'] | undefined {
  const conditions = listColumns(table, keyNames).map(([name, column]) =>
    eq(column, sql.placeholder(name)),
  );
  const query = database
    .select()
    .from<SQLiteTable>(table)
    .where(and(...conditions))
    .prepare();
  return (key) => query.get(key);
}

/** Prepares an insert that updates on a conflict in `keyNames`. It returns the inserted rowid. */
export function prepareSave<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  keyNames: ColumnName<Table>[],
): (record: Table['$inferInsert']) => number {
  const columns = getTableColumns<SQLiteTable>(table);
  const query = database
    .insert<SQLiteTable>(table)
    .values(mapValues(columns, (_, name) => sql.placeholder(name)))
    .onConflictDoUpdate({
      target: listColumns(table, keyNames).map(([, column]) => column),
      set: mapValues(omit(columns, keyNames), (_, name) => sql.raw(`excluded.${snakeCase(name)}`)),
    })
    .prepare();
  return (record) => Number(query.run(record).lastInsertRowid);
}

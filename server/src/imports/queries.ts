import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import difference from 'lodash/difference';
import snakeCase from 'lodash/snakeCase';

import type { Database } from '../db/database';

// These statements run once a row. Drizzle's placeholders would double their cost.

export type ColumnName<Table extends SQLiteTable> = keyof Table['$inferSelect'] & string;
export type RecordKey<Table extends SQLiteTable, KeyName extends ColumnName<Table>> = Pick<
  Table['$inferSelect'],
  KeyName
>;

function formatColumnList(names: readonly string[]): string {
  return names.map(snakeCase).join(', ');
}

function formatKeyFilter(table: SQLiteTable, keyNames: readonly string[]): string {
  const conditions = keyNames.map((name) => `${snakeCase(name)} = ?`);
  return `FROM ${getTableName(table)} WHERE ${conditions.join(' AND ')}`;
}

/** Prepares a query for the record of `table` that has the given values in `keyNames`. */
export function prepareFind<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  { $client }: Database,
  table: Table,
  keyNames: readonly KeyName[],
): (key: RecordKey<Table, KeyName>) => Table['$inferSelect'] | undefined {
  const columns = Object.entries(getTableColumns(table));
  const columnList = formatColumnList(columns.map(([name]) => name));
  const query = $client
    .prepare<unknown[], unknown[]>(`SELECT ${columnList} ${formatKeyFilter(table, keyNames)}`)
    .raw();

  return (key) => {
    const values = query.get(...keyNames.map((name) => key[name]));
    if (!values) return undefined;
    const record: Record<string, unknown> = {};
    columns.forEach(([name, column], index) => {
      record[name] = column.mapFromDriverValue(values[index]);
    });
    return record;
  };
}

/** Prepares an insert that updates on a conflict in `keyNames`. It returns the inserted rowid. */
export function prepareSave<Table extends SQLiteTable>(
  { $client }: Database,
  table: Table,
  keyNames: readonly ColumnName<Table>[],
): (record: Table['$inferInsert']) => number {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([name]) => name);
  const assignments = difference(names, keyNames)
    .map(snakeCase)
    .map((name) => `${name} = excluded.${name}`);
  const statement = $client.prepare(`
    INSERT INTO ${getTableName(table)} (${formatColumnList(names)})
    VALUES (${names.map(() => '?').join(', ')})
    ON CONFLICT (${formatColumnList(keyNames)}) DO UPDATE SET ${assignments.join(', ')}
  `);

  return (record: Record<string, unknown>) => {
    const values = columns.map(([name, column]) => column.mapToDriverValue(record[name]));
    return Number(statement.run(...values).lastInsertRowid);
  };
}

export function prepareDelete<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  { $client }: Database,
  table: Table,
  keyNames: readonly KeyName[],
): (key: RecordKey<Table, KeyName>) => void {
  const statement = $client.prepare(`DELETE ${formatKeyFilter(table, keyNames)}`);
  return (key) => statement.run(...keyNames.map((name) => key[name]));
}

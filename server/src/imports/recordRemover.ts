import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { prepareDelete, prepareFind, type ColumnName, type RecordKey } from './queries';
import type { KeyDefinition } from './recordWriter';
import { FieldError, type Row } from './row';
import type { RowImporter, WithdrawalCounts } from './types';
import type { Database } from '../db/database';

/** Deletes the record of each row. A row that matches none is an error, since it may be a typo. */
export function createRecordRemover<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  catalogue: Database,
  { table, columnNames, field, description }: KeyDefinition<Table, KeyName>,
  readKey: (row: Row) => RecordKey<Table, NoInfer<KeyName>>,
  onDeleted?: (keys: RecordKey<Table, KeyName>[]) => void,
): RowImporter<WithdrawalCounts> {
  const findRecord = prepareFind(catalogue, table, columnNames);
  const deleteRecord = prepareDelete(catalogue, table, columnNames);
  const keysByJson = new Map<string, RecordKey<Table, KeyName>>();

  function importRow(row: Row): void {
    const key = readKey(row);
    if (!findRecord(key)) {
      throw new FieldError(field, `no record has this ${description}. Check each of them`);
    }
    keysByJson.set(JSON.stringify(key), key);
  }

  function finishImport(): WithdrawalCounts {
    const keys = [...keysByJson.values()];
    keys.forEach(deleteRecord);
    onDeleted?.(keys);
    return { withdrawn: keys.length };
  }

  return { importRow, finishImport };
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import isEqual from 'lodash/isEqual';

import type { Field } from './fields';
import { prepareFind, prepareSave, type ColumnName } from './queries';
import { FieldError, type Row } from './row';
import type { RowOutcome } from './types';
import type { Database } from '../db/database';

interface RecordKey<KeyName> {
  /** The primary key, with the column that has the most distinct values first. */
  columnNames: [KeyName, ...KeyName[]];
  /** The field and the words by which an error names a repeated key. */
  field: Field;
  description: string;
}

/** Stores what `buildRecord` makes of the record that has `key`. */
type RecordWriter<Values, KeyName extends keyof Values> = (
  row: Row,
  key: Pick<Values, KeyName>,
  buildRecord: (storedRecord: Values | undefined) => Values,
) => RowOutcome;

/** The writer rejects a row that gives other values for the key of an earlier row. */
export function createRecordWriter<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  catalogue: Database,
  table: Table,
  { columnNames, field, description }: RecordKey<KeyName>,
): RecordWriter<Table['$inferSelect'], KeyName> {
  const findRecord = prepareFind(catalogue, table, columnNames);
  const saveRecord = prepareSave(catalogue, table, columnNames);
  const [firstName, ...otherNames] = columnNames;
  // Two levels, because a million joined keys would take 100 MB.
  const rowNumbersByGroup = new Map<string, Map<unknown, number>>();

  return (row, key, buildRecord) => {
    const storedRecord = findRecord(key);
    const record = buildRecord(storedRecord);
    const isUnchanged = isEqual(record, storedRecord);
    const group = otherNames.map((name) => key[name]).join('\n');
    const rowNumbers = rowNumbersByGroup.get(group) ?? new Map<unknown, number>();
    const earlierRowNumber = rowNumbers.get(key[firstName]);
    if (storedRecord && earlierRowNumber !== undefined) {
      if (isUnchanged) return 'repeated';
      const conflict = `row ${earlierRowNumber} has the same ${description} with other values`;
      throw new FieldError(field, `${conflict}. Make the two rows agree, or remove one`);
    }
    rowNumbersByGroup.set(group, rowNumbers.set(key[firstName], row.number));
    if (isUnchanged) return 'unchanged';
    saveRecord(record);
    return storedRecord ? 'updated' : 'added';
  };
}

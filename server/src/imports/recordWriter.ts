import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import isEqual from 'lodash/isEqual';

import type { Field } from './fields';
import { prepareFind, prepareSave, type ColumnName } from './queries';
import { FieldError, type Row } from './row';
import type { RowOutcome } from './types';
import type { Database } from '../db/database';

export interface KeyDefinition<Table, KeyName> {
  table: Table;
  /** The primary key, with the column that has the most distinct values first. */
  columnNames: readonly [KeyName, ...KeyName[]];
  /** The field and the words by which an error names the key. */
  field: Field;
  description: string;
}

/** Stores what `buildRecord` makes of the record that has `key`. */
type RecordWriter<Values, KeyName extends keyof Values> = (
  row: Row,
  key: Pick<Values, KeyName>,
  buildRecord: (storedRecord: Values | undefined) => Values,
) => RowOutcome;

/** A trie of the keys read so far. A million joined keys would take 100 MB more. */
class KeyNode {
  readonly rowNumbers = new Map<unknown, number>();
  private readonly children = new Map<unknown, KeyNode>();

  getChild(value: unknown): KeyNode {
    let child = this.children.get(value);
    if (!child) {
      child = new KeyNode();
      this.children.set(value, child);
    }
    return child;
  }
}

/** The writer rejects a row that gives other values for the key of an earlier row. */
export function createRecordWriter<Table extends SQLiteTable, KeyName extends ColumnName<Table>>(
  catalogue: Database,
  { table, columnNames, field, description }: KeyDefinition<Table, KeyName>,
): RecordWriter<Table['$inferSelect'], KeyName> {
  const findRecord = prepareFind(catalogue, table, columnNames);
  const saveRecord = prepareSave(catalogue, table, columnNames);
  const [firstName, ...otherNames] = columnNames;
  const rootNode = new KeyNode();

  return (row, key, buildRecord) => {
    const storedRecord = findRecord(key);
    const record = buildRecord(storedRecord);
    const isUnchanged = isEqual(record, storedRecord);
    const { rowNumbers } = otherNames.reduce((node, name) => node.getChild(key[name]), rootNode);
    const earlierRowNumber = storedRecord && rowNumbers.get(key[firstName]);
    if (earlierRowNumber !== undefined) {
      if (isUnchanged) return 'repeated';
      const conflict = `row ${earlierRowNumber} has the same ${description} with other values`;
      throw new FieldError(field, `${conflict}. Make the two rows agree, or remove one`);
    }
    rowNumbers.set(key[firstName], row.number);
    if (isUnchanged) return 'unchanged';
    saveRecord(record);
    return storedRecord ? 'updated' : 'added';
  };
}

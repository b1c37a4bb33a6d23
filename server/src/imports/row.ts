import { removeInvisibleCharacters } from '@/core/text';
import truncate from 'lodash/truncate';

import type { Field } from './fields';

const MAX_QUOTED_VALUE_LENGTH = 80;
/** An empty cell, or what people and database exports write for "no value". */
const EMPTY_TEXT = /^(?:[-–—]*|n\/a|null|لا ?يوجد)$/i;

/** XLSX and JSON numbers stay numbers, because as text "12.345" could be read two ways. */
export type Cell = string | number;

/** Throws CellError when `cell` is invalid. `cell` is never empty. */
export type CellParser<Value> = (cell: Cell) => Value;

/** `message` says what the cell must be, or how to fix it. */
export class CellError extends Error {}

/** Rejects one row because of its cell in `field`. */
export class FieldError extends Error {
  constructor(
    readonly field: Field,
    message: string,
  ) {
    super(message);
  }
}

/** One record of a file or of a request body. */
export class Row {
  constructor(
    readonly number: number,
    /** Returns the cell as it was written, or undefined for an absent column. */
    readonly getCell: (field: Field) => Cell | null | undefined,
  ) {}

  /** Returns undefined for an absent column and null for an empty cell. */
  readOptional<Value>(field: Field, parseCell: CellParser<Value>): Value | null | undefined {
    const writtenCell = this.getCell(field);
    if (writtenCell === undefined) return undefined;
    const cell = cleanCell(writtenCell);
    if (cell === null) return null;
    try {
      return parseCell(cell);
    } catch (error) {
      throw error instanceof CellError ? new FieldError(field, error.message) : error;
    }
  }

  readRequired<Value>(field: Field, parseCell: CellParser<Value>): Value {
    return requireValue(field, this.readOptional(field, parseCell));
  }

  /** An absent column keeps `storedValue`, and an empty cell clears it. */
  readOrKeep<Value>(
    field: Field,
    parseCell: CellParser<Value>,
    storedValue: Value | null = null,
  ): Value | null {
    const value = this.readOptional(field, parseCell);
    return value === undefined ? storedValue : value;
  }
}

export function requireValue<Value>(field: Field, value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new FieldError(field, 'must not be empty');
  return value;
}

/** Trims `cell`. Returns null when it is empty. */
export function cleanCell(cell: Cell | null): Cell | null {
  if (typeof cell !== 'string') return cell;
  // A CSV parser leaves the quotes of a cell that has a space before them.
  const unquotedText = cell.startsWith(' "') ? cell.replace(/^ "(.*)"$/, '$1') : cell;
  const text = removeInvisibleCharacters(unquotedText).trim();
  return EMPTY_TEXT.test(text) ? null : text;
}

/** Returns the reason why `row` is invalid, or null after importing it. */
export function tryImportRow(
  importRow: (row: Row) => void,
  row: Row,
  describeField: (field: Field) => string,
): string | null {
  try {
    importRow(row);
    return null;
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    const { field, message } = error;
    return describeCellError(row.number, describeField(field), row.getCell(field), message);
  }
}

export function describeCellError(
  rowNumber: number,
  column: string,
  cell: Cell | null | undefined,
  fix: string,
): string {
  const value = JSON.stringify(truncate(String(cell ?? ''), { length: MAX_QUOTED_VALUE_LENGTH }));
  return `Row ${rowNumber}, ${column}, value ${value}: ${fix}`;
}

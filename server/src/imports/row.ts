import type { Field } from './fields';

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
    /** Returns undefined for an absent column and null for an empty cell. */
    readonly getCell: (field: Field) => Cell | null | undefined,
  ) {}

  /** Returns undefined for an absent column and null for an empty cell. */
  readOptional<Value>(field: Field, parseCell: CellParser<Value>): Value | null | undefined {
    const cell = this.getCell(field);
    if (cell === undefined || cell === null) return cell;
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

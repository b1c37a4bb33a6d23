import type { Dependencies } from '../dependencies';
import type { Field } from './fields';
import type { Cell, Row } from './row';

export const LEADING_ROW_COUNT = 50;
export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ImportOptions {
  /** Validates and counts, then rolls back. */
  dryRun?: boolean;
  /** Imports the valid rows, and lists the others in `skippedRows`. */
  skipInvalid?: boolean;
  /** The file's own header of each field, such as `{ sku: 'Item' }`. */
  columns?: Record<string, string>;
  /** One value for every row, for fields that have no column, such as `{ currency: 'SAR' }`. */
  values?: Record<string, string>;
  /** The WHATWG label of a CSV file that is not Unicode, such as windows-1256. */
  encoding?: string;
  /** The name of the XLSX sheet to read. */
  sheet?: string;
  /** How to read a date such as 01/02/2026, which is otherwise an error. */
  dateOrder?: DateOrder;
  onProgress?(rowCount: number): void;
}

/** One way to read a file: an XLSX sheet, or a CSV file split at one delimiter. */
export interface Table {
  sheetName?: string;
  /** The first LEADING_ROW_COUNT rows, among which the header is expected. */
  leadingRows: Cell[][];
  /** Returns every row from the first, empty ones included. A CSV file is streamed. */
  readBatches(): AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

/** A row is 'repeated' when an earlier row of the same file has its key. */
export type RowOutcome = 'added' | 'updated' | 'unchanged' | 'repeated';
export type RowCounts = Record<RowOutcome, number>;
export type WithdrawalCounts = Record<'withdrawn', number>;

export interface ImportSummary<Counts = RowCounts> {
  counts: Counts;
  /** One message for each row that `skipInvalid` left out. */
  skippedRows: string[];
  /** The headers that select no field. */
  ignoredHeaders: string[];
}

/** Applies rows inside its caller's transaction. */
export interface RowImporter<Counts = RowCounts> {
  /** Throws FieldError, having written nothing, when `row` is invalid. */
  importRow(row: Row): void;
  /** Updates the search index and counts the rows. */
  finishImport(): Counts;
}

export interface ImportFormat<Counts = RowCounts> {
  /** The header must hold at least one field of each group. */
  requiredFields: Field[][];
  optionalFields: Field[];
  createImporter(dependencies: Dependencies, options: ImportOptions): RowImporter<Counts>;
}

export function createRowCounts(): RowCounts {
  return { added: 0, updated: 0, unchanged: 0, repeated: 0 };
}

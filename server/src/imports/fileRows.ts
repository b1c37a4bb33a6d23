import { removeInvisibleCharacters } from '@/core/text';
import truncate from 'lodash/truncate';

import type { Field } from './fields';
import type { Header } from './header';
import { FieldError, Row, type Cell } from './row';
import { assertDecoded } from './tables';
import type { ImportOptions, RowImporter } from './types';

export const MAX_REPORTED_ERROR_COUNT = 100;
const PROGRESS_INTERVAL_ROWS = 50_000;
const MAX_QUOTED_VALUE_LENGTH = 80;
/** An empty cell, or what people and database exports write for "no value". */
const EMPTY_TEXT = /^([-–—]*|n\/a|null)$/i;

/**
 * Passes each row below `header` to `importer` and returns a message for each invalid one.
 * Without `skipInvalid`, it stops at MAX_REPORTED_ERROR_COUNT.
 */
export async function importRows(
  header: Header,
  importer: RowImporter,
  { skipInvalid, values = {}, onProgress }: ImportOptions,
): Promise<string[]> {
  const { titles, columnIndexes } = header;

  function getCell(cells: Cell[], field: Field): Cell | null | undefined {
    const index = columnIndexes.get(field);
    const cell = index === undefined ? values[field] : (cells[index] ?? '');
    return cell === undefined ? undefined : cleanCell(cell);
  }

  /** Returns the reason why the row is invalid, or null after importing it. */
  function importCells(cells: Cell[], rowNumber: number): string | null {
    const lastIndex = cells.findLastIndex((cell) => cleanCell(cell) !== null);
    const isRepeatedHeader = titles.every((title, index) => title === String(cells[index]).trim());
    if (lastIndex === -1 || isRepeatedHeader) return null;
    if (lastIndex >= titles.length) {
      const fix = 'has no header. Put quotes around a value that contains the delimiter';
      return describeCellError(rowNumber, String(lastIndex + 1), cells[lastIndex], fix);
    }
    try {
      importer.importRow(new Row(rowNumber, (field) => getCell(cells, field)));
      return null;
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      const index = columnIndexes.get(error.field);
      const title = index === undefined ? error.field : titles[index];
      return describeCellError(rowNumber, `"${title}"`, getCell(cells, error.field), error.message);
    }
  }

  const errors: string[] = [];
  let rowNumber = 0;
  for await (const cells of header.table.readRows()) {
    rowNumber += 1;
    assertDecoded(cells);
    const error = rowNumber > header.rowNumber ? importCells(cells, rowNumber) : null;
    if (error) errors.push(error);
    if (!skipInvalid && errors.length === MAX_REPORTED_ERROR_COUNT) break;
    if (rowNumber % PROGRESS_INTERVAL_ROWS === 0) onProgress?.(rowNumber);
  }
  return errors;
}

function cleanCell(cell: Cell): Cell | null {
  if (typeof cell === 'number') return cell;
  const text = removeInvisibleCharacters(cell).trim();
  return EMPTY_TEXT.test(text) ? null : text;
}

function describeCellError(
  rowNumber: number,
  columnName: string,
  cell: Cell | null | undefined,
  fix: string,
): string {
  const value = JSON.stringify(truncate(String(cell ?? ''), { length: MAX_QUOTED_VALUE_LENGTH }));
  return `Row ${rowNumber}, column ${columnName}, value ${value}: ${fix}`;
}

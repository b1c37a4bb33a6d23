import { assertDecoded } from './csvTables';
import type { Field } from './fields';
import type { Header } from './header';
import { cleanCell, describeCellError, Row, tryImportRow, type Cell } from './row';
import type { ImportOptions, RowImporter } from './types';

export const MAX_REPORTED_ERROR_COUNT = 100;
const PROGRESS_INTERVAL_ROWS = 50_000;

/**
 * Passes each row below `header` to `importer` and returns a message for each invalid one.
 * Without `skipInvalid`, it stops at MAX_REPORTED_ERROR_COUNT.
 */
export async function importRows(
  header: Header,
  importer: RowImporter<unknown>,
  { skipInvalid, values = {}, onProgress }: ImportOptions,
): Promise<string[]> {
  const { titles, columnIndexes } = header;

  function getCell(cells: Cell[], field: Field): Cell | undefined {
    const index = columnIndexes.get(field);
    return index === undefined ? values[field] : (cells[index] ?? '');
  }

  function describeColumn(field: Field): string {
    const index = columnIndexes.get(field);
    return `column "${index === undefined ? field : titles[index]}"`;
  }

  /** Returns the reason why the row is invalid, or null after importing it. */
  function importCells(cells: Cell[], rowNumber: number): string | null {
    const lastIndex = cells.findLastIndex((cell) => cleanCell(cell) !== null);
    const isRepeatedHeader = titles.every((title, index) => title === String(cells[index]).trim());
    if (lastIndex === -1 || isRepeatedHeader) return null;
    if (lastIndex >= titles.length) {
      const fix = 'has no header. Put quotes around a value that contains the delimiter';
      return describeCellError(rowNumber, `column ${lastIndex + 1}`, cells[lastIndex], fix);
    }
    const unclosedIndex = cells.findIndex(hasUnclosedQuote);
    if (unclosedIndex !== -1) {
      const fix = 'opens a quote that encloses the next rows. Close or remove the quote';
      return describeCellError(rowNumber, `column ${unclosedIndex + 1}`, cells[unclosedIndex], fix);
    }
    const row = new Row(rowNumber, (field) => getCell(cells, field));
    return tryImportRow(importer.importRow, row, describeColumn);
  }

  const errors: string[] = [];
  let rowNumber = 0;
  for await (const rows of header.table.readBatches()) {
    for (const cells of rows) {
      rowNumber += 1;
      assertDecoded(cells);
      const error = rowNumber > header.rowNumber ? importCells(cells, rowNumber) : null;
      if (error) errors.push(error);
      if (!skipInvalid && errors.length === MAX_REPORTED_ERROR_COUNT) return errors;
      if (rowNumber % PROGRESS_INTERVAL_ROWS === 0) onProgress?.(rowNumber);
    }
  }
  return errors;
}

/** The parser keeps an opening quote when the next quote does not end a cell. */
function hasUnclosedQuote(cell: Cell): boolean {
  return typeof cell === 'string' && cell.startsWith('"') && /[\r\n]/.test(cell);
}

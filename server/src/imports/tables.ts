import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { Duplex, pipeline, type Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';

import { parse, type Options as CsvOptions } from 'csv-parse';
import noop from 'lodash/noop';
import readExcelFile from 'read-excel-file/node';

import type { Cell } from './row';
import type { ImportOptions } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.zip', '.gz'];
const LEADING_ROW_COUNT = 50;
const MAX_ROW_BYTES = 128 * 1024;

/** One way to read a file: an XLSX sheet, or a CSV file split at one delimiter. */
export interface Table {
  name: string;
  /** The rows among which the header is expected. */
  leadingRows: Cell[][];
  /** Returns every row from the first, empty ones included. A CSV file is streamed. */
  readRows(): AsyncIterable<Cell[]> | Iterable<Cell[]>;
}

export async function readTables(filePath: string, options: ImportOptions): Promise<Table[]> {
  const extension = extname(filePath).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new Error(`A ${extension} file cannot be imported. Save it as XLSX or CSV.`);
  }
  if (extension === '.xlsx') return readSheets(filePath, options.sheet);
  return Promise.all(
    DELIMITERS.map(async (delimiter) => ({
      name: delimiter,
      // Quotes look unbalanced at the wrong delimiter. `readRows` reports the real syntax errors.
      leadingRows: await streamCsvRows(filePath, options.encoding, {
        delimiter,
        to: LEADING_ROW_COUNT,
        skip_records_with_error: true,
      }).toArray(),
      readRows: () => streamCsvRows(filePath, options.encoding, { delimiter }),
    })),
  );
}

/** Throws when `cells` hold U+FFFD, which a decoder puts in place of bytes that it cannot read. */
export function assertDecoded(cells: Cell[]): void {
  if (cells.some((cell) => typeof cell === 'string' && cell.includes('\uFFFD'))) {
    throw new Error(
      'The file is not Unicode text. Save it as "CSV UTF-8" or XLSX, or name its encoding: ' +
        '--encoding windows-1256 reads a file from Arabic Windows.',
    );
  }
}

function streamCsvRows(
  filePath: string,
  encoding: string | undefined,
  csvOptions: CsvOptions,
): Readable {
  const decoders = encoding ? [Duplex.from(new TextDecoderStream(encoding))] : [];
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
    ...csvOptions,
  });
  // An error in any stage destroys `parser` with it, so it reaches whoever reads the rows.
  pipeline([createReadStream(filePath), ...decoders, parser], noop);
  return parser;
}

async function readSheets(filePath: string, sheetName?: string): Promise<Table[]> {
  const sheets = await readExcelFile(filePath).catch((error: Error) => {
    throw new Error(`${filePath} is not a readable XLSX file: ${error.message}`);
  });
  const selectedSheets = sheets.filter(({ sheet }) => !sheetName || sheet === sheetName);
  if (selectedSheets.length === 0) {
    const sheetNames = sheets.map(({ sheet }) => sheet).join(', ');
    throw new Error(`--sheet must be one of ${sheetNames}, received "${sheetName}"`);
  }
  return selectedSheets.map(({ sheet, data }) => {
    const rows = data.map((values) => values.map(convertSheetValue));
    return { name: sheet, leadingRows: rows.slice(0, LEADING_ROW_COUNT), readRows: () => rows };
  });
}

function convertSheetValue(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  // A sheet stores a time as an inexact fraction of a day, and without a time zone.
  const roundedDate = new Date(Math.round(value.getTime() / 1000) * 1000);
  return roundedDate.toISOString().replace('.000Z', '');
}

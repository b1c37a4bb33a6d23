import { createReadStream } from 'node:fs';
import { Duplex, pipeline, type Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';

import { CsvError, parse, type Options as CsvOptions } from 'csv-parse';
import noop from 'lodash/noop';

import type { Cell } from './row';
import { LEADING_ROW_COUNT, type Table } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 128 * 1024;

/** Returns the file split at each delimiter. Only the right one yields the header. */
export function readCsvTables(filePath: string, encoding?: string): Promise<Table[]> {
  return Promise.all(
    DELIMITERS.map(async (delimiter) => ({
      // Quotes look unbalanced at the wrong delimiter. `readBatches` reports real syntax errors.
      leadingRows: await streamRows(filePath, encoding, {
        delimiter,
        to: LEADING_ROW_COUNT,
        skip_records_with_error: true,
      }).toArray(),
      readBatches: () => readBatches(streamRows(filePath, encoding, { delimiter })),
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

function streamRows(filePath: string, encoding: string | undefined, options: CsvOptions): Readable {
  const decoders = encoding ? [Duplex.from(new TextDecoderStream(encoding))] : [];
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
    ...options,
  });
  // An error in any stage destroys `parser` with it, so it reaches whoever reads the rows.
  pipeline([createReadStream(filePath), ...decoders, parser], noop);
  return parser;
}

/** Yields the rows that `rowStream` has buffered, which saves an await for each row. */
async function* readBatches(rowStream: Readable): AsyncIterable<Cell[][]> {
  try {
    for await (const firstRow of rowStream) {
      const rows = [firstRow];
      while (rowStream.readableLength > 0) rows.push(rowStream.read());
      yield rows;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(
      `Row ${Number(error.records) + 1} opens a quote (") that is not closed, or is longer than ` +
        `${MAX_ROW_BYTES} bytes. Close or remove the quote. Nothing was written.`,
    );
  }
}

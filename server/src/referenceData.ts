import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export const REFERENCE_DATA_DIRECTORY = join(__dirname, '..', 'data');

/** Reads a CSV file of `server/data` and validates each row against `rowSchema`. */
export function readReferenceRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const records: unknown[] = parse(readFileSync(join(REFERENCE_DATA_DIRECTORY, fileName)), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  return records.map((record) => rowSchema.parse(record));
}

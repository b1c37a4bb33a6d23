import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImportRow } from './tables';

function formatCsv(rows: ImportRow[]): string {
  const columns = Object.keys(rows[0] ?? {});
  const lines = rows.map((row) =>
    columns.map((column) => `"${String(row[column] ?? '').replaceAll('"', '""')}"`).join(','),
  );
  return [columns.join(','), ...lines].join('\n');
}

/** Writes `rows` to a temporary CSV file, which exists until `processFile` has settled. */
export async function withCsvFile<Result>(
  rows: ImportRow[],
  processFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'samoola-rows-'));
  try {
    const filePath = join(directory, 'rows.csv');
    await writeFile(filePath, formatCsv(rows));
    return await processFile(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

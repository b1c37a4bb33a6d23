import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import omit from 'lodash/omit';

import { buildOfferRows } from './offers';
import { buildCompatibilityRows, buildPartRow, listDemoParts } from './parts';
import { BRANCHES, type ImportRow } from './tables';
import type { Dependencies } from '../../server/src/dependencies';
import { importFile } from '../../server/src/imports/importFile';

function formatCsv(rows: ImportRow[]): string {
  const columns = Object.keys(rows[0] ?? {});
  const lines = rows.map((row) =>
    columns.map((column) => `"${String(row[column] ?? '').replaceAll('"', '""')}"`).join(','),
  );
  return [columns.join(','), ...lines].join('\n');
}

/** Imports the invented market. A repeated call changes only the times, which follow `getNow`. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  const now = dependencies.getNow();
  const parts = listDemoParts(dependencies.vehicleResolver);
  const imports = [
    ['stores', BRANCHES.map((branch) => omit(branch, 'currency', 'condition'))],
    ['parts', parts.map(buildPartRow)],
    ['compatibility', parts.flatMap((part) => buildCompatibilityRows(part, now))],
    ['offers', parts.flatMap((part) => buildOfferRows(part, now))],
  ] as const;

  const directory = await mkdtemp(join(tmpdir(), 'samoola-demo-'));
  try {
    for (const [kind, rows] of imports) {
      const filePath = join(directory, `${kind}.csv`);
      await writeFile(filePath, formatCsv(rows));
      await importFile(dependencies, kind, filePath);
    }
  } finally {
    await rm(directory, { recursive: true });
  }
}

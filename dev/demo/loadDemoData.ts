import omit from 'lodash/omit';

import { withCsvFile } from './csvFile';
import { buildOfferRows } from './offers';
import { buildCompatibilityRows, buildPartRow, listDemoParts } from './parts';
import { BRANCHES } from './tables';
import type { Dependencies } from '../../server/src/dependencies';
import { importFile } from '../../server/src/imports/importFile';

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

  for (const [kind, rows] of imports) {
    await withCsvFile(rows, (filePath) => importFile(dependencies, kind, filePath));
  }
}

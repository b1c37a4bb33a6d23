import sum from 'lodash/sum';

import type { Dependencies } from '../dependencies';
import { importRows, MAX_REPORTED_ERROR_COUNT } from './fileRows';
import { findHeader, type Header } from './header';
import { createSearchIndexer } from '../search/indexer';
import { compatibilityFormat } from './kinds/compatibility';
import { offerFormat } from './kinds/offers';
import { partFormat } from './kinds/parts';
import { storeFormat } from './kinds/stores';
import { vinPatternFormat } from './kinds/vinPatterns';
import { readTables } from './tables';
import type { ImportOptions, ImportSummary } from './types';

export type { ImportOptions, ImportSummary };

const FORMATS = {
  stores: storeFormat,
  parts: partFormat,
  compatibility: compatibilityFormat,
  offers: offerFormat,
  'vin-patterns': vinPatternFormat,
};

export type ImportKind = keyof typeof FORMATS;

/** Each kind refers only to kinds before it. */
export const IMPORT_KINDS = Object.keys(FORMATS) as ImportKind[];

/**
 * Imports a CSV or XLSX file in one transaction. When it rejects, nothing was imported.
 * The transaction stays open across awaits, so nothing else may use `catalogue` until it settles.
 */
export async function importFile(
  dependencies: Dependencies,
  kind: ImportKind,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const format = FORMATS[kind];
  const header = findHeader(await readTables(filePath, options), format, options);
  const client = dependencies.catalogue.$client;
  createSearchIndexer(dependencies).rebuildIfOutdated();
  client.exec('BEGIN IMMEDIATE');
  try {
    const importer = format.createImporter(dependencies, options);
    const errors = await importRows(header, importer, options);
    if (errors.length > 0 && !options.skipInvalid) {
      throw createImportError(errors, 'Fix them, or import the other rows with --skip-invalid.');
    }
    const counts = importer.finishImport();
    if (errors.length > 0 && sum(Object.values(counts)) === 0) {
      throw createImportError(errors, 'The file has no valid row.');
    }
    if (!options.dryRun) client.exec('COMMIT');
    return { counts, skippedRows: errors, ignoredHeaders: listIgnoredHeaders(header) };
  } finally {
    if (client.inTransaction) client.exec('ROLLBACK');
  }
}

function createImportError(errors: string[], advice: string): Error {
  const reportedErrors = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  const qualifier = reportedErrors.length === MAX_REPORTED_ERROR_COUNT ? ' or more' : '';
  const result = `Nothing was imported. Invalid rows: ${reportedErrors.length}${qualifier}.`;
  return new Error([...reportedErrors, `${result} ${advice}`].join('\n'));
}

function listIgnoredHeaders({ titles, columnIndexes }: Header): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return titles.filter((title, index) => title !== '' && !usedIndexes.has(index));
}

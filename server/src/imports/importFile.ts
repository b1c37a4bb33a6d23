import { extname } from 'node:path';

import sum from 'lodash/sum';

import type { Dependencies } from '../dependencies';
import { readCsvTables } from './csvTables';
import { importRows, MAX_REPORTED_ERROR_COUNT } from './fileRows';
import { findHeader, type Header } from './header';
import { createSearchIndexer } from '../search/indexer';
import { compatibilityFormat, compatibilityWithdrawalFormat } from './kinds/compatibility';
import { offerFormat, offerWithdrawalFormat } from './kinds/offers';
import { partFormat, partWithdrawalFormat } from './kinds/parts';
import { storeFormat } from './kinds/stores';
import { vinPatternFormat, vinPatternWithdrawalFormat } from './kinds/vinPatterns';
import { readSheetTables } from './sheetTables';
import type { ImportFormat, ImportOptions, ImportSummary, Table, WithdrawalCounts } from './types';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.zip', '.gz'];
const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm'];

/** Each kind refers only to kinds before it. */
export const IMPORT_FORMATS = {
  stores: storeFormat,
  parts: partFormat,
  compatibility: compatibilityFormat,
  offers: offerFormat,
  'vin-patterns': vinPatternFormat,
};

export const WITHDRAWAL_FORMATS = {
  parts: partWithdrawalFormat,
  compatibility: compatibilityWithdrawalFormat,
  offers: offerWithdrawalFormat,
  'vin-patterns': vinPatternWithdrawalFormat,
};

/** Adds or updates the records of a CSV or XLSX file. See `applyFile`. */
export function importFile(
  dependencies: Dependencies,
  kind: keyof typeof IMPORT_FORMATS,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return applyFile(dependencies, IMPORT_FORMATS[kind], filePath, options);
}

/** Deletes the records whose keys a CSV or XLSX file lists. See `applyFile`. */
export function withdrawFile(
  dependencies: Dependencies,
  kind: keyof typeof WITHDRAWAL_FORMATS,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary<WithdrawalCounts>> {
  return applyFile(dependencies, WITHDRAWAL_FORMATS[kind], filePath, options);
}

/**
 * Applies a file in one transaction. When it rejects, nothing was written.
 * The transaction stays open across awaits, so nothing else may use `catalogue` until it settles.
 */
async function applyFile<Counts extends Record<string, number>>(
  dependencies: Dependencies,
  format: ImportFormat<Counts>,
  filePath: string,
  options: ImportOptions,
): Promise<ImportSummary<Counts>> {
  const header = findHeader(await readTables(filePath, options), format, options);
  const client = dependencies.catalogue.$client;
  createSearchIndexer(dependencies).rebuildIfOutdated();
  client.exec('BEGIN IMMEDIATE');
  try {
    const importer = format.createImporter(dependencies, options);
    const errors = await importRows(header, importer, options);
    if (errors.length > 0 && !options.skipInvalid) {
      throw createImportError(errors, 'Fix them, or apply the other rows with --skip-invalid.');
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

function readTables(filePath: string, { sheet, encoding }: ImportOptions): Promise<Table[]> {
  const extension = extname(filePath).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new Error(`A ${extension} file cannot be imported. Save it as XLSX or CSV.`);
  }
  return WORKBOOK_EXTENSIONS.includes(extension)
    ? readSheetTables(filePath, sheet)
    : readCsvTables(filePath, encoding);
}

function createImportError(errors: string[], advice: string): Error {
  const reportedErrors = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  const qualifier = reportedErrors.length === MAX_REPORTED_ERROR_COUNT ? ' or more' : '';
  const result = `Nothing was written. Invalid rows: ${reportedErrors.length}${qualifier}.`;
  return new Error([...reportedErrors, `${result} ${advice}`].join('\n'));
}

function listIgnoredHeaders({ titles, columnIndexes }: Header): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return titles.filter((title, index) => title !== '' && !usedIndexes.has(index));
}

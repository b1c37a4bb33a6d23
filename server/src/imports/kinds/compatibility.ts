import { compatibility } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { createSearchIndexer } from '../../search/indexer';
import { parseSource } from '../cells/choices';
import { createTimestampParser } from '../cells/dates';
import { parseText, parseVinPattern } from '../cells/text';
import { createRecordRemover } from '../recordRemover';
import { createRecordWriter } from '../recordWriter';
import { createPartResolver } from '../references';
import type { Row } from '../row';
import {
  createRowCounts,
  type ImportFormat,
  type ImportOptions,
  type RowCounts,
  type RowImporter,
  type WithdrawalCounts,
} from '../types';
import { readYearRange, type YearRange } from './yearRange';

const RULE_KEY = {
  table: compatibility,
  columnNames: ['partRowId', 'modelKey', 'yearFrom', 'yearTo', 'vinPattern'],
  field: 'model',
  description: 'part, model, years and VIN pattern',
} as const;

type RuleKey = YearRange & { partRowId: number; modelKey: string; vinPattern: string };

export const compatibilityFormat: ImportFormat = {
  requiredFields: [['sku', 'part_id'], ['make'], ['model'], ['year_from'], ['year_to'], ['source']],
  optionalFields: ['vin_pattern', 'confirmed_at'],
  createImporter,
};

export const compatibilityWithdrawalFormat: ImportFormat<WithdrawalCounts> = {
  requiredFields: [['sku', 'part_id'], ['make'], ['model'], ['year_from'], ['year_to']],
  optionalFields: ['vin_pattern'],
  createImporter: (dependencies) =>
    createRecordRemover(dependencies.catalogue, RULE_KEY, createKeyReader(dependencies), (keys) =>
      createSearchIndexer(dependencies).reindexParts(keys.map((key) => key.partRowId)),
    ),
};

function createKeyReader({ catalogue, vehicleResolver }: Dependencies): (row: Row) => RuleKey {
  const resolvePart = createPartResolver(catalogue);
  return (row) => ({
    partRowId: resolvePart(row),
    modelKey: vehicleResolver.getModelKey(
      row.readRequired('make', parseText),
      row.readRequired('model', parseText),
    ),
    vinPattern: row.readOptional('vin_pattern', parseVinPattern) ?? '',
    ...readYearRange(row),
  });
}

function createImporter(dependencies: Dependencies, options: ImportOptions): RowImporter {
  const { catalogue, getNow } = dependencies;
  const counts = createRowCounts();
  const changedPartRowIds = new Set<number>();
  const importedAt = getNow().toISOString();
  const parseTimestamp = createTimestampParser(getNow(), options.dateOrder);
  const readKey = createKeyReader(dependencies);
  const writeRule = createRecordWriter(catalogue, RULE_KEY);

  function importRow(row: Row): void {
    const key = readKey(row);
    const outcome = writeRule(row, key, (storedRule) => ({
      // Another spelling of the same model is not a change.
      make: storedRule?.make ?? row.readRequired('make', parseText),
      model: storedRule?.model ?? row.readRequired('model', parseText),
      source: row.readRequired('source', parseSource),
      confirmedAt:
        row.readOptional('confirmed_at', parseTimestamp) ?? storedRule?.confirmedAt ?? importedAt,
      ...key,
    }));
    counts[outcome] += 1;
    if (outcome === 'added' || outcome === 'updated') changedPartRowIds.add(key.partRowId);
  }

  function finishImport(): RowCounts {
    createSearchIndexer(dependencies).reindexParts(changedPartRowIds);
    return counts;
  }

  return { importRow, finishImport };
}

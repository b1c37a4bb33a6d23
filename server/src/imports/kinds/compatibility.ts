import { compatibility } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { createSearchIndexer } from '../../search/indexer';
import { parseSource } from '../cells/choices';
import { createTimestampParser } from '../cells/dates';
import { parseText, parseVinPattern } from '../cells/text';
import { createRecordWriter } from '../recordWriter';
import { createPartResolver } from '../references';
import type { Row } from '../row';
import {
  createRowCounts,
  type ImportFormat,
  type ImportOptions,
  type RowCounts,
  type RowImporter,
} from '../types';
import { readYearRange } from './yearRange';

export const compatibilityFormat: ImportFormat = {
  requiredFields: [['sku', 'part_id'], ['make'], ['model'], ['year_from'], ['year_to'], ['source']],
  optionalFields: ['vin_pattern', 'confirmed_at'],
  createImporter,
};

function createImporter(dependencies: Dependencies, options: ImportOptions): RowImporter {
  const { catalogue, vehicleResolver, getNow } = dependencies;
  const counts = createRowCounts();
  const changedPartRowIds = new Set<number>();
  const importedAt = getNow().toISOString();
  const parseTimestamp = createTimestampParser(getNow(), options.dateOrder);
  const resolvePart = createPartResolver(catalogue);
  const writeRule = createRecordWriter(catalogue, compatibility, {
    columnNames: ['partRowId', 'modelKey', 'yearFrom', 'yearTo', 'vinPattern'],
    field: 'model',
    description: 'part, model and years',
  });

  function importRow(row: Row): void {
    const make = row.readRequired('make', parseText);
    const model = row.readRequired('model', parseText);
    const key = {
      partRowId: resolvePart(row),
      modelKey: vehicleResolver.getModelKey(make, model),
      vinPattern: row.readOptional('vin_pattern', parseVinPattern) ?? '',
      ...readYearRange(row),
    };
    const outcome = writeRule(row, key, (storedRule) => ({
      // Another spelling of the same model is not a change.
      make: storedRule?.make ?? make,
      model: storedRule?.model ?? model,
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

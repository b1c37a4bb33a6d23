import { vinPatterns } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { parseText, parseVinPattern } from '../cells/text';
import { createRecordWriter } from '../recordWriter';
import type { Row } from '../row';
import { createRowCounts, type ImportFormat, type RowImporter } from '../types';
import { readYearRange, type YearRange } from './yearRange';

const ANY_YEAR: YearRange = { yearFrom: 0, yearTo: 9999 };

export const vinPatternFormat: ImportFormat = {
  requiredFields: [['vin_pattern'], ['make']],
  optionalFields: ['model', 'year_from', 'year_to', 'engine'],
  createImporter,
};

function createImporter({ catalogue }: Dependencies): RowImporter {
  const counts = createRowCounts();
  const writePattern = createRecordWriter(catalogue, vinPatterns, {
    columnNames: ['vinPattern', 'yearFrom', 'yearTo'],
    field: 'vin_pattern',
    description: 'pattern and years',
  });

  function importRow(row: Row): void {
    const key = {
      vinPattern: row.readRequired('vin_pattern', parseVinPattern),
      ...readYearRange(row, ANY_YEAR),
    };
    const outcome = writePattern(row, key, (storedPattern) => ({
      ...key,
      make: row.readRequired('make', parseText),
      model: row.readOrKeep('model', parseText, storedPattern?.model),
      engine: row.readOrKeep('engine', parseText, storedPattern?.engine),
    }));
    counts[outcome] += 1;
  }

  return { importRow, finishImport: () => counts };
}

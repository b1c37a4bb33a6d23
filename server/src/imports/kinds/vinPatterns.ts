import { vinPatterns } from '../../db/catalogueSchema';
import type { Dependencies } from '../../dependencies';
import { parseText, parseVinPattern } from '../cells/text';
import { createRecordRemover } from '../recordRemover';
import { createRecordWriter } from '../recordWriter';
import type { Row } from '../row';
import {
  createRowCounts,
  type ImportFormat,
  type RowImporter,
  type WithdrawalCounts,
} from '../types';
import { readYearRange, type YearRange } from './yearRange';

const ANY_YEAR: YearRange = { yearFrom: 0, yearTo: 9999 };
const PATTERN_KEY = {
  table: vinPatterns,
  columnNames: ['vinPattern', 'yearFrom', 'yearTo'],
  field: 'vin_pattern',
  description: 'pattern and years',
} as const;

export const vinPatternFormat: ImportFormat = {
  requiredFields: [['vin_pattern'], ['make']],
  optionalFields: ['model', 'year_from', 'year_to', 'engine'],
  createImporter,
};

export const vinPatternWithdrawalFormat: ImportFormat<WithdrawalCounts> = {
  requiredFields: [['vin_pattern']],
  optionalFields: ['year_from', 'year_to'],
  createImporter: ({ catalogue }) => createRecordRemover(catalogue, PATTERN_KEY, readKey),
};

function readKey(row: Row): YearRange & { vinPattern: string } {
  return {
    vinPattern: row.readRequired('vin_pattern', parseVinPattern),
    ...readYearRange(row, ANY_YEAR),
  };
}

function createImporter({ catalogue }: Dependencies): RowImporter {
  const counts = createRowCounts();
  const writePattern = createRecordWriter(catalogue, PATTERN_KEY);

  function importRow(row: Row): void {
    const key = readKey(row);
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

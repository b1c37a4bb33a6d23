import { parseYear } from '../cells/numbers';
import { FieldError, requireValue, type Row } from '../row';

export interface YearRange {
  yearFrom: number;
  yearTo: number;
}

/** Without `defaults`, both years are required. */
export function readYearRange(row: Row, defaults?: YearRange): YearRange {
  const yearFrom = requireValue(
    'year_from',
    row.readOptional('year_from', parseYear) ?? defaults?.yearFrom,
  );
  const yearTo = requireValue(
    'year_to',
    row.readOptional('year_to', parseYear) ?? defaults?.yearTo,
  );
  if (yearTo < yearFrom)
    throw new FieldError('year_to', `must not be before year_from ${yearFrom}`);
  return { yearFrom, yearTo };
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import memoize from 'lodash/memoize';

import { indexByVinPattern } from './patternIndex';
import { REFERENCE_DATA_DIRECTORY } from '../referenceData';

/** vPIC's displacement of an electric motor. */
const NO_DISPLACEMENT = '0.0L';
/** Also splits a cell that names several models, such as `C70 / C30` or `"650i, Alpina B6"`. */
const VALUE_SEPARATOR = /[" ]*[,/][" ]*/;

/** Reads a file on first use. Its rows stay unparsed: a decode needs only the few that match. */
const readLineIndex = memoize((fileName: string) => {
  const text = readFileSync(join(REFERENCE_DATA_DIRECTORY, fileName), 'utf8');
  const lines = text.trim().split(/\r?\n/).slice(1);
  return indexByVinPattern(lines, (line) => line.slice(0, line.indexOf(',')));
});

/** Returns the values between vin_pattern and year_from of each row for `vin` and `year`. */
function listRowValues(fileName: string, vin: string, year: number): string[][] {
  const listMatchingLines = readLineIndex(fileName);
  return listMatchingLines(vin)
    .map((line) => line.split(VALUE_SEPARATOR))
    .filter((values) => {
      const [yearFrom, yearTo] = values.slice(-2);
      return year >= Number(yearFrom) && (!yearTo || year <= Number(yearTo));
    })
    .map((values) => values.slice(1, -2));
}

export function listVpicModels(vin: string, year: number): { make: string; model: string }[] {
  return listRowValues('vin-models-vpic.csv', vin, year).flatMap(([make = '', ...models]) =>
    models.map((model) => ({ make, model })),
  );
}

export function listVpicEngines(vin: string, year: number): string[] {
  return listRowValues('vin-engines-vpic.csv', vin, year)
    .flat()
    .filter((engine) => engine !== NO_DISPLACEMENT);
}

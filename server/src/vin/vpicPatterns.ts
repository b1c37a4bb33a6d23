import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { matchesVinPattern } from '@/core/vin';
import { parse } from 'csv-parse/sync';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';


import { REFERENCE_DATA_DIRECTORY } from '../referenceData';

/** Every vPIC pattern starts with a literal world manufacturer identifier (WMI). */
const WMI_LENGTH = 3;
/** vPIC's displacement of an electric motor. */
const NO_DISPLACEMENT = '0.0L';

export interface VpicModel {
  make: string;
  model: string;
}

/** The 35,000 rows stay unparsed text: a decode needs only the few that match. */
const readLinesByWmi = memoize((fileName: string) => {
  const text = readFileSync(join(REFERENCE_DATA_DIRECTORY, fileName), 'utf8');
  return groupBy(text.split(/\r?\n/), (line) => line.slice(0, WMI_LENGTH));
});

/** `line` starts with vin_pattern, and ends with year_from and year_to, which may be empty. */
function matchesLine(line: string, vin: string, year: number): boolean {
  const [pattern = '', ...cells] = line.split(',');
  const [yearFrom, yearTo] = cells.slice(-2);
  const isInRange = year >= Number(yearFrom) && (!yearTo || year <= Number(yearTo));
  return isInRange && matchesVinPattern(vin, pattern);
}

function listMatchingRecords(fileName: string, vin: string, year: number): string[][] {
  const lines = readLinesByWmi(fileName)[vin.slice(0, WMI_LENGTH)] ?? [];
  return parse(lines.filter((line) => matchesLine(line, vin, year)).join('\n'));
}

/** A row that names several models, such as "C70 / C30", yields each of them. */
export function listVpicModels(vin: string, year: number): VpicModel[] {
  return listMatchingRecords('vin-models-vpic.csv', vin, year).flatMap(
    ([, make = '', models = '']) => models.split(/ ?[,/] ?/).map((model) => ({ make, model })),
  );
}

export function listVpicEngines(vin: string, year: number): string[] {
  return listMatchingRecords('vin-engines-vpic.csv', vin, year)
    .map(([, engine = '']) => engine)
    .filter((engine) => engine !== NO_DISPLACEMENT);
}

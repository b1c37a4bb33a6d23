import { matchesVinPattern } from '@/core/vin';
import once from 'lodash/once';
import { z } from 'zod';

import { indexByVinPattern } from './patternIndex';
import { findUsModelYear, isNorthAmericanVin } from './vinFields';
import { listVpicEngines, listVpicModels } from './vpicPatterns';
import { vinPatterns } from '../db/catalogueSchema';
import type { Database } from '../db/database';
import { cacheUntilWrite } from '../db/writeAwareCache';
import { readReferenceRows } from '../referenceData';

export interface PatternMatch {
  make: string;
  model: string | undefined;
  year: number | undefined;
  engines: string[];
  /** False when the match supports a suggestion at most. */
  isTrusted: boolean;
}

/** Lists the matches of `vin`. `candidateYears` are the readings of its year code, latest first. */
type PatternSource = (vin: string, candidateYears: number[]) => PatternMatch[];

const gulfRowSchema = z.object({
  vin_pattern: z.string(),
  make: z.string(),
  model: z.string(),
  source: z.enum(['attested', 'model-labelled']),
});

const readGulfRows = once(() => readReferenceRows('vin-models-gulf.csv', gulfRowSchema));

function createOperatorSource(catalogue: Database): PatternSource {
  const getRowIndex = cacheUntilWrite(catalogue, () =>
    indexByVinPattern(catalogue.select().from(vinPatterns).all(), (row) => row.vinPattern),
  );

  return (vin, candidateYears) => {
    const listMatchingRows = getRowIndex();
    return listMatchingRows(vin)
      .map((row) => ({
        make: row.make,
        model: row.model ?? undefined,
        year: candidateYears.find((year) => year >= row.yearFrom && year <= row.yearTo),
        engines: row.engine ? [row.engine] : [],
        isTrusted: true,
      }))
      .filter((match) => match.year !== undefined || candidateYears.length === 0);
  };
}

function listGulfMatches(vin: string, [year]: number[]): PatternMatch[] {
  return readGulfRows()
    .filter((row) => matchesVinPattern(vin, row.vin_pattern))
    .map(({ make, model, source }) => ({
      make,
      model,
      year,
      engines: [],
      isTrusted: source === 'attested',
    }));
}

/** Outside North America a maker can reuse a US pattern for another model. */
function listVpicMatches(vin: string, candidateYears: number[]): PatternMatch[] {
  const year = findUsModelYear(vin, candidateYears);
  if (year === undefined) return [];
  const engines = listVpicEngines(vin, year);
  const isTrusted = isNorthAmericanVin(vin);
  return listVpicModels(vin, year).map((model) => ({ ...model, year, engines, isTrusted }));
}

/** Returns the sources by precedence. vPIC is last: it reads a Gulf Patrol as an Armada. */
export function createPatternSources(catalogue: Database): PatternSource[] {
  return [createOperatorSource(catalogue), listGulfMatches, listVpicMatches];
}

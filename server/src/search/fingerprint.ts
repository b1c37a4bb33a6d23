import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { VehicleMake } from '@/core/schemas/vehicles';
import once from 'lodash/once';

import type { Dictionary } from './analysis/dictionaryFiles';

const ANALYSIS_DIRECTORY = join(__dirname, 'analysis');
const CORE_DIRECTORY = join(__dirname, '..', '..', '..', 'src', 'core');
const CORE_FILE_NAMES = ['text.ts', 'partNumber.ts', 'vehicleResolver.ts'];

const hashAnalyser = once((): string => {
  const sourcePaths = [
    ...readdirSync(ANALYSIS_DIRECTORY).map((fileName) => join(ANALYSIS_DIRECTORY, fileName)),
    ...CORE_FILE_NAMES.map((fileName) => join(CORE_DIRECTORY, fileName)),
  ];
  const sources = sourcePaths.sort().map((path) => readFileSync(path, 'utf8'));
  return hash('sha256', JSON.stringify(sources));
});

/** Hashes what decides the content of the index: the analyser's source and its word lists. */
export function computeFingerprint(dictionary: Dictionary, makes: VehicleMake[]): string {
  return hash('sha256', JSON.stringify([hashAnalyser(), dictionary, makes]));
}

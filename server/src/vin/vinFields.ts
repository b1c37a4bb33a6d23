import { MIN_MODEL_YEAR } from '@/core/schemas/vehicles';
import sum from 'lodash/sum';

const CYCLE_INDEX = 6;
export const CHECK_DIGIT_INDEX = 8;
export const YEAR_CODE_INDEX = 9;

/** The characters that count as 0, 1, … 9 in the check digit's sum. */
const CHARACTERS_BY_VALUE = '0 1AJ 2BKS 3CLT 4DMU 5ENV 6FW 7GPX 8HY 9RZ'.split(' ');
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
export const CHECK_DIGITS = '0123456789X';
/** The first code is MIN_MODEL_YEAR, and the codes repeat every 30 years. */
export const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const SECOND_CYCLE_START_YEAR = MIN_MODEL_YEAR + YEAR_CODES.length;

export function hasValidCheckDigit(vin: string): boolean {
  const products = POSITION_WEIGHTS.map(
    (weight, index) =>
      weight * CHARACTERS_BY_VALUE.findIndex((group) => group.includes(vin.charAt(index))),
  );
  return vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[sum(products) % CHECK_DIGITS.length];
}

/** Returns every model year up to `maxYear` that the year code can stand for, latest first. */
export function listCandidateYears(vin: string, maxYear: number): number[] {
  const codeIndex = YEAR_CODES.indexOf(vin.charAt(YEAR_CODE_INDEX));
  if (codeIndex === -1) return [];
  const years: number[] = [];
  for (let year = MIN_MODEL_YEAR + codeIndex; year <= maxYear; year += YEAR_CODES.length) {
    years.unshift(year);
  }
  return years;
}

/** Applies the US rule: a digit at position 7 means 1980–2009, and a letter 2010–2039. */
export function findUsModelYear(vin: string, candidateYears: number[]): number | undefined {
  const isFirstCycle = /\d/.test(vin.charAt(CYCLE_INDEX));
  return candidateYears.find((year) =>
    isFirstCycle ? year < SECOND_CYCLE_START_YEAR : year >= SECOND_CYCLE_START_YEAR,
  );
}

export function isNorthAmericanVin(vin: string): boolean {
  return /^[1-5]/.test(vin);
}

export function isEuropeanVin(vin: string): boolean {
  return /^[S-Z]/.test(vin);
}

import { normalizePartNumber } from './partNumber';

export const VIN_LENGTH = 17;
export const VIN_FORMAT = /^[A-HJ-NPR-Z0-9]{17}$/;

const SERIAL_NUMBER_LENGTH = 6;
const PATTERN_POSITION = /\[[^\]]+\]|./g;
const PATTERN_FORMAT = /^([A-Z0-9*?]|\[([A-Z0-9](-[A-Z0-9])?)+\]){1,17}$/;

type VinError =
  | { kind: 'excluded_letter'; letter: string; suggestedDigit: '0' | '1' }
  | { kind: 'invalid_character'; character: string }
  | { kind: 'invalid_length'; length: number };

/** Returns `vin` in upper case, without the separators that a pasted VIN may contain. */
export function normalizeVin(vin: string): string {
  return normalizePartNumber(vin);
}

/** Returns an ellipsis and the serial number at the end of `vin`. */
export function abbreviateVin(vin: string): string {
  return `…${vin.slice(-SERIAL_NUMBER_LENGTH)}`;
}

/** Returns the first reason why the normalised `vin` does not match VIN_FORMAT, or null. */
export function getVinError(vin: string): VinError | null {
  const letter = /[IOQ]/.exec(vin)?.[0];
  if (letter) {
    return { kind: 'excluded_letter', letter, suggestedDigit: letter === 'I' ? '1' : '0' };
  }
  const character = /[^A-Z0-9]/u.exec(vin)?.[0];
  if (character) return { kind: 'invalid_character', character };
  return vin.length === VIN_LENGTH ? null : { kind: 'invalid_length', length: vin.length };
}

export function isVinPattern(pattern: string): boolean {
  return PATTERN_FORMAT.test(pattern);
}

/**
 * Matches `pattern` against `vin` from the first character. `*` and `?` match any one character,
 * `[A-D]` matches one of a set, and a pattern of fewer than 17 positions is a prefix.
 */
export function matchesVinPattern(vin: string, pattern: string): boolean {
  const positions = pattern.match(PATTERN_POSITION) ?? [];
  return positions.every((position, index) => matchesPosition(vin.charAt(index), position));
}

function matchesPosition(character: string, position: string): boolean {
  if (position === '*' || position === '?') return true;
  if (position.length === 1) return position === character;
  const ranges = position.slice(1, -1).match(/.-.|./g) ?? [];
  return ranges.some((range) => character >= range.charAt(0) && character <= range.slice(-1));
}

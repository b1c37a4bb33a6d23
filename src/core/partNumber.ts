import { normalizeKey } from './text';

const MIN_BARCODE_LENGTH = 8;
export const MAX_BARCODE_LENGTH = 14;

type BarcodeError = 'not_digits' | 'too_short' | 'too_long';

/** Returns an OE number, SKU or barcode in upper case, without separators. */
export function normalizePartNumber(partNumber: string): string {
  return normalizeKey(partNumber).toUpperCase();
}

/** Returns the reason why `barcode` is not 8 to 14 digits, or null when it is. */
export function getBarcodeError(barcode: string): BarcodeError | null {
  const digits = normalizePartNumber(barcode);
  if (/\D/.test(digits)) return 'not_digits';
  if (digits.length < MIN_BARCODE_LENGTH) return 'too_short';
  return digits.length > MAX_BARCODE_LENGTH ? 'too_long' : null;
}

import { normalizeDigits, removeInvisibleCharacters } from './text';

export type DecimalResult = { value: number } | { error: 'invalid' | 'ambiguous' };

const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/;

/**
 * Parses a non-negative number in either convention ("1,250.50" or "1.250,50") and in any digits.
 *
 * A reading with more than `maxDecimals` significant decimals is discarded. When two different
 * readings remain, as for "1,250" (1250 or 1.25), the result is 'ambiguous'.
 */
export function parseDecimal(text: string, maxDecimals: number): DecimalResult {
  const compactText = normalizeDigits(removeInvisibleCharacters(text))
    .replace(/[\s٬']/g, '')
    .replace(/،/g, ',');
  const values = new Set(
    listReadings(compactText, maxDecimals)
      .filter((reading) => /\d/.test(reading))
      .map(Number)
      .filter((value) => Number.isFinite(value) && Number(value.toFixed(maxDecimals)) === value),
  );
  const [value] = values;
  if (value === undefined) return { error: 'invalid' };
  return values.size > 1 ? { error: 'ambiguous' } : { value };
}

/** Returns each way to read `text`, written with a decimal point and no grouping. */
function listReadings(text: string, maxDecimals: number): string[] {
  const pointText = text.replace('٫', '.');
  const pointReadings = POINT_DECIMAL.test(pointText) ? [pointText.replace(/,/g, '')] : [];
  // The Arabic decimal mark has one meaning, and so has "12.500" in a three-decimal currency.
  if (text.includes('٫') || (maxDecimals === 3 && /^\d+\.\d{3}$/.test(text))) return pointReadings;
  const commaReadings = COMMA_DECIMAL.test(text) ? [text.replace(/\./g, '').replace(',', '.')] : [];
  return [...pointReadings, ...commaReadings];
}

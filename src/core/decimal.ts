import { normalizeDigits, removeInvisibleCharacters } from './text';

type DecimalResult = { value: number } | { error: 'invalid' | 'ambiguous' };

/** Most numbers are written like this, and have one reading. */
const PLAIN_DECIMAL = /^\d{1,12}(?:\.(\d\d?))?$/;
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}([, ]\d{3})+)([.٫]\d*)?$/;
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?$/;

/**
 * Parses a non-negative number in either convention ("1,250.50" or "1.250,50") and in any digits.
 *
 * Text with two readings, such as "1,250" (1250 or 1.25), is 'ambiguous'. A value with more than
 * `maxDecimals` significant decimals is 'invalid'.
 */
export function parseDecimal(text: string, maxDecimals: number): DecimalResult {
  const plainMatch = PLAIN_DECIMAL.exec(text);
  if (plainMatch && (plainMatch[1]?.length ?? 0) <= maxDecimals) return { value: Number(text) };
  const cleanText = normalizeDigits(removeInvisibleCharacters(text))
    .trim()
    .replace(/[\s٬'’]/g, ' ')
    .replace(/،/g, ',');
  if (!/\d/.test(cleanText)) return { error: 'invalid' };
  const [value, otherValue = value] = listReadings(cleanText, maxDecimals);
  if (value === undefined || !Number.isFinite(value)) return { error: 'invalid' };
  if (value !== otherValue) return { error: 'ambiguous' };
  return Number(value.toFixed(maxDecimals)) === value ? { value } : { error: 'invalid' };
}

/** Returns the value of `text` in each convention that can have produced it. */
function listReadings(text: string, maxDecimals: number): number[] {
  const readings: number[] = [];
  if (POINT_DECIMAL.test(text)) readings.push(Number(text.replace(/[, ]/g, '').replace('٫', '.')));
  // "12.500" is how a three-decimal currency is written, and "12,500" how a whole number is.
  const isUsualForm =
    (maxDecimals === 3 && /^\d+\.\d{3}$/.test(text)) ||
    (maxDecimals === 0 && /^\d+,\d{3}$/.test(text));
  if (!isUsualForm && COMMA_DECIMAL.test(text)) {
    readings.push(Number(text.replace(/[. ]/g, '').replace(',', '.')));
  }
  return readings;
}

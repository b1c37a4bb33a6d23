import { parseDecimal } from '@/core/decimal';
import { getCurrencyDecimals, MAX_PRICE, toMinorUnits } from '@/core/money';
import { normalizeDigits } from '@/core/text';

import { CellError, type Cell } from '../row';
import { isCurrencyLabel } from './choices';

const MAX_QUANTITY = 1_000_000;
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
/** A formula's result, such as 0.1 + 0.2, can be off by this much. */
const FLOATING_POINT_TOLERANCE = 1e-7;
/** From the first digit to the last, with a sign or a decimal mark that is not part of a word. */
const AMOUNT = /(?:(?<!\p{L})[-.,٫])?\d(?:.*\d)?/u;

/** Returns null unless `cell` is a non-negative number with at most `maxDecimals` decimals. */
function readNumber(cell: Cell, maxDecimals: number): number | null {
  if (typeof cell === 'number') {
    const value = Number(cell.toFixed(maxDecimals));
    return cell >= 0 && Math.abs(value - cell) < FLOATING_POINT_TOLERANCE ? value : null;
  }
  const result = parseDecimal(cell, maxDecimals);
  if ('value' in result) return result.value;
  if (result.error === 'invalid') return null;
  throw new CellError(
    'is ambiguous: the separator could mark thousands or decimals. Write it as in 1250 or 1.25',
  );
}

/** Reads "SAR 120" or "120 ر.س", provided that the text names `currency`. */
function readLabelledAmount(cell: Cell, currency: string): number | null {
  const text = normalizeDigits(String(cell));
  const amount = AMOUNT.exec(text)?.[0] ?? '';
  const label = text.replace(amount, '').trim();
  if (/[-−()]/.test(label) || !isCurrencyLabel(label, currency)) return null;
  return readNumber(amount, getCurrencyDecimals(currency));
}

/** Returns the price in the minor unit of `currency`. A price of 0 is missing, and gives null. */
export function parsePrice(cell: Cell, currency: string): number | null {
  const maxDecimals = getCurrencyDecimals(currency);
  const price = readNumber(cell, maxDecimals) ?? readLabelledAmount(cell, currency);
  if (price === null || price > MAX_PRICE) {
    throw new CellError(
      `must be empty or an amount in ${currency} from 0 to ${MAX_PRICE}, with at most ${maxDecimals} decimals`,
    );
  }
  return price === 0 ? null : toMinorUnits(price, currency);
}

export function parseQuantity(cell: Cell): number {
  const quantity = readNumber(cell, 0);
  if (quantity === null || quantity > MAX_QUANTITY) {
    throw new CellError(`must be a whole number from 0 to ${MAX_QUANTITY}`);
  }
  return quantity;
}

export function parseYear(cell: Cell): number {
  const year = readNumber(cell, 0);
  if (year === null || year < MIN_YEAR || year > MAX_YEAR) {
    throw new CellError(`must be a four-digit year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  return year;
}

/** A coordinate has no thousands, so any separator is its decimal mark. */
export function parseCoordinate(cell: Cell, maxDegrees: number): number {
  const text = normalizeDigits(String(cell)).replace(/[,٫،]/, '.').replace('−', '-');
  const degrees = Number.parseFloat(text);
  if (!/^[+-]?\d+(\.\d+)?°?$/.test(text) || Math.abs(degrees) > maxDegrees) {
    throw new CellError(`must be decimal degrees from -${maxDegrees} to ${maxDegrees}`);
  }
  return degrees;
}

import { parseDecimal } from './decimal';
import { getCurrencyDecimals } from './money';
import type { OfferFilters } from './offerFilters';

type PriceField = 'minPrice' | 'maxPrice';
type PriceRange = Pick<OfferFilters, PriceField | 'currency'>;

export type PriceTexts = Record<PriceField, string>;

export interface PriceRangeError {
  field: PriceField;
  reason: 'invalid' | 'ambiguous' | 'inverted';
}

/** Reads the two price fields of the filter sheet. A blank field sets no bound. */
export function parsePriceRange(
  texts: PriceTexts,
  currency: string | undefined,
): { range: PriceRange } | { error: PriceRangeError } {
  const range: PriceRange = {};
  for (const field of ['minPrice', 'maxPrice'] as const) {
    if (texts[field].trim() === '') continue;
    const result = parseDecimal(texts[field], getCurrencyDecimals(currency ?? ''));
    if ('error' in result) return { error: { field, reason: result.error } };
    range[field] = result.value;
    range.currency = currency;
  }
  const { minPrice = 0, maxPrice = Infinity } = range;
  return minPrice > maxPrice ? { error: { field: 'minPrice', reason: 'inverted' } } : { range };
}

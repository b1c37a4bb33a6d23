/** The largest price of an offer or a reply, in major units. */
export const MAX_PRICE = 10_000_000_000;

/** ISO 4217 currencies of the Arab markets whose minor unit is a thousandth. */
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

export function getCurrencyDecimals(currency: string): number {
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getCurrencyDecimals(currency));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getCurrencyDecimals(currency);
}

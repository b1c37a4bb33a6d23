import * as fc from 'fast-check';

import { parseDecimal } from '../decimal';

describe('parseDecimal', () => {
  it.each([
    '1250.5',
    '1,250.50',
    '1250,50',
    '1.250,50',
    '1 250,50',
    '1\u00A0250.50',
    "1'250.50",
    '١٢٥٠٫٥٠',
    '١٬٢٥٠٫٥',
    '۱۲۵۰،۵',
    '\u200F 1250.500 ',
  ])('reads %j as 1250.5', (text) => {
    expect(parseDecimal(text, 2)).toEqual({ value: 1250.5 });
  });

  it.each(['1,250', '1.250', '12.345', '12,345'])('reports %j as ambiguous', (text) => {
    expect(parseDecimal(text, 2)).toEqual({ error: 'ambiguous' });
  });

  it.each(['', '.', 'abc', '-5', '1e3', '1,2,3', '12 50', '0.125', '1250.505', '9'.repeat(400)])(
    'reports %j as invalid',
    (text) => {
      expect(parseDecimal(text, 2)).toEqual({ error: 'invalid' });
    },
  );

  it('reads "12.500" as a fraction when three decimals are allowed', () => {
    expect(parseDecimal('12.500', 3)).toEqual({ value: 12.5 });
  });

  it('reports "12,500" as ambiguous when three decimals are allowed', () => {
    expect(parseDecimal('12,500', 3)).toEqual({ error: 'ambiguous' });
  });

  it('reads "12,000" as thousands when no decimals are allowed', () => {
    expect(parseDecimal('12,000', 0)).toEqual({ value: 12000 });
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])('reads any price formatted for %s', (locale) => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

    fc.assert(
      fc.property(fc.nat(), (minorUnits) => {
        const value = minorUnits / 100;
        expect(parseDecimal(format.format(value), 2)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});

import { parsePriceRange } from '../priceRange';

it.each(['149.5', '149,50', '١٤٩٫٥', ' ۱۴۹.۵ '])('reads %j as 149.5', (maxPrice) => {
  expect(parsePriceRange({ minPrice: '', maxPrice }, 'SAR')).toEqual({
    range: { maxPrice: 149.5, currency: 'SAR' },
  });
});

it('sets no currency for blank fields', () => {
  expect(parsePriceRange({ minPrice: ' ', maxPrice: '' }, 'SAR')).toEqual({ range: {} });
});

it('accepts equal bounds', () => {
  expect(parsePriceRange({ minPrice: '5', maxPrice: '5' }, 'SAR')).toHaveProperty('range');
});

it.each([
  ['300', '100', { field: 'minPrice', reason: 'inverted' }],
  ['', 'abc', { field: 'maxPrice', reason: 'invalid' }],
  ['-5', '', { field: 'minPrice', reason: 'invalid' }],
  ['1,250', '', { field: 'minPrice', reason: 'ambiguous' }],
])('rejects the range %j to %j', (minPrice, maxPrice, error) => {
  expect(parsePriceRange({ minPrice, maxPrice }, 'KWD')).toEqual({ error });
});

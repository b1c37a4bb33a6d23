import { countActiveFilters, filterOffers } from '../offerFilters';

const OFFER = {
  price: 100,
  currency: 'SAR',
  distanceKm: 10,
  quantity: 1,
  condition: 'new',
  store: { id: 'najd' },
};

it.each([
  [{ minPrice: 100 }, { price: 99.99 }],
  [{ maxPrice: 100 }, { price: 100.01 }],
  [{ maxPrice: 100 }, { price: null }],
  [
    { maxPrice: 100, currency: 'SAR' },
    { price: 8, currency: 'KWD' },
  ],
  [{ maxDistanceKm: 10 }, { distanceKm: 10.1 }],
  [{ inStock: true }, { quantity: 0 }],
  [{ storeIds: ['najd'] }, { store: { id: 'wadi' } }],
  [{ conditions: ['new', 'refurbished'] }, { condition: 'used' }],
])('the filters %j drop only the offer with %j', (filters, changes) => {
  expect(filterOffers([OFFER, { ...OFFER, ...changes }], filters)).toEqual([OFFER]);
});

it('empty lists filter nothing', () => {
  expect(filterOffers([OFFER], { storeIds: [], conditions: [] })).toEqual([OFFER]);
});

it('countActiveFilters counts both price bounds as one filter', () => {
  expect(countActiveFilters({ minPrice: 0, maxPrice: 5, inStock: true, storeIds: [] })).toBe(2);
});

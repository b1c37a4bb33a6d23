import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { filterOffers } from '@/core/offerFilters';
import * as fc from 'fast-check';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { buildOffer, createCatalogue, importRows, RIYADH } from '../search/catalogue';

const BRANCH_IDS = ['near', 'far', 'kuwait'];
const CONDITIONS = ['new', 'used', 'refurbished'];
const OFFER_KEYS = BRANCH_IDS.flatMap((branchId) =>
  CONDITIONS.map((condition) => ({ branch_id: branchId, condition })),
);

function createBatteryCatalogue() {
  const offers = [
    buildOffer('P0', { price: 300 }),
    buildOffer('P0', { price: 100, condition: 'used', quantity: 0 }),
    buildOffer('P0', { price: 200, branch_id: 'far' }),
  ];
  return createCatalogue(['Battery'], { offers });
}

function createRandomCatalogue() {
  const terms = fc.record({
    price: fc.constantFrom('', 10, 19.99, 50, 120.5),
    currency: fc.constantFrom('SAR', 'KWD', 'AED'),
    quantity: fc.nat(2),
  });
  const keyLists = fc.sample(fc.subarray(OFFER_KEYS, { minLength: 1, maxLength: 5 }), {
    seed: 1,
    numRuns: 50,
  });
  const offers = keyLists.flatMap((keys, partIndex) => {
    const termList = fc.sample(terms, { seed: partIndex, numRuns: keys.length });
    return keys.map((key, index) => buildOffer(`P${partIndex}`, { ...key, ...termList[index] }));
  });
  return createCatalogue(
    range(50).map(() => 'Battery'),
    { offers },
  );
}

describe('offer filters', () => {
  for (const [filters, prices] of [
    [{ minPrice: 200 }, [200, 300]],
    [{ maxPrice: 200, currency: 'SAR' }, [100, 200]],
    [{ inStock: true }, [200, 300]],
    [{ storeId: 'beta' }, [200]],
    [{ condition: ['used', 'refurbished'] }, [100]],
    [{ maxDistanceKm: 10, inStock: true, ...RIYADH }, [300]],
    [{ maxDistanceKm: 10 }, [100, 200, 300]],
  ]) {
    it(`keeps the offers that match ${JSON.stringify(filters)}`, async () => {
      const { searchParts } = await createBatteryCatalogue();

      const { items } = await searchParts('battery', filters);

      assert.deepEqual(
        items[0].offers.map((offer) => offer.price),
        prices,
      );
    });
  }

  it('decide the lowest price and the offer count', async () => {
    const { searchParts } = await createBatteryCatalogue();

    const [{ lowestPrice, offerCount }] = (await searchParts('battery', { inStock: true })).items;

    assert.deepEqual([lowestPrice, offerCount], [{ amount: 200, currency: 'SAR' }, 2]);
  });

  for (const filters of [{ storeId: 'beta' }, { maxPrice: 1 }]) {
    it(`leave the list of stores whole with ${JSON.stringify(filters)}`, async () => {
      const { searchParts } = await createBatteryCatalogue();

      const { stores } = await searchParts('battery', filters);

      assert.deepEqual(stores.map((store) => store.id).sort(), ['alpha', 'beta']);
    });
  }

  for (const [query, isHidden] of [
    ['battery', true],
    ['radiator', undefined],
  ]) {
    it(`set isHiddenByFilters to ${isHidden} when "${query}" has no item`, async () => {
      const { searchParts } = await createBatteryCatalogue();

      const { items, isHiddenByFilters } = await searchParts(query, { maxPrice: 1 });

      assert.deepEqual([items, isHiddenByFilters], [[], isHidden]);
    });
  }

  for (const filters of [
    { maxDistanceKm: 1, ...RIYADH },
    { maxPrice: 500, currency: 'AED' },
  ]) {
    it(`set isHiddenByFilters when no offer can pass ${JSON.stringify(filters)}`, async () => {
      const { searchParts } = await createBatteryCatalogue();

      const { items, isHiddenByFilters } = await searchParts('battery', filters);

      assert.deepEqual([items, isHiddenByFilters], [[], true]);
    });
  }

  it('find the first offer in a currency as soon as it is imported', async () => {
    const { findSkus, dependencies } = await createBatteryCatalogue();
    const filters = { maxPrice: 500, currency: 'AED' };
    await findSkus('battery', filters);

    await importRows(dependencies, 'offers', [buildOffer('P0', { currency: 'AED' })]);

    assert.deepEqual(await findSkus('battery', filters), ['P0']);
  });

  it('are rejected with status 422 when minPrice is above maxPrice', async () => {
    const { client } = await createCatalogue([]);

    const response = await client.get('/parts', { q: 'battery', minPrice: 2, maxPrice: 1 });

    assert.equal(response.status, 422);
  });

  it('select in SQL exactly the parts of which filterOffers keeps an offer', async () => {
    const { searchAllPages, findSkus } = await createRandomCatalogue();
    const listAllParts = memoize((origin) => searchAllPages('battery', origin));
    const allFilters = fc.record({
      minPrice: fc.constantFrom(0, 10, 19.99),
      maxPrice: fc.constantFrom(19.99, 49.999, 120.5),
      currency: fc.constantFrom('SAR', 'KWD'),
      maxDistanceKm: fc.constantFrom(1, 1.1, 22.2, 1000),
      inStock: fc.boolean(),
      storeIds: fc.subarray(['alpha', 'beta', 'unknown']),
      conditions: fc.subarray(CONDITIONS),
    });
    const filterSets = allFilters
      .chain((filters) => fc.subarray(Object.entries(filters), { maxLength: 4 }))
      .map(Object.fromEntries);

    const property = fc.asyncProperty(
      filterSets,
      fc.constantFrom({}, RIYADH),
      async (filters, origin) => {
        const { storeIds, conditions, ...parameters } = filters;
        const expectedParts = (await listAllParts(origin)).filter(
          (part) => filterOffers(part.offers, filters).length > 0,
        );
        assert.deepEqual(
          await findSkus('battery', {
            ...parameters,
            ...origin,
            storeId: storeIds,
            condition: conditions,
          }),
          expectedParts.map((part) => part.sku),
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('the offers of a result', () => {
  it('are the first five, with the count and lowest price of all', async () => {
    const offers = OFFER_KEYS.map((key, index) => buildOffer('P0', { ...key, price: 90 - index }));
    const { searchParts } = await createCatalogue(['Battery'], { offers });

    const [part] = (await searchParts('battery', RIYADH)).items;

    assert.deepEqual([part.offers.length, part.offerCount, part.lowestPrice.amount], [5, 9, 82]);
  });
});

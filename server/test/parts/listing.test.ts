import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import range from 'lodash/range';

import { buildOffer, buildRule, createCatalogue } from '../search/catalogue';

const PARTS = range(50).map((index) => ({
  sku: `ALT-${index}`,
  name_en: index % 2 ? 'Alternator' : 'Alternator belt',
  oe_numbers: `27060-${index % 7};27060-9${index}`,
}));
const SKUS = PARTS.map((part) => part.sku);

describe('paging', () => {
  it('returns 20 parts and a cursor when more match', async () => {
    const { searchParts } = await createCatalogue(PARTS);

    const { items, nextCursor } = await searchParts('alternator');

    assert.deepEqual([items.length, typeof nextCursor], [20, 'string']);
  });

  it('returns no cursor when exactly 20 parts match', async () => {
    const { searchParts } = await createCatalogue(PARTS.slice(0, 20));

    assert.equal((await searchParts('alternator')).nextCursor, undefined);
  });

  for (const [mode, query] of [
    ['name', 'alternator'],
    ['name', 'al'],
    ['oe', '27060'],
    ['sku', 'ALT'],
  ]) {
    it(`lists each part once over the pages of "${query}" in ${mode} mode`, async () => {
      const rules = SKUS.slice(10, 25).map((sku) => buildRule(sku));
      const { findSkus, saveVehicle } = await createCatalogue(PARTS, { rules });

      const skus = await findSkus(query, { mode, carId: await saveVehicle() });

      assert.deepEqual(skus.toSorted(), SKUS.toSorted());
    });
  }

  it('applies the filters before paging', async () => {
    const { searchParts } = await createCatalogue(PARTS, { offers: [buildOffer('ALT-48')] });

    const { items } = await searchParts('alternator', { inStock: true });

    assert.deepEqual(
      items.map((part) => part.sku),
      ['ALT-48'],
    );
  });

  it('rejects a malformed cursor with status 422', async () => {
    const { client } = await createCatalogue([]);

    const response = await client.get('/parts', { q: 'alternator', cursor: 'page 2' });

    assert.equal(response.status, 422);
  });
});

describe('category', () => {
  const NAMES = ['Brake pads', 'Brake disc', 'Oil filter', 'Brake light'];
  const rules = [buildRule('P1'), buildRule('P2')];

  it('lists its parts when there is no query', async () => {
    const { findNames } = await createCatalogue(NAMES, { rules });

    assert.deepEqual(await findNames('', { category: 'brakes' }), ['Brake pads', 'Brake disc']);
  });

  it('lists only the confirmed parts when there is a car', async () => {
    const { findNames, saveVehicle } = await createCatalogue(NAMES, { rules });

    const names = await findNames('', { category: 'brakes', carId: await saveVehicle() });

    assert.deepEqual(names, ['Brake disc']);
  });

  it('narrows a query', async () => {
    const { findNames } = await createCatalogue(NAMES);

    assert.deepEqual(await findNames('brake', { category: 'lighting' }), ['Brake light']);
  });
});

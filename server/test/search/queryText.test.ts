import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_QUERY_LENGTH } from '@/core/schemas/search';
import { normalizeText } from '@/core/text';
import * as fc from 'fast-check';

import { buildRule, createCatalogue } from './catalogue';

const FRAGMENTS = [
  ...'"\'*^:()-+/.%_\\ \0\u200F\u064Eـ½ﷺ',
  ...'AND OR NOT NEAR __proto__ constructor ال لل فلتر زيت front rear pads camry 2018 04465 for'
    .split(' ')
    .flatMap((word) => [word, ` ${word} `]),
];

describe('query text', () => {
  it('never causes a server error', async () => {
    const { client, saveVehicle } = await createCatalogue(
      [{ name_en: 'Front brake pads', oe_numbers: '04465-33450' }, 'فلتر زيت كامري 2018'],
      { rules: [buildRule('P0')] },
    );
    const carId = await saveVehicle({ make: '"*', model: 'x" OR (' });
    const texts = fc.oneof(
      fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
      fc.string({ unit: fc.constantFrom(...FRAGMENTS), size: 'medium' }),
      fc.string({ unit: 'binary', size: 'medium' }),
    );
    const modes = fc.constantFrom('name', 'oe', 'sku');
    const scopes = fc.constantFrom({}, { carId });

    const property = fc.asyncProperty(texts, modes, scopes, async (text, mode, scope) => {
      const q = text.slice(0, MAX_QUERY_LENGTH);
      const { status } = await client.get('/parts', { q, mode, ...scope });
      assert.equal(status, normalizeText(q).length > MAX_QUERY_LENGTH ? 422 : 200);
    });

    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  for (const query of ['', '  ', '"*"', 'for the']) {
    it(`finds nothing for "${query}"`, async () => {
      const { findSkus } = await createCatalogue(['Battery for the car']);

      assert.deepEqual(await findSkus(query), []);
    });
  }

  it('is rejected with status 422 past 200 characters', async () => {
    const { client } = await createCatalogue([]);

    const response = await client.get('/parts', { q: 'a'.repeat(MAX_QUERY_LENGTH + 1) });

    assert.equal(response.status, 422);
  });

  it('is rejected with status 422 when normalisation expands it past the limit', async () => {
    const { client } = await createCatalogue([]);

    const response = await client.get('/parts', { q: 'ﷺ'.repeat(MAX_QUERY_LENGTH) });

    assert.equal(response.status, 422);
  });
});

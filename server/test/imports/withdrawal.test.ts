import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createStockedFixture } from './support';

describe('withdrawing an offer', () => {
  it("leaves the part's other offers in search", async () => {
    const { withdrawText, searchParts } = await createStockedFixture();

    await withdrawText('offers', 'branch_id,sku,condition\nsahm-olaya,BP-1001,new');

    const [part] = await searchParts({ q: 'BP-1001', mode: 'sku' });
    assert.deepEqual(
      part.offers.map((offer) => offer.branchId),
      ['sahm-safa'],
    );
  });

  it('is rejected when no offer has the key', async () => {
    const { withdrawText } = await createStockedFixture();
    const content = 'branch_id,sku,condition\nsahm-olaya,BP-1001,used';

    await assert.rejects(withdrawText('offers', content), /no record has this branch, part/);
  });
});

describe('withdrawing a part', () => {
  it('removes it from search', async () => {
    const { withdrawText, searchParts } = await createStockedFixture();

    await withdrawText('parts', 'sku\n007315');

    assert.deepEqual(await searchParts({ q: 'alternator' }), []);
  });

  it('removes its offers', async () => {
    const { withdrawText, listOffers } = await createStockedFixture();

    await withdrawText('parts', 'sku\nBP-1001\nOF-2040\n007315');

    assert.deepEqual(listOffers(), []);
  });

  it('leaves none of its numbers to the part that is added next', async () => {
    const { withdrawText, importText, searchParts } = await createStockedFixture();

    await withdrawText('parts', 'sku\n007315');
    await importText('parts', 'sku,name\nR-1,Radiator');

    assert.deepEqual(await searchParts({ q: '23100-1LA1A', mode: 'oe' }), []);
  });

  it('counts it once when two rows name it', async () => {
    const { withdrawText } = await createStockedFixture();

    const { counts } = await withdrawText('parts', 'sku\n007315\n007315');

    assert.deepEqual(counts, { withdrawn: 1 });
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildOfferRow, createOfferFixture, formatCsv } from './support';

const CONFIRMED_AT = '2025-03-25T06:30:00.000Z';

describe('importing offers', () => {
  it('counts the added, updated, unchanged and repeated rows', async () => {
    const { importText } = await createOfferFixture();
    const keptRow = buildOfferRow({ sku: 'OF-2040' });
    await importText('offers', formatCsv(keptRow, buildOfferRow()));

    const { counts } = await importText(
      'offers',
      formatCsv(keptRow, keptRow, buildOfferRow({ price: 9 }), buildOfferRow({ condition: 'new' })),
    );

    assert.deepEqual(counts, { added: 1, updated: 1, unchanged: 1, repeated: 1 });
  });

  it('rejects two rows that give one offer different prices', async () => {
    const { importText } = await createOfferFixture();
    const content = formatCsv(buildOfferRow(), buildOfferRow({ price: 9 }));

    await assert.rejects(importText('offers', content), /Row 3.*row 2 has the same branch/);
  });

  it('stores an empty price as missing', async () => {
    const { importText, listOffers } = await createOfferFixture();

    await importText('offers', formatCsv(buildOfferRow({ price: '' })));

    assert.equal(listOffers()[0].priceMinor, null);
  });

  it('confirms no stock without stock_confirmed_at', async () => {
    const { importText, listOffers } = await createOfferFixture();

    await importText('offers', formatCsv(buildOfferRow()));

    assert.equal(listOffers()[0].stockConfirmedAt, null);
  });

  it('keeps the last confirmation when a price changes', async () => {
    const { importText, listOffers } = await createOfferFixture();
    await importText('offers', formatCsv(buildOfferRow({ stock_confirmed_at: CONFIRMED_AT })));

    await importText('offers', formatCsv(buildOfferRow({ price: 9 })));

    assert.equal(listOffers()[0].stockConfirmedAt, CONFIRMED_AT);
  });

  for (const [overrides, expectedMessage] of [
    [{ sku: 'XX-1' }, /matches no part/],
    [{ branch_id: 'unknown' }, /matches no branch/],
    [{ quantity: '' }, /"quantity", value "": must not be empty/],
  ]) {
    it(`rejects a row with ${JSON.stringify(overrides)}`, async () => {
      const { importText } = await createOfferFixture();
      const content = formatCsv(buildOfferRow(overrides));

      await assert.rejects(importText('offers', content), expectedMessage);
    });
  }
});

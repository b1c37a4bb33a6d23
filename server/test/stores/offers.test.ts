import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { openDatabase } from '../../src/db/database';
import { createStoreToken, revokeStoreTokens } from '../../src/stores/storeTokens';
import { createStockedFixture } from '../imports/support';
import { formatFailure } from '../quotes/support';
import { createClient, createGuestClient, createTestServer } from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

const OWN_OFFER = { branchId: 'sahm-olaya', sku: 'BP-1001', condition: 'new' };
const FOREIGN_OFFER = { branchId: 'mirsa-shuwaikh', sku: '007315', condition: 'used' };

async function createStoreFixture() {
  const fixture = await createStockedFixture();
  const store = createClient(fixture.app, createStoreToken(fixture.dependencies, 'sahm'));
  return {
    ...fixture,
    putOffers: (...items) => store.put('/store/offers', { items }),
    deleteOffer: (key) => store.delete(`/store/offers?${new URLSearchParams(key)}`),
    async findOwnOffer() {
      const [part] = await fixture.searchParts({ q: OWN_OFFER.sku, mode: 'sku' });
      return part.offers.find((offer) => offer.branchId === OWN_OFFER.branchId);
    },
  };
}

/** Holds the catalogue's write lock on another connection, as an import does. */
async function createLockedFixture(testContext) {
  const fixture = await createStoreFixture();
  const { $client } = openDatabase(fixture.dependencies.config.dataDirectory, 'catalogue');
  $client.exec('BEGIN IMMEDIATE; DELETE FROM offers');
  testContext.after(() => $client.close());
  return fixture;
}

describe('PUT /store/offers', () => {
  it('changes a price in search at once', async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();
    await findOwnOffer();

    await putOffers({ ...OWN_OFFER, price: 199.5 });

    assert.equal((await findOwnOffer()).price, 199.5);
  });

  it('keeps the stock confirmation when only the price changes', async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();

    await putOffers({ ...OWN_OFFER, price: 199.5 });

    assert.equal((await findOwnOffer()).stockConfirmedAt, '2025-03-25T06:30:00.000Z');
  });

  it('confirms the stock at the stated time', async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();

    await putOffers({ ...OWN_OFFER, quantity: 3, stockConfirmedAt: '2025-04-01T10:00:00+03:00' });

    assert.equal((await findOwnOffer()).stockConfirmedAt, '2025-04-01T07:00:00.000Z');
  });

  it('removes a price that is null', async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();

    await putOffers({ ...OWN_OFFER, price: null });

    assert.equal((await findOwnOffer()).price, null);
  });

  it('adds an offer whose values are spelled as in a file', async () => {
    const { putOffers } = await createStoreFixture();
    const values = { condition: ' مستعمل ', price: '1250,50', currency: 'sar', quantity: '٢' };

    const response = await putOffers({ ...OWN_OFFER, ...values });

    assert.deepEqual(response.body, { added: 1, updated: 0, unchanged: 0, repeated: 0 });
  });

  for (const [change, expectedMessage] of [
    [{ price: '1,250' }, /Row 1, field price, value "1,250": is ambiguous/],
    [{ currency: 'KWD' }, /field price.*must be given when the currency changes/],
    [{ condition: 'used', currency: 'SAR' }, /field quantity.*must not be empty/],
    [{ stockConfirmedAt: '2099-01-01' }, /field stockConfirmedAt.*in the future/],
    [{ qty: 3 }, /Unrecognized key: "qty"/],
  ]) {
    it(`rejects ${JSON.stringify(change)} with the cause`, async () => {
      const { putOffers } = await createStoreFixture();

      const response = await putOffers({ ...OWN_OFFER, ...change });

      assert.match(response.body.error.message, expectedMessage);
    });
  }

  it("accepts the store's branch id in another case", async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();

    await putOffers({ ...OWN_OFFER, branchId: 'SAHM-Olaya', price: 199.5 });

    assert.equal((await findOwnOffer()).price, 199.5);
  });

  it('applies no item when one is invalid', async () => {
    const { putOffers, findOwnOffer } = await createStoreFixture();

    await putOffers({ ...OWN_OFFER, price: 1 }, { ...OWN_OFFER, sku: 'unknown' });

    assert.equal((await findOwnOffer()).price, 185.5);
  });

  it("refuses another store's branch", async () => {
    const { putOffers } = await createStoreFixture();

    const response = await putOffers(OWN_OFFER, { ...FOREIGN_OFFER, price: 1 });

    assert.equal(formatFailure(response), '403 forbidden');
  });

  it("refuses a guest's token", async () => {
    const guest = await createGuestClient();

    const response = await guest.put('/store/offers', { items: [OWN_OFFER] });

    assert.equal(response.status, 401);
  });

  it('refuses a revoked token', async () => {
    const { putOffers, dependencies } = await createStoreFixture();
    revokeStoreTokens(dependencies, 'sahm');

    const response = await putOffers(OWN_OFFER);

    assert.equal(response.status, 401);
  });
});

describe('DELETE /store/offers', () => {
  it('removes the offer from search at once', async () => {
    const { deleteOffer, findOwnOffer } = await createStoreFixture();

    await deleteOffer(OWN_OFFER);

    assert.equal(await findOwnOffer(), undefined);
  });

  it("refuses another store's offer", async () => {
    const { deleteOffer } = await createStoreFixture();

    assert.equal(formatFailure(await deleteOffer(FOREIGN_OFFER)), '403 forbidden');
  });
});

describe('while an import holds the write lock', () => {
  it("a store's update gets status 503 with Retry-After", async (testContext) => {
    const { putOffers } = await createLockedFixture(testContext);

    const { status, headers } = await putOffers({ ...OWN_OFFER, price: 1 });

    assert.deepEqual([status, headers.get('Retry-After')], [503, '5']);
  });

  it('search answers from the committed data', async (testContext) => {
    const { findOwnOffer } = await createLockedFixture(testContext);

    assert.equal((await findOwnOffer()).price, 185.5);
  });

  it('a guest saves a vehicle', async (testContext) => {
    const guest = await createGuestClient(await createLockedFixture(testContext));

    assert.equal((await guest.post('/vehicles', buildVehicle())).status, 201);
  });

  it('a server starts', async (testContext) => {
    const { dataDirectory } = (await createLockedFixture(testContext)).dependencies.config;

    const { app } = createTestServer({ environment: { DATA_DIRECTORY: dataDirectory } });

    assert.equal((await app.request('/health')).status, 200);
  });
});

import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { createQuoteFixture, putReply, sendQuote } from './support';
import { revokeStoreTokens } from '../../src/stores/storeTokens';
import { createGuestClient } from '../support/testServer';
import { buildVehicle, CAMRY_VIN } from '../support/vehicles';

let server, buyer, najd, wadi;
beforeEach(async () => {
  ({ server, buyer, najd, wadi } = await createQuoteFixture());
});

async function listStoreQuotes(storeClient) {
  return (await storeClient.get('/store/quotes')).body.items;
}

describe('GET /store/quotes', () => {
  it('shows the request without coordinates, e-mail, nickname or session id', async () => {
    await buyer.patch('/sessions/me', { contactEmail: 'noor@example.com' });
    const { body: vehicle } = await buyer.post('/vehicles', buildVehicle({ nickname: 'Mine' }));
    const fields = { oeNumber: '81150-06E00', contactName: 'Noor', contactPhone: '+966501234567' };
    const { id, createdAt } = await sendQuote(buyer, { ...fields, vehicleId: vehicle.id });

    const [storeQuote] = await listStoreQuotes(wadi);

    assert.deepEqual(storeQuote, {
      ...fields,
      id,
      createdAt,
      description: 'Left headlight',
      photoKeys: [],
      vehicle: {
        vin: CAMRY_VIN,
        make: 'Toyota',
        model: 'Camry',
        year: 2018,
        engine: null,
        makeName: { en: 'Toyota', ar: 'تويوتا' },
        modelName: { en: 'Camry', ar: 'كامري' },
        bodyType: 'sedan',
      },
      branches: [{ branchId: 'wadi-main', distanceKm: 18, reply: null }],
    });
  });

  it('lists only the branches within the radius, nearest first', async () => {
    await sendQuote(buyer);

    const [{ branches }] = await listStoreQuotes(najd);

    assert.deepEqual(
      branches.map((branch) => branch.branchId),
      ['najd-near', 'najd-middle'],
    );
  });

  it('includes a branch exactly on the radius', async () => {
    await sendQuote(buyer, { radiusKm: 40 });

    const [{ branches }] = await listStoreQuotes(najd);

    assert.equal(branches.at(-1).branchId, 'najd-far');
  });

  it("omits a request that reaches none of the store's branches", async () => {
    await sendQuote(buyer, { radiusKm: 18 });

    assert.deepEqual(await listStoreQuotes(wadi), []);
  });

  it('omits a closed request', async () => {
    const { id } = await sendQuote(buyer);

    await buyer.post(`/quotes/${id}/close`);

    assert.deepEqual(await listStoreQuotes(najd), []);
  });

  it("shows the store's own reply", async () => {
    const { body: reply } = await putReply(najd, (await sendQuote(buyer)).id);

    const [{ branches }] = await listStoreQuotes(najd);

    assert.deepEqual(branches[0].reply, reply);
  });

  it('does not change when another store replies', async () => {
    const { id } = await sendQuote(buyer);
    const expectedQuotes = await listStoreQuotes(wadi);

    await putReply(najd, id);

    assert.deepEqual(await listStoreQuotes(wadi), expectedQuotes);
  });

  it('pages through every request once, newest first', async () => {
    const expectedIds = [];
    for (let buyerIndex = 0; buyerIndex < 6; buyerIndex += 1) {
      const client = await createGuestClient(server);
      for (let index = 0; index < 9; index += 1) expectedIds.unshift((await sendQuote(client)).id);
    }

    const { body: firstPage } = await najd.get('/store/quotes');
    const { body: lastPage } = await najd.get('/store/quotes', { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map((quote) => quote.id);
    assert.deepEqual([ids, lastPage.nextCursor], [expectedIds, undefined]);
  });
});

describe('tokens', () => {
  for (const [method, path] of [
    ['get', '/store/quotes'],
    ['put', '/store/quotes/any/reply'],
  ]) {
    it(`rejects a guest token on ${method} ${path}`, async () => {
      assert.equal((await buyer[method](path)).status, 401);
    });
  }

  for (const [method, path] of [
    ['get', '/quotes'],
    ['post', '/quotes'],
    ['get', '/quotes/reach'],
    ['get', '/quotes/any'],
    ['post', '/quotes/any/close'],
    ['post', '/media'],
    ['delete', '/sessions/me'],
  ]) {
    it(`rejects a store token on ${method} ${path}`, async () => {
      assert.equal((await najd[method](path)).status, 401);
    });
  }

  it('rejects a revoked store token', async () => {
    revokeStoreTokens(server.dependencies, 'najd');

    assert.equal((await najd.get('/store/quotes')).status, 401);
  });
});

import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { quoteDetailSchema } from '@/core/schemas/quotes';

import {
  buildQuote,
  BUYER_LOCATION,
  createQuoteFixture,
  formatFailure,
  putReply,
  sendQuote,
  uploadPhoto,
} from './support';
import { createGuestClient } from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

let server, buyer, najd, wadi;
beforeEach(async () => {
  ({ server, buyer, najd, wadi } = await createQuoteFixture());
});

describe('POST /quotes', () => {
  it('answers 201 with a quote whose status is sent', async () => {
    const { status, body } = await buyer.post('/quotes', buildQuote());

    assert.deepEqual([status, quoteDetailSchema.parse(body).status], [201, 'sent']);
  });

  it('counts each store within the radius once', async () => {
    assert.equal((await sendQuote(buyer)).storeCount, 2);
  });

  it('keeps the order of photoKeys', async () => {
    const photoKeys = [await uploadPhoto(buyer), await uploadPhoto(buyer)].reverse();

    const quote = await sendQuote(buyer, { photoKeys });

    assert.deepEqual(quote.photoKeys, photoKeys);
  });

  it("does not add the session's contact details to a request that omits them", async () => {
    await buyer.patch('/sessions/me', { contactName: 'Noor', contactPhone: '+966501234567' });

    const quote = await sendQuote(buyer);

    assert.deepEqual([quote.contactName, quote.contactPhone], [null, null]);
  });

  it('keeps its copy of a vehicle that is deleted later', async () => {
    const { body: vehicle } = await buyer.post('/vehicles', buildVehicle());
    const quote = await sendQuote(buyer, { vehicleId: vehicle.id });

    await buyer.delete(`/vehicles/${vehicle.id}`);

    const { body } = await buyer.get(`/quotes/${quote.id}`);
    assert.deepEqual([body.vehicleId, body.vehicle.modelName.ar], [null, 'كامري']);
  });

  it("rejects another session's vehicle", async () => {
    const otherBuyer = await createGuestClient(server);
    const { body: vehicle } = await otherBuyer.post('/vehicles', buildVehicle());

    const response = await buyer.post('/quotes', buildQuote({ vehicleId: vehicle.id }));

    assert.equal(formatFailure(response), '422 vehicle_not_found');
  });

  for (const [field, value] of [
    ['description', ' \u200f '],
    ['radiusKm', 0],
    ['lat', 91],
    ['photoKeys', ['a', 'b', 'c', 'd']],
    ['contactPhone', '12'],
  ]) {
    it(`names an invalid ${field}`, async () => {
      const response = await buyer.post('/quotes', buildQuote({ [field]: value }));

      assert.match(response.body.error.message, new RegExp(`^${field}: `));
    });
  }
});

describe('GET /quotes', () => {
  it("lists only the session's own quotes, newest first", async () => {
    await sendQuote(buyer, { description: 'first' });
    await sendQuote(await createGuestClient(server), { description: 'foreign' });
    await sendQuote(buyer, { description: 'second' });

    const { body } = await buyer.get('/quotes');

    assert.deepEqual(
      body.items.map((quote) => quote.description),
      ['second', 'first'],
    );
  });

  it('summarises the replies of an answered quote', async () => {
    const { id } = await sendQuote(buyer);
    await putReply(najd, id);
    await putReply(wadi, id, { branchId: 'wadi-main', price: 620.5 });

    const [{ status, replyCount, lowestPrice }] = (await buyer.get('/quotes')).body.items;

    assert.deepEqual(
      [status, replyCount, lowestPrice],
      ['answered', 2, { amount: 620.5, currency: 'SAR' }],
    );
  });
});

describe('GET /quotes/:id', () => {
  it('lists replies by price, each with its store and distance', async () => {
    const { id } = await sendQuote(buyer);
    await putReply(najd, id);
    await putReply(wadi, id, { branchId: 'wadi-main', price: 620 });

    const { replies } = quoteDetailSchema.parse((await buyer.get(`/quotes/${id}`)).body);

    const summaries = replies.map(
      (reply) => `${reply.store.id} ${reply.price} ${reply.distanceKm}`,
    );
    assert.deepEqual(summaries, ['wadi 620 18.3', 'najd 890 2.4']);
  });

  it('does not compare prices in different currencies', async () => {
    const { id } = await sendQuote(buyer);
    await putReply(najd, id);
    await putReply(wadi, id, { branchId: 'wadi-main', price: 95.125, currency: 'KWD' });

    const { body } = await buyer.get(`/quotes/${id}`);

    assert.deepEqual(body.lowestPrice, { amount: 890, currency: 'SAR' });
  });

  it("answers 404 for another session's quote", async () => {
    const { id } = await sendQuote(await createGuestClient(server));

    assert.equal((await buyer.get(`/quotes/${id}`)).status, 404);
  });
});

describe('POST /quotes/:id/close', () => {
  it('closes the quote and keeps its replies', async () => {
    const { id } = await sendQuote(buyer);
    await putReply(najd, id);

    await buyer.post(`/quotes/${id}/close`);

    const { body } = await buyer.get(`/quotes/${id}`);
    assert.deepEqual([body.status, body.replies.length], ['closed', 1]);
  });

  it('gives the same result when it is repeated', async () => {
    const { id } = await sendQuote(buyer);
    const firstResponse = await buyer.post(`/quotes/${id}/close`);

    const response = await buyer.post(`/quotes/${id}/close`);

    assert.deepEqual([response.status, response.body], [200, firstResponse.body]);
  });

  it("answers 404 for another session's quote", async () => {
    const { id } = await sendQuote(await createGuestClient(server));

    assert.equal((await buyer.post(`/quotes/${id}/close`)).status, 404);
  });
});

describe('GET /quotes/reach', () => {
  it('counts the stores within each radius', async () => {
    const { body } = await buyer.get('/quotes/reach', BUYER_LOCATION);

    const counts = Object.fromEntries(body.items.map((item) => [item.radiusKm, item.storeCount]));
    assert.deepEqual(counts, { 5: 1, 10: 1, 25: 2, 50: 2, 100: 2, 200: 3 });
  });

  it('rejects a request without coordinates', async () => {
    assert.equal(formatFailure(await buyer.get('/quotes/reach')), '422 invalid_input');
  });
});

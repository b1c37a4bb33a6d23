import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { HOUR_MS } from '@/core/time';
import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { buildQuote, createQuoteFixture, formatFailure, uploadPhoto } from './support';
import { createGuestClient } from '../support/testServer';

const KEY_HEADER = { 'Idempotency-Key': 'draft-1' };

let server, clock, buyer;
beforeEach(async () => {
  ({ server, clock, buyer } = await createQuoteFixture());
});

function postQuotes(count, headers) {
  return Promise.all(times(count, () => buyer.post('/quotes', buildQuote(), headers)));
}

describe('the daily limit', () => {
  it('accepts exactly 10 of 25 concurrent requests', async () => {
    const responses = await postQuotes(25);

    assert.deepEqual(countBy(responses, 'status'), { 201: 10, 429: 15 });
  });

  it('says when the oldest request of the day expires', async () => {
    await postQuotes(1);
    clock.time += 4 * HOUR_MS;
    await postQuotes(9);

    const [{ body, headers }] = await postQuotes(1);

    assert.equal(body.retryAt, '2026-06-02T12:00:00.000Z');
    assert.equal(headers.get('Retry-After'), String(20 * 60 * 60));
  });

  it('accepts one more request at retryAt', async () => {
    await postQuotes(1);
    clock.time += HOUR_MS;
    await postQuotes(9);
    clock.time += 23 * HOUR_MS;

    const responses = await postQuotes(2);

    assert.deepEqual(countBy(responses, 'status'), { 201: 1, 429: 1 });
  });

  it('counts closed requests', async () => {
    const [{ body: quote }] = await postQuotes(10);
    await buyer.post(`/quotes/${quote.id}/close`);

    const [response] = await postQuotes(1);

    assert.equal(formatFailure(response), '429 quote_limit_reached');
  });

  it('does not affect another session', async () => {
    await postQuotes(10);
    const otherBuyer = await createGuestClient(server);

    assert.equal((await otherBuyer.post('/quotes', buildQuote())).status, 201);
  });
});

describe('a repeated Idempotency-Key', () => {
  it('returns the first result although its photos are attached by then', async () => {
    const newQuote = buildQuote({ photoKeys: [await uploadPhoto(buyer)] });
    const firstResponse = await buyer.post('/quotes', newQuote, KEY_HEADER);

    const response = await buyer.post('/quotes', newQuote, KEY_HEADER);

    assert.deepEqual([response.status, response.body], [201, firstResponse.body]);
  });

  it('creates one quote from concurrent requests', async () => {
    await postQuotes(5, KEY_HEADER);

    const { body } = await buyer.get('/quotes');

    assert.deepEqual(
      body.items.map((quote) => quote.idempotencyKey),
      ['draft-1'],
    );
  });

  it('uses none of the daily limit', async () => {
    await postQuotes(12, KEY_HEADER);

    const responses = await postQuotes(9);

    assert.deepEqual(countBy(responses, 'status'), { 201: 9 });
  });

  it('succeeds after the daily limit is reached', async () => {
    await postQuotes(1, KEY_HEADER);
    await postQuotes(9);

    const [response] = await postQuotes(1, KEY_HEADER);

    assert.equal(response.status, 201);
  });

  it("never returns another session's quote", async () => {
    await postQuotes(1, KEY_HEADER);
    const otherBuyer = await createGuestClient(server);

    const { body } = await otherBuyer.post('/quotes', buildQuote(), KEY_HEADER);

    assert.equal(body.sessionId, otherBuyer.sessionId);
  });

  it('creates the quote when the first request was rejected', async () => {
    await buyer.post('/quotes', buildQuote({ photoKeys: ['expired'] }), KEY_HEADER);
    const photoKeys = [await uploadPhoto(buyer)];

    const { body } = await buyer.post('/quotes', buildQuote({ photoKeys }), KEY_HEADER);

    assert.deepEqual(body.photoKeys, photoKeys);
  });
});

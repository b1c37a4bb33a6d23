import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { HOUR_MS } from '@/core/time';

import { createQuoteFixture, formatFailure, putReply, sendQuote } from './support';

describe('PUT /store/quotes/:id/reply', () => {
  let clock, buyer, najd, quoteId;
  beforeEach(async () => {
    ({ clock, buyer, najd } = await createQuoteFixture());
    quoteId = (await sendQuote(buyer)).id;
  });

  async function getQuote() {
    return (await buyer.get(`/quotes/${quoteId}`)).body;
  }

  it("replaces the branch's earlier reply", async () => {
    await putReply(najd, quoteId, { note: 'Ready today' });

    await putReply(najd, quoteId, { price: 850 });

    const { replies } = await getQuote();
    assert.deepEqual(
      replies.map((reply) => [reply.price, reply.note]),
      [[850, null]],
    );
  });

  it('keeps one reply for each branch', async () => {
    await putReply(najd, quoteId);

    await putReply(najd, quoteId, { branchId: 'najd-middle' });

    assert.equal((await getQuote()).replyCount, 2);
  });

  for (const [title, price, expectedTime] of [
    ['advances lastReplyAt for an edit', 850, '2026-06-01T13:00:00.000Z'],
    ['keeps lastReplyAt for a repeated reply', 890, '2026-06-01T12:00:00.000Z'],
  ]) {
    it(title, async () => {
      await putReply(najd, quoteId, { price: 890 });
      clock.time += HOUR_MS;

      await putReply(najd, quoteId, { price });

      assert.equal((await getQuote()).lastReplyAt, expectedTime);
    });
  }

  it('keeps the three decimals of a KWD price', async () => {
    const { body } = await putReply(najd, quoteId, { price: 12.345, currency: 'kwd' });

    assert.deepEqual([body.price, body.currency], [12.345, 'KWD']);
  });

  for (const [title, overrides, expectedFailure] of [
    ["another store's branch", { branchId: 'wadi-main' }, '403 forbidden'],
    ['an unknown branch', { branchId: 'unknown' }, '403 forbidden'],
    ['a branch outside the radius', { branchId: 'najd-far' }, '403 branch_out_of_range'],
    ['a price of 0', { price: 0 }, '422 invalid_input'],
    ['three decimals in SAR', { price: 10.005 }, '422 invalid_input'],
    ['an unknown currency', { currency: 'SRA' }, '422 invalid_input'],
    ['an unknown condition', { condition: 'mint' }, '422 invalid_input'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, '422 invalid_input'],
  ]) {
    it(`answers ${expectedFailure} for ${title}`, async () => {
      assert.equal(formatFailure(await putReply(najd, quoteId, overrides)), expectedFailure);
    });
  }

  it('answers 409 for a closed request', async () => {
    await buyer.post(`/quotes/${quoteId}/close`);

    assert.equal(formatFailure(await putReply(najd, quoteId)), '409 quote_closed');
  });

  it("answers 404 for a deleted session's request", async () => {
    await buyer.delete('/sessions/me');

    assert.equal(formatFailure(await putReply(najd, quoteId)), '404 not_found');
  });
});

import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { HOUR_MS } from '@/core/time';
import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { startGuestDataCleanup } from '../../src/sessions/cleanup';
import {
  buildQuote,
  createQuoteFixture,
  formatFailure,
  listMediaFiles,
  postPhoto,
  sendQuote,
  uploadPhoto,
} from '../quotes/support';
import { createClient, createGuestClient } from '../support/testServer';

let server, clock, buyer, najd, distant, key;
beforeEach(async () => {
  ({ server, clock, buyer, najd, distant } = await createQuoteFixture());
  key = await uploadPhoto(buyer);
});

async function getPhotoStatus(client) {
  return (await client.get(`/media/${key}`)).status;
}

function attachPhoto(client) {
  return client.post('/quotes', buildQuote({ photoKeys: [key] }));
}

describe('GET /media/:key', () => {
  it('forbids caching the photo', async () => {
    const { headers } = await buyer.get(`/media/${key}`);

    assert.equal(headers.get('Cache-Control'), 'no-store');
  });

  it('answers 401 without a token', async () => {
    assert.equal(await getPhotoStatus(createClient(server.app)), 401);
  });

  it('answers 404 to another session', async () => {
    assert.equal(await getPhotoStatus(await createGuestClient(server)), 404);
  });

  it('answers 404 to a store before the photo is attached', async () => {
    assert.equal(await getPhotoStatus(najd), 404);
  });

  it('answers 200 to a store that received the quote', async () => {
    await attachPhoto(buyer);

    assert.equal(await getPhotoStatus(najd), 200);
  });

  it('answers 404 to a store outside the radius', async () => {
    await attachPhoto(buyer);

    assert.equal(await getPhotoStatus(distant), 404);
  });

  it('answers 404 to a store after the quote is closed', async () => {
    const { body: quote } = await attachPhoto(buyer);

    await buyer.post(`/quotes/${quote.id}/close`);

    assert.equal(await getPhotoStatus(najd), 404);
  });

  it('does not read a key as a path', async () => {
    const response = await buyer.get(`/media/${encodeURIComponent(`../media/${key}`)}`);

    assert.equal(response.status, 404);
  });
});

describe('attaching a photo', () => {
  it("rejects another session's key", async () => {
    const response = await attachPhoto(await createGuestClient(server));

    assert.equal(formatFailure(response), '422 photo_not_found');
  });

  it('rejects a key that is 24 hours old', async () => {
    clock.time += 24 * HOUR_MS;

    assert.equal(formatFailure(await attachPhoto(buyer)), '422 photo_not_found');
  });

  it('rejects a key that another quote has', async () => {
    await attachPhoto(buyer);

    assert.equal(formatFailure(await attachPhoto(buyer)), '422 photo_not_found');
  });

  it('leaves the valid keys of a rejected request usable', async () => {
    await sendQuote(buyer, { photoKeys: [key, 'unknown'] });

    assert.equal((await attachPhoto(buyer)).status, 201);
  });
});

describe('unattached uploads', () => {
  function postPhotos(count) {
    return Promise.all(times(count, () => postPhoto(buyer)));
  }

  it('are capped at 30 a session under concurrent requests', async () => {
    const responses = await postPhotos(32);

    assert.deepEqual(countBy(responses, 'status'), { 201: 29, 429: 3 });
  });

  it('stop counting against the cap once attached', async () => {
    await postPhotos(29);

    await attachPhoto(buyer);

    assert.equal((await postPhoto(buyer)).status, 201);
  });

  it('leave no file when the row cannot be written', async () => {
    const expectedFiles = listMediaFiles(server);
    server.dependencies.guests.$client.pragma('query_only = ON');

    await postPhoto(buyer);

    assert.deepEqual(listMediaFiles(server), expectedFiles);
  });
});

describe('the cleanup', () => {
  async function runCleanupAfter(hourCount) {
    clock.time += hourCount * HOUR_MS;
    await startGuestDataCleanup(server.dependencies);
  }

  it('removes the files of an unattached upload after 24 hours', async () => {
    await runCleanupAfter(24);

    assert.deepEqual(listMediaFiles(server), []);
  });

  it('keeps a more recent upload', async () => {
    await runCleanupAfter(23);

    assert.equal(await getPhotoStatus(buyer), 200);
  });

  it('keeps an attached photo', async () => {
    await attachPhoto(buyer);

    await runCleanupAfter(48);

    assert.equal(await getPhotoStatus(buyer), 200);
  });

  it('runs again at each interval', async (context) => {
    const setIntervalMock = context.mock.method(globalThis, 'setInterval');
    await runCleanupAfter(23);
    const [runCleanup, intervalMs] = setIntervalMock.mock.calls[0].arguments;
    clock.time += intervalMs;

    await runCleanup();

    assert.deepEqual(listMediaFiles(server), []);
  });
});

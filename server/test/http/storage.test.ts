import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DATABASE_NAMES, openDatabase } from '../../src/db/database';
import { buildQuote, formatFailure, uploadPhoto } from '../quotes/support';
import {
  createGuestClient,
  createTemporaryDirectory,
  createTestServer,
} from '../support/testServer';

/** Returns a guest whose next quote request needs a page that the database cannot add. */
async function createFullDatabaseFixture() {
  const server = createTestServer();
  const client = server.dependencies.guests.$client;
  const guest = await createGuestClient(server);
  const description = '€'.repeat(1000);
  await guest.post('/quotes', buildQuote({ description }));
  const quote = buildQuote({ description, photoKeys: [await uploadPhoto(guest)] });
  client.pragma(`max_page_count = ${client.pragma('page_count', { simple: true })}`);
  return { guest, quote, freeSpace: () => client.pragma('max_page_count = 1000000') };
}

describe('a write to a full database', () => {
  it('gets status 507', async () => {
    const { guest, quote } = await createFullDatabaseFixture();

    assert.equal(formatFailure(await guest.post('/quotes', quote)), '507 storage_full');
  });

  it('stores no record', async () => {
    const { guest, quote } = await createFullDatabaseFixture();

    await guest.post('/quotes', quote);

    assert.equal((await guest.get('/quotes')).body.items.length, 1);
  });

  it('succeeds with the same photo once there is space', async () => {
    const { guest, quote, freeSpace } = await createFullDatabaseFixture();
    await guest.post('/quotes', quote);

    freeSpace();

    assert.deepEqual((await guest.post('/quotes', quote)).body.photoKeys, quote.photoKeys);
  });
});

describe('openDatabase', () => {
  for (const name of DATABASE_NAMES) {
    it(`refuses a ${name} database of a newer release`, () => {
      const dataDirectory = createTemporaryDirectory();
      openDatabase(dataDirectory, name).$client.exec(
        'UPDATE __drizzle_migrations SET created_at = created_at + 1',
      );

      assert.throws(() => openDatabase(dataDirectory, name), /written by a newer release/);
    });
  }
});

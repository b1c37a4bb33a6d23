import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { addPersonalData, listValuesOnDisk } from './support';
import { startGuestDataCleanup } from '../../src/sessions/cleanup';
import { createQuoteFixture, listMediaFiles, sendQuote, uploadPhoto } from '../quotes/support';
import { createGuestClient, createTestServer } from '../support/testServer';
import { buildVehicle, buildVin } from '../support/vehicles';

let server, buyer, najd, personalValues;
beforeEach(async () => {
  ({ server, buyer, najd } = await createQuoteFixture());
  personalValues = await addPersonalData({ buyer, najd });
});

/** Reads the table names from the database, so a new table is covered without a change here. */
function listGuestTables({ hasRows }) {
  const client = server.dependencies.guests.$client;
  return client
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all()
    .filter((name) => !/^(sqlite_|__drizzle)/.test(name))
    .filter((name) => Boolean(client.prepare(`SELECT 1 FROM "${name}"`).get()) === hasRows);
}

describe('the deletion fixture', () => {
  it('fills every table of the guests database', () => {
    assert.deepEqual(listGuestTables({ hasRows: false }), []);
  });

  it('puts every personal value on disk', () => {
    assert.deepEqual(listValuesOnDisk(server, personalValues), personalValues);
  });
});

describe('DELETE /sessions/me', () => {
  it('answers 204', async () => {
    assert.equal((await buyer.delete('/sessions/me')).status, 204);
  });

  it('leaves no row in any table', async () => {
    await buyer.delete('/sessions/me');

    assert.deepEqual(listGuestTables({ hasRows: true }), []);
  });

  it('leaves no photo, thumbnail or unattached upload', async () => {
    await buyer.delete('/sessions/me');

    assert.deepEqual(listMediaFiles(server), []);
  });

  it('leaves no personal value in the data directory', async () => {
    await buyer.delete('/sessions/me');

    assert.deepEqual(listValuesOnDisk(server, personalValues), []);
  });

  it('leaves no value that was edited or deleted earlier', async () => {
    const [contactName, nickname, vin] = ['Earlier name', 'Sold car', buildVin(7)];
    await buyer.patch('/sessions/me', { contactName });
    await buyer.patch('/sessions/me', { contactName: null });
    const { body: vehicle } = await buyer.post('/vehicles', buildVehicle({ vin, nickname }));
    await buyer.delete(`/vehicles/${vehicle.id}`);

    await buyer.delete('/sessions/me');

    assert.deepEqual(listValuesOnDisk(server, [contactName, nickname, vin]), []);
  });

  it('leaves no copy that secure_delete missed', async () => {
    server.dependencies.guests.$client.pragma('secure_delete = OFF');

    await buyer.delete('/sessions/me');

    assert.deepEqual(listValuesOnDisk(server, personalValues), []);
  });

  it('makes the token invalid', async () => {
    await buyer.delete('/sessions/me');

    assert.equal((await buyer.get('/sessions/me')).status, 401);
  });

  it('hides the quotes from stores', async () => {
    await buyer.delete('/sessions/me');

    assert.deepEqual((await najd.get('/store/quotes')).body.items, []);
  });

  it('changes nothing of another session', async () => {
    const otherBuyer = await createGuestClient(server);
    await otherBuyer.post('/vehicles', buildVehicle());
    const key = await uploadPhoto(otherBuyer);
    await sendQuote(otherBuyer, { photoKeys: [key] });
    const paths = ['/sessions/me', '/vehicles', '/quotes', `/media/${key}`];
    const readBodies = () =>
      Promise.all(paths.map(async (path) => (await otherBuyer.get(path)).body));
    const expectedBodies = await readBodies();

    await buyer.delete('/sessions/me');

    assert.deepEqual(await readBodies(), expectedBodies);
  });
});

describe('the start after a crash between the rows and the files', () => {
  beforeEach(async () => {
    const { guests, config } = server.dependencies;
    guests.$client.exec('DELETE FROM sessions');
    const { dependencies } = createTestServer({
      environment: { DATA_DIRECTORY: config.dataDirectory },
    });
    await startGuestDataCleanup(dependencies);
  });

  it('removes the photos', () => {
    assert.deepEqual(listMediaFiles(server), []);
  });

  it('leaves no personal value in the data directory', () => {
    assert.deepEqual(listValuesOnDisk(server, personalValues), []);
  });
});

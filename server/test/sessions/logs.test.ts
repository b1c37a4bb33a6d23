import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { pino } from 'pino';

import { addPersonalData } from './support';
import { BUYER_LOCATION, createQuoteFixture, sendQuote } from '../quotes/support';
import { buildVehicle, CAMRY_VIN } from '../support/vehicles';

async function createLoggedFixture() {
  const lines = [];
  const logger = pino({ base: null }, { write: (line) => lines.push(line) });
  return { ...(await createQuoteFixture({ logger })), readLog: () => lines.join('') };
}

describe('the log', () => {
  it('holds no token, contact detail, VIN, coordinates or search text', async () => {
    const { buyer, najd, readLog } = await createLoggedFixture();
    const personalValues = await addPersonalData({ buyer, najd });
    await buyer.post('/vehicles/decode', { vin: CAMRY_VIN });
    await buyer.post('/vehicles', buildVehicle({ vin: CAMRY_VIN }));
    await buyer.get('/parts', { q: 'alternator', ...BUYER_LOCATION });
    await buyer.get('/places', { q: 'Unaizah' });
    await buyer.get('/quotes/reach', BUYER_LOCATION);
    await buyer.get(`/unknown/${CAMRY_VIN}`);
    await buyer.delete('/sessions/me');

    const log = readLog();

    const requestValues = [buyer.token, najd.token, 'alternator', 'Unaizah'];
    const values = [...personalValues, ...requestValues, ...Object.values(BUYER_LOCATION)];
    assert.match(log, /"route":"\/places"/);
    assert.deepEqual(
      values.filter((value) => log.includes(value)),
      [],
    );
  });

  it('holds no value of a request whose query fails', async () => {
    const { server, buyer, readLog } = await createLoggedFixture();
    server.dependencies.guests.$client.pragma('query_only = ON');

    await sendQuote(buyer, { description: 'Private description' });

    assert.match(readLog(), /request failed/);
    assert.doesNotMatch(readLog(), /Private description/);
  });
});

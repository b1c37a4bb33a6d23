import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { formatFailure } from '../quotes/support';
import { createClient, createGuestClient, createTestServer } from '../support/testServer';

const LIMIT = 3;

function createLimitedServer(environment) {
  return createTestServer({ environment: { RATE_LIMIT_PER_MINUTE: `${LIMIT}`, ...environment } });
}

async function exhaustLimit(sendRequest) {
  for (let index = 0; index < LIMIT; index += 1) await sendRequest(index);
}

function postSession({ app }, { remoteAddress = '192.0.2.1', forwardedFor = '' } = {}) {
  const init = { method: 'POST', headers: { 'X-Forwarded-For': forwardedFor } };
  return app.request('/sessions', init, { incoming: { socket: { remoteAddress } } });
}

describe('the request limit', () => {
  async function createLimitedGuest(server = createLimitedServer()) {
    const guest = await createGuestClient(server);
    await exhaustLimit(() => guest.get('/vehicles'));
    return guest;
  }

  it('rejects the next request with status 429', async () => {
    const guest = await createLimitedGuest();

    assert.equal(formatFailure(await guest.get('/vehicles')), '429 rate_limited');
  });

  it('gives the rest of the minute as Retry-After', async ({ mock }) => {
    mock.timers.enable({ apis: ['Date'] });
    const guest = await createLimitedGuest();

    mock.timers.tick(15_000);

    assert.equal((await guest.get('/vehicles')).headers.get('Retry-After'), '45');
  });

  it('accepts requests again after a minute', async ({ mock }) => {
    mock.timers.enable({ apis: ['Date'] });
    const guest = await createLimitedGuest();

    mock.timers.tick(60_000);

    assert.equal((await guest.get('/vehicles')).status, 200);
  });

  it('does not affect another session at the same address', async () => {
    const server = createLimitedServer();
    await createLimitedGuest(server);

    const otherGuest = await createGuestClient(server);

    assert.equal((await otherGuest.get('/vehicles')).status, 200);
  });

  it('counts invalid tokens by their address', async () => {
    const { app } = createLimitedServer();

    await exhaustLimit((index) => createClient(app, `token-${index}`).get('/vehicles'));

    assert.equal((await createClient(app, 'token').get('/vehicles')).status, 429);
  });
});

describe('the session limit', () => {
  it('lasts longer than the request limit', async ({ mock }) => {
    mock.timers.enable({ apis: ['Date'] });
    const server = createLimitedServer();
    await exhaustLimit(() => postSession(server));

    mock.timers.tick(60_000);

    assert.equal((await postSession(server)).headers.get('Retry-After'), '540');
  });

  for (const [trustProxy, source, firstAddress, secondAddress, expectedStatus] of [
    ['false', 'remoteAddress', '192.0.2.1', '192.0.2.2', 201],
    ['false', 'remoteAddress', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 201],
    ['false', 'remoteAddress', '2001:db8::1', '2001:db8:0:1::1', 201],
    ['false', 'remoteAddress', '2001:db8::1', '2001:db8:0:0:a:b:c:d', 429],
    ['false', 'forwardedFor', '203.0.113.1', '203.0.113.2', 429],
    ['true', 'forwardedFor', '203.0.113.1', '203.0.113.2', 201],
    ['true', 'forwardedFor', '203.0.113.1', '203.0.113.2, 203.0.113.1', 429],
  ]) {
    const title = `${source} ${secondAddress} after ${firstAddress} with TRUST_PROXY=${trustProxy}`;
    it(`answers ${expectedStatus} to ${title}`, async () => {
      const server = createLimitedServer({ TRUST_PROXY: trustProxy });
      await exhaustLimit(() => postSession(server, { [source]: firstAddress }));

      const response = await postSession(server, { [source]: secondAddress });

      assert.equal(response.status, expectedStatus);
    });
  }
});

import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { on, once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, describe, it } from 'node:test';

import range from 'lodash/range';
import sharp from 'sharp';

import { spawnEntry } from '../cli/support';
import { postPhoto } from '../quotes/support';
import {
  createClient,
  createGuestClient,
  createTemporaryDirectory,
  createTestServer,
} from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

const WRITE_COUNT_BEFORE_KILL = 100;

const childProcesses = [];
after(() => childProcesses.forEach((child) => child.kill('SIGKILL')));

/** Starts the production entry point. Its `app` sends requests over a socket. */
async function spawnServer(options) {
  const dataDirectory = createTemporaryDirectory();
  const child = spawnEntry('index.ts', [], { dataDirectory, ...options });
  childProcesses.push(child);
  const exitEvent = once(child, 'exit');
  const log = createInterface({ input: child.stdout });

  async function waitForLogEntry(message) {
    for await (const [line] of on(log, 'line')) {
      if (JSON.parse(line).msg === message) return JSON.parse(line);
    }
  }
  const url = `http://127.0.0.1:${(await waitForLogEntry('listening')).port}`;
  const app = { request: (path, init) => fetch(url + path, init) };
  return { app, url, child, exitEvent, dataDirectory, waitForLogEntry };
}

describe('SIGTERM during a request', () => {
  let server;
  let response;
  before(async () => {
    server = await spawnServer();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const openRequest = request(`${server.url}/sessions`, { method: 'POST', headers });
    await once(openRequest, 'continue');
    server.child.kill('SIGTERM');
    await server.waitForLogEntry('stopping');
    [response] = await once(openRequest.end('{}'), 'response');
  });

  it('lets the request finish', () => {
    assert.equal(response.statusCode, 201);
  });

  it('ends the process with code 0', async () => {
    assert.deepEqual(await server.exitEvent, [0, null]);
  });
});

describe('SIGKILL during concurrent writes', () => {
  async function saveVehiclesUntilKilled(server, savedVehicles) {
    for (;;) {
      const guest = await createGuestClient(server);
      const { body } = await guest.post('/vehicles', buildVehicle());
      savedVehicles.push({ token: guest.token, vehicle: body });
      if (savedVehicles.length === WRITE_COUNT_BEFORE_KILL) server.child.kill('SIGKILL');
    }
  }

  it('loses no acknowledged write', async () => {
    const server = await spawnServer();
    const savedVehicles = [];

    await Promise.allSettled(range(16).map(() => saveVehiclesUntilKilled(server, savedVehicles)));
    await server.exitEvent;

    const { app } = createTestServer({ environment: { DATA_DIRECTORY: server.dataDirectory } });
    assert.ok(savedVehicles.length >= WRITE_COUNT_BEFORE_KILL);
    for (const { token, vehicle } of savedVehicles) {
      assert.deepEqual((await createClient(app, token).get('/vehicles')).body.items, [vehicle]);
    }
  });
});

describe('an upload to a full disk', () => {
  let server;
  let response;
  before(async () => {
    server = await spawnServer({ maxFileBlocks: 1024 });
    const raw = { width: 1600, height: 1600, channels: 1 };
    const noiseImage = sharp(randomBytes(raw.width * raw.height), { raw }).jpeg();
    response = await postPhoto(await createGuestClient(server), noiseImage);
  });

  it('gets status 507', () => {
    assert.equal(response.status, 507);
  });

  it('leaves no partial file', () => {
    assert.deepEqual(readdirSync(join(server.dataDirectory, 'media')), []);
  });
});

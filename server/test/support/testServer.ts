import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { openDependencies } from '../../src/dependencies';

const temporaryRoot = mkdtempSync(join(tmpdir(), 'samoola-test-'));
process.on('exit', () => rmSync(temporaryRoot, { recursive: true, force: true }));

/** Creates an empty directory that is removed when the test process exits. */
export function createTemporaryDirectory() {
  return mkdtempSync(join(temporaryRoot, 'data-'));
}

/** Returns a JSON client for `app`. Each method resolves with `{ status, headers, body }`. */
export function createClient(app, token) {
  async function sendRequest(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await app.request(path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    token,
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Builds the real app on an empty data directory. `overrides` replaces dependencies. */
export function createTestServer({ environment, ...overrides } = {}) {
  const config = readConfig({
    DATA_DIRECTORY: createTemporaryDirectory(),
    LOG_LEVEL: 'silent',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
  const dependencies = { ...openDependencies(config), ...overrides };
  return { app: createApp(dependencies), dependencies };
}

export async function createGuestClient({ app } = createTestServer()) {
  const { body } = await createClient(app).post('/sessions');
  return { ...createClient(app, body.token), sessionId: body.id };
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { readConfig } from '../../src/config';
import { formatFailure } from '../quotes/support';
import { createClient, createTestServer } from '../support/testServer';

const { app } = createTestServer();

function requestEncoded(path, acceptEncoding) {
  return app.request(path, { headers: { 'Accept-Encoding': acceptEncoding } });
}

describe('response headers', () => {
  for (const path of ['/health', '/openapi.json', '/vehicles', '/unknown']) {
    it(`forbid content sniffing for ${path}`, async () => {
      const response = await requestEncoded(path, 'gzip');

      assert.equal(response.headers.get('X-Content-Type-Options'), 'nosniff');
    });
  }

  it('forbid caching a token', async () => {
    const response = await createClient(app).post('/sessions');

    assert.equal(response.headers.get('Cache-Control'), 'no-store');
  });

  for (const method of ['GET', 'OPTIONS']) {
    it(`allow no other origin for ${method}`, async () => {
      const headers = { Origin: 'https://example.com' };

      const response = await app.request('/health', { method, headers });

      assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
    });
  }
});

describe('compression', () => {
  it('keeps the content', async () => {
    const expectedText = await (await app.request('/openapi.json')).text();

    const response = await requestEncoded('/openapi.json', 'gzip');

    assert.equal(String(gunzipSync(await response.arrayBuffer())), expectedText);
  });

  for (const [path, acceptEncoding, expectedEncoding] of [
    ['/openapi.json', 'br, gzip', 'gzip'],
    ['/openapi.json', 'gzip;q=0', null],
    ['/health', 'gzip', null],
  ]) {
    it(`uses encoding ${expectedEncoding} for ${path} with "${acceptEncoding}"`, async () => {
      const response = await requestEncoded(path, acceptEncoding);

      assert.equal(response.headers.get('Content-Encoding'), expectedEncoding);
    });
  }
});

describe('a JSON request body', () => {
  it('may be empty where it is optional', async () => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await createClient(app).post('/sessions', undefined, headers);

    assert.equal(response.status, 201);
  });

  it('is rejected over 512 KB', async () => {
    const response = await createClient(app).post('/sessions', { language: 'x'.repeat(600_000) });

    assert.equal(formatFailure(response), '413 payload_too_large');
  });
});

describe('readConfig', () => {
  it('names an invalid setting', () => {
    assert.throws(() => readConfig({ TRUST_PROXY: 'maybe' }), /TRUST_PROXY/);
  });
});

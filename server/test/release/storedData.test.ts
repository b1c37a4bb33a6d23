import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import isMatch from 'lodash/isMatch';

import { createClient, createTemporaryDirectory, createTestServer } from '../support/testServer';

const FIXTURES_DIRECTORY = join(__dirname, '../../../test/release/fixtures');

for (const version of readdirSync(FIXTURES_DIRECTORY)) {
  describe(`the data directory of release ${version}`, () => {
    const fixtureDirectory = join(FIXTURES_DIRECTORY, version);
    const fixture = JSON.parse(readFileSync(join(fixtureDirectory, 'server.json'), 'utf8'));
    const dataDirectory = createTemporaryDirectory();
    cpSync(join(fixtureDirectory, 'server'), dataDirectory, { recursive: true });
    const { app } = createTestServer({ environment: { DATA_DIRECTORY: dataDirectory } });
    const guest = createClient(app, fixture.guestToken);

    for (const { token, path, body: expectedBody } of fixture.requests) {
      it(`answers GET ${path} with every field of that release`, async () => {
        const { body } = await createClient(app, token).get(path);

        assert.ok(isMatch(body, expectedBody), `Received ${JSON.stringify(body)}`);
      });
    }

    for (const query of ['', '?size=thumbnail']) {
      it(`serves GET /media/:key${query}`, async () => {
        const { headers } = await guest.get(`/media/${fixture.photoKey}${query}`);

        assert.equal(headers.get('Content-Type'), 'image/jpeg');
      });
    }

    it('finds its parts', async () => {
      const { body } = await guest.get('/parts', { q: fixture.search.q });

      assert.equal(body.items[0].id, fixture.search.partId);
    });
  });
}

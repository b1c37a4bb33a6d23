import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import range from 'lodash/range';

import { runAdmin } from './support';
import { createStoreToken } from '../../src/stores/storeTokens';
import {
  createImportFixture,
  createOfferFixture,
  getExamplePath,
  writeTemporaryFile,
} from '../imports/support';
import { createClient, createTestServer } from '../support/testServer';

describe('admin import with options, beside a running server', () => {
  let fixture;
  let result;
  before(async () => {
    fixture = await createImportFixture();
    const filePath = writeTemporaryFile(`Code,Title\nR-1,Radiator\nR-2,${'\n,'.repeat(50_000)}`);
    const options = ['--column', 'sku=Code', '--column', 'name_en=Title', '--skip-invalid'];
    result = await runAdmin(fixture, ['import', 'parts', filePath, ...options]);
  });

  it('exits with code 0', () => {
    assert.equal(result.exitCode, 0);
  });

  it('shows its progress', () => {
    assert.equal(result.stderr, '50000 rows read\n');
  });

  it('lists the skipped row', () => {
    assert.match(result.stdout, /Skipped: Row 3, column "Title"/);
  });

  it('ends with the counts', () => {
    assert.equal(result.lastLine, '1 added, 0 updated, 0 unchanged, 0 repeated, 1 skipped');
  });

  it('changes search without a restart', async () => {
    assert.equal((await fixture.searchParts({ q: 'radiator' }))[0].sku, 'R-1');
  });
});

describe('admin import on a full disk', () => {
  let fixture;
  let result;
  before(async () => {
    fixture = await createImportFixture();
    const rows = range(6000).map((index) => `F-${index},Filter ${'x'.repeat(200)}`);
    const filePath = writeTemporaryFile(['sku,name', ...rows].join('\n'));
    result = await runAdmin(fixture, ['import', 'parts', filePath], { maxFileBlocks: 1024 });
  });

  it('exits with code 1', () => {
    assert.equal(result.exitCode, 1);
  });

  it('names the cause', () => {
    assert.match(result.stderr, /The disk is full/);
  });

  it('imports no row', () => {
    assert.deepEqual(fixture.listParts(), []);
  });
});

describe('admin withdraw', () => {
  it('prints what a dry run would delete', async () => {
    const args = ['withdraw', 'parts', getExamplePath('parts'), '--dry-run'];

    const { stdout } = await runAdmin(await createOfferFixture(), args);

    assert.match(stdout, /Dry run: nothing was written.\n3 withdrawn/);
  });
});

describe('admin create-store-token and revoke-store-token', () => {
  let fixture;
  let store;
  before(async () => {
    fixture = await createImportFixture('stores');
    const { lastLine } = await runAdmin(fixture, ['create-store-token', 'sahm']);
    store = createClient(fixture.app, lastLine);
  });

  it('print a working token as the last line', async () => {
    assert.equal((await store.get('/store/quotes')).status, 200);
  });

  it('revoke the tokens of a store', async () => {
    const otherStore = createClient(fixture.app, createStoreToken(fixture.dependencies, 'mirsa'));

    await runAdmin(fixture, ['revoke-store-token', 'mirsa']);

    assert.equal((await otherStore.get('/store/quotes')).status, 401);
  });

  it('accept a store id in another case', async () => {
    const client = createClient(fixture.app, createStoreToken(fixture.dependencies, 'SAHM'));

    assert.equal((await client.get('/store/quotes')).status, 200);
  });

  it('name an unknown store', () => {
    const { dependencies } = createTestServer();

    assert.throws(() => createStoreToken(dependencies, 'unknown'), /received "unknown"/);
  });
});

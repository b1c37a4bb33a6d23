import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createImportFixture, getExamplePath } from './support';
import { importFile, WITHDRAWAL_FORMATS, withdrawFile } from '../../src/imports/importFile';

const ROW_COUNTS = { stores: 3, parts: 3, compatibility: 3, offers: 5, 'vin-patterns': 2 };
const KINDS = Object.keys(ROW_COUNTS);

describe('the example files in docs/examples', () => {
  for (const [index, kind] of KINDS.entries()) {
    it(`add every row of ${kind}`, async () => {
      const { dependencies } = await createImportFixture(...KINDS.slice(0, index));

      const { counts } = await importFile(dependencies, kind, getExamplePath(kind));

      assert.equal(counts.added, ROW_COUNTS[kind]);
    });

    it(`change no row of ${kind} when imported again`, async () => {
      const { dependencies } = await createImportFixture(...KINDS);

      const { counts } = await importFile(dependencies, kind, getExamplePath(kind));

      assert.equal(counts.unchanged, ROW_COUNTS[kind]);
    });
  }

  for (const kind of Object.keys(WITHDRAWAL_FORMATS)) {
    it(`withdraw every row of ${kind}`, async () => {
      const { dependencies } = await createImportFixture(...KINDS);

      const { counts } = await withdrawFile(dependencies, kind, getExamplePath(kind));

      assert.equal(counts.withdrawn, ROW_COUNTS[kind]);
    });
  }
});

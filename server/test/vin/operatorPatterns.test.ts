import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createDecodeClient, fixCheckDigit } from './support';
import { vinPatterns } from '../../src/db/catalogueSchema';
import { openDatabase } from '../../src/db/database';
import { CAMRY_VIN } from '../support/vehicles';

const YARIS_VIN = fixCheckDigit('MR2B19F30H1000000');
const YARIS_PATTERN = { vinPattern: 'MR2[A-C]*9F3', make: 'Toyota', model: 'Yaris' };

/** Decodes `vin` before and after another connection adds `patterns`. Returns the last body. */
async function decodeWithPatterns(vin, patterns) {
  const { server, decodeVin } = await createDecodeClient();
  await decodeVin(vin);
  const catalogue = openDatabase(server.dependencies.config.dataDirectory, 'catalogue');
  const rows = patterns.map((pattern) => ({ yearFrom: 0, yearTo: 9999, ...pattern }));
  catalogue.insert(vinPatterns).values(rows).run();
  return (await decodeVin(vin)).body;
}

describe("an operator's VIN pattern", () => {
  it('applies without a restart', async () => {
    const body = await decodeWithPatterns(YARIS_VIN, [{ ...YARIS_PATTERN, engine: '1.5L' }]);

    assert.deepEqual(body, { make: 'Toyota', model: 'Yaris', year: 2017, engine: '1.5L' });
  });

  it('decodes to the listed names', async () => {
    const pattern = { ...YARIS_PATTERN, make: 'تيوتا', model: 'ياريس' };

    const body = await decodeWithPatterns(YARIS_VIN, [pattern]);

    assert.deepEqual([body.make, body.model], ['Toyota', 'Yaris']);
  });

  it('takes precedence over vPIC', async () => {
    const pattern = { vinPattern: '*T1B11', make: 'Toyota', model: 'Aurion' };

    const body = await decodeWithPatterns(CAMRY_VIN, [pattern]);

    assert.equal(body.model, 'Aurion');
  });

  it('reads the year code inside its year range', async () => {
    const pattern = { ...YARIS_PATTERN, yearFrom: 1985, yearTo: 1990 };

    const body = await decodeWithPatterns(YARIS_VIN, [pattern]);

    assert.equal(body.year, 1987);
  });

  it('does not apply outside its year range', async () => {
    const pattern = { ...YARIS_PATTERN, yearFrom: 2018, yearTo: 2022 };

    const body = await decodeWithPatterns(YARIS_VIN, [pattern]);

    assert.deepEqual(body.suggestion, { make: 'Toyota', year: 2017 });
  });

  it('does not decode when another pattern names another model', async () => {
    const corollaPattern = { vinPattern: 'MR2B', make: 'Toyota', model: 'Corolla' };

    const body = await decodeWithPatterns(YARIS_VIN, [YARIS_PATTERN, corollaPattern]);

    assert.deepEqual(body.suggestion, { make: 'Toyota', year: 2017 });
  });

  it('gives no engine when another pattern names another engine', async () => {
    const body = await decodeWithPatterns(YARIS_VIN, [
      { ...YARIS_PATTERN, engine: '1.5L' },
      { ...YARIS_PATTERN, vinPattern: 'MR2B', engine: '1.3L' },
    ]);

    assert.equal(body.engine, null);
  });

  it('suggests its make when it has no model', async () => {
    const body = await decodeWithPatterns(CAMRY_VIN, [{ vinPattern: '4T1', make: 'Lexus' }]);

    assert.deepEqual(body.suggestion, { make: 'Lexus', year: 2018 });
  });

  it('leaves the model to vPIC when it has none and the makes agree', async () => {
    const body = await decodeWithPatterns(CAMRY_VIN, [{ vinPattern: '4T1', make: 'تويوتا' }]);

    assert.equal(body.model, 'Camry');
  });
});

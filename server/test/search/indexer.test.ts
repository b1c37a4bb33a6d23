import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createVehicleResolver } from '@/core/vehicleResolver';
import cloneDeep from 'lodash/cloneDeep';

import { buildRule, connectGuest, createCatalogue, importRows } from './catalogue';
import { openDependencies } from '../../src/dependencies';
import { readDictionary } from '../../src/search/analysis/dictionaryFiles';
import { computeFingerprint } from '../../src/search/fingerprint';
import { createSearchIndexer } from '../../src/search/indexer';
import { createTestServer } from '../support/testServer';

function restartServer({ config }, overrides) {
  const environment = { DATA_DIRECTORY: config.dataDirectory };
  return connectGuest(createTestServer({ environment, ...overrides }));
}

describe('the search index', () => {
  it('has an import from another connection at once', async () => {
    const { dependencies, findNames } = await createCatalogue([]);
    await findNames('vatra');

    await importRows(openDependencies(dependencies.config), 'parts', [
      { sku: 'B1', name_en: 'Varta battery' },
    ]);

    assert.deepEqual(await findNames('vatra'), ['Varta battery']);
  });

  it('is readable while an import holds the write lock', async () => {
    const { dependencies } = await createCatalogue(['Battery']);
    openDependencies(dependencies.config).catalogue.$client.exec('BEGIN IMMEDIATE');

    const { findNames } = await restartServer(dependencies);

    assert.deepEqual(await findNames('battery'), ['Battery']);
  });

  for (const [column, previousValue, value] of [
    ['name_en', 'Battery', 'Radiator'],
    ['oe_numbers', '11111-11111', '22222-22222'],
  ]) {
    it(`drops the previous ${column} of a changed part`, async () => {
      const part = { sku: 'B1', name_en: 'Battery' };
      const { dependencies, findSkus } = await createCatalogue([
        { ...part, [column]: previousValue },
      ]);

      await importRows(dependencies, 'parts', [{ ...part, [column]: value }]);

      assert.deepEqual([await findSkus(previousValue), await findSkus(value)], [[], ['B1']]);
    });
  }

  it('is rebuilt at start-up when its fingerprint differs', async () => {
    const { dependencies } = await createCatalogue(['Battery']);
    dependencies.catalogue.$client.exec(`
      UPDATE search_state SET fingerprint = 'previous';
      INSERT INTO search_tokens (search_tokens) VALUES ('delete-all');
    `);

    const { findNames } = await restartServer(dependencies);

    assert.deepEqual(await findNames('battery'), ['Battery']);
  });

  it('has a fingerprint that changes with the dictionary', () => {
    const dictionary = readDictionary();

    const changedDictionary = { ...dictionary, terms: dictionary.terms.slice(1) };

    assert.notEqual(computeFingerprint(changedDictionary, []), computeFingerprint(dictionary, []));
  });

  it('applies a new alias of a model to the stored Compatibility rows', async () => {
    const rules = [buildRule('P0', { model: 'Vienta' })];
    const { dependencies } = await createCatalogue(['Battery'], { rules });
    const makes = cloneDeep(dependencies.vehicleResolver.makes);
    createVehicleResolver(makes).findModel('Toyota', 'Camry').aliases.push('Vienta');

    const { findSkus } = await restartServer(dependencies, {
      vehicleResolver: createVehicleResolver(makes),
    });

    assert.deepEqual(await findSkus('camry'), ['P0']);
  });
});

describe('inferCategory', () => {
  for (const [nameAr, nameEn, category] of [
    ['تيل امامي', null, 'brakes'],
    [null, 'Alternator belt', 'engine'],
    [null, 'Water pump petrol', 'cooling'],
    ['شمعة', 'Headlight', 'lighting'],
    ['ولاعة', 'Cigarette lighter', 'other'],
  ]) {
    it(`gives ${category} for "${nameEn ?? nameAr}"`, () => {
      const indexer = createSearchIndexer(createTestServer().dependencies);

      assert.equal(indexer.inferCategory({ nameAr, nameEn }), category);
    });
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { normalizeKey } from '@/core/text';
import { createVehicleResolver, listNameKeys } from '@/core/vehicleResolver';
import { z } from 'zod';

import { readReferenceRows } from '../../src/referenceData';
import { readVehicleMakes } from '../../src/vehicles/vehicleMakes';

const makes = readVehicleMakes();
const models = makes.flatMap((make) => make.models);
const resolver = createVehicleResolver(makes);

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listAmbiguousKeys(entries) {
  return listDuplicates(entries.flatMap((entry) => [...new Set(listNameKeys(entry))]));
}

describe('the bundled list of makes and models', () => {
  it('has at least 45 makes and 400 models', () => {
    assert.ok(makes.length >= 45, `${makes.length} makes`);
    assert.ok(models.length >= 400, `${models.length} models`);
  });

  it('assigns every model row to a listed make', () => {
    assert.equal(models.length, readReferenceRows('vehicle-models.csv', z.unknown()).length);
  });

  it('gives each model a unique key', () => {
    const modelKeys = makes.flatMap((make) => make.models.map(({ id }) => `${make.id}/${id}`));

    assert.deepEqual(listDuplicates(modelKeys), []);
  });

  it('resolves no name to two makes', () => {
    assert.deepEqual(listAmbiguousKeys(makes), []);
  });

  it('resolves no name to two models of one make', () => {
    const ambiguousKeys = makes.flatMap((make) => listAmbiguousKeys(make.models));

    assert.deepEqual(ambiguousKeys, []);
  });

  it('has no alias that is also a part term', () => {
    const termRows = readReferenceRows('part-terms.csv', z.object({ term: z.string() }));
    const termKeys = new Set(termRows.map((row) => normalizeKey(row.term)));

    const conflictingAliases = [...makes, ...models]
      .flatMap((entry) => entry.aliases)
      .filter((alias) => termKeys.has(normalizeKey(alias)));

    assert.deepEqual(conflictingAliases, []);
  });

  it('lists the most common models of the most common make first', () => {
    const firstNames = makes[0].models.slice(0, 4).map((model) => model.nameEn);

    assert.deepEqual(firstNames, ['Camry', 'Corolla', 'Hilux', 'Yaris']);
  });

  for (const [make, model, expectedKey] of [
    ['تويوتا', 'لاندكروزر', 'toyota/land-cruiser'],
    ['تويوتا', 'لاند كروزر', 'toyota/land-cruiser'],
    ['Toyota', 'Land Cruiser Prado', 'toyota/prado'],
    ['TOYOTA', 'هايلكس', 'toyota/hilux'],
    ['تيوتا', 'هيلوكس', 'toyota/hilux'],
    ['نيسان', 'صني', 'nissan/sunny'],
    ['نيسان', 'سني', 'nissan/sunny'],
    ['Nissan', 'Patrol', 'nissan/patrol'],
    ['Nissan', 'Armada', 'nissan/armada'],
    ['Mercedes', 'GLE-Class', 'mercedes-benz/gle'],
    ['Hyundai', 'Avante', 'hyundai/elantra'],
    ['Kia', 'Forte', 'kia/cerato'],
    ['BMW', '528i', 'bmw/5-series'],
    ['مازدا', '٦', 'mazda/6'],
    ['Citroen', 'C-Elysee', 'citroen/c-elysee'],
  ]) {
    it(`resolves ${make} ${model} to ${expectedKey}`, () => {
      assert.equal(resolver.getModelKey(make, model), expectedKey);
    });
  }
});

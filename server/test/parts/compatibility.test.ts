import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { isCompatible } from '@/core/compatibility';
import * as fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { buildRule, createCatalogue } from '../search/catalogue';
import { CAMRY_VIN } from '../support/vehicles';

describe('compatibility', () => {
  for (const [title, rule, vehicle, isConfirmed] of [
    ['the first year of the range', {}, { year: 2015 }, true],
    ['the last year of the range', {}, { year: 2019 }, true],
    ['a year after the range', {}, { year: 2021 }, false],
    ['another model', {}, { model: 'Corolla' }, false],
    ['a vehicle typed in Arabic', {}, { make: 'تويوتا', model: 'كامري' }, true],
    ['an unlisted model', { model: 'Mark II' }, { model: 'mark ii' }, true],
    ['a matching VIN pattern', { vin_pattern: '4T1*[0-9]' }, {}, true],
    ['another VIN pattern', { vin_pattern: 'JT' }, {}, false],
  ]) {
    it(`is ${isConfirmed ? 'confirmed' : 'not confirmed'} for ${title}`, async () => {
      const rules = [buildRule('P0', rule)];
      const { searchParts, saveVehicle } = await createCatalogue(['Battery'], { rules });

      const { items } = await searchParts('battery', { carId: await saveVehicle(vehicle) });

      assert.equal(items[0].compatibility.isConfirmed, isConfirmed);
    });
  }

  it('is not confirmed by a vehicle in the title', async () => {
    const { searchParts, saveVehicle } = await createCatalogue(['Battery, Toyota Camry 2018']);

    const { items } = await searchParts('battery', { carId: await saveVehicle() });

    assert.deepEqual(items[0].compatibility, { isConfirmed: false });
  });

  it('is null without a car', async () => {
    const { searchParts } = await createCatalogue(['Battery'], { rules: [buildRule('P0')] });

    assert.equal((await searchParts('battery')).items[0].compatibility, null);
  });

  it('agrees with isCompatible in the badges, the order and the detail of every part', async () => {
    const models = fc.constantFrom('camry', 'corolla');
    const years = fc.integer({ min: 2014, max: 2020 });
    const ruleValues = fc.record({
      model: models,
      year_from: years,
      yearCount: fc.nat(4),
      vin_pattern: fc.constantFrom('', '4T1', 'J?N', '[1-5]T*B'),
    });
    const rules = fc
      .sample(fc.uniqueArray(ruleValues, { maxLength: 3, selector: JSON.stringify }), {
        seed: 1,
        numRuns: 30,
      })
      .flatMap((values, index) =>
        values.map(({ yearCount, ...rule }) =>
          buildRule(`P${index}`, { ...rule, year_to: rule.year_from + yearCount }),
        ),
      );
    const skus = range(30).map((index) => `P${index}`);
    const { client, searchAllPages, saveVehicle } = await createCatalogue(
      skus.map(() => 'Battery'),
      { rules },
    );
    const vehicles = fc.record({
      model: models,
      year: years,
      vin: fc.constantFrom(CAMRY_VIN, 'JTNB11HK1J3000001'),
    });

    const property = fc.asyncProperty(vehicles, async (vehicle) => {
      const carId = await saveVehicle(vehicle);
      const isConfirmed = (sku) =>
        rules.some((rule) => rule.sku === sku && confirmsVehicle(rule, vehicle));
      const parts = await searchAllPages('battery', { carId });
      assert.deepEqual(
        parts.map((part) => part.sku),
        sortBy(skus, (sku) => !isConfirmed(sku)),
      );
      for (const part of parts) {
        const detail = await client.get(`/parts/${part.id}`, { carId });
        assert.equal(part.compatibility.isConfirmed, isConfirmed(part.sku));
        assert.deepEqual(detail.body.compatibility, part.compatibility);
      }
      await client.delete(`/vehicles/${carId}`);
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

function confirmsVehicle(row, { model, year, vin }) {
  return isCompatible(
    {
      modelKey: row.model,
      yearFrom: row.year_from,
      yearTo: row.year_to,
      vinPattern: row.vin_pattern,
    },
    { modelKey: model, year, vin },
  );
}

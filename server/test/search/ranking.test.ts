import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRule, createCatalogue } from './catalogue';

describe('ranking', () => {
  for (const [query, mention, part] of [
    ['دينامو', 'سير دينامو', 'دينمو شحن'],
    ['alternator', 'Alternator belt', 'Alternator with pulley'],
    ['water pump', 'Water pump gasket', 'Water pump, gasket included'],
    ['radiator', 'Radiator upper hose', 'Radiator'],
    ['spark', 'Chevrolet Spark mirror', 'Spark plug'],
    ['ولاعة', 'غطاء ولاعة', 'ولاعة سجائر'],
  ]) {
    it(`lists "${part}" before "${mention}" for "${query}"`, async () => {
      const { findNames } = await createCatalogue([mention, part]);

      assert.deepEqual(await findNames(query), [part, mention]);
    });
  }

  it('lists confirmed parts first among the parts and among the mentions', async () => {
    const { findSkus, saveVehicle } = await createCatalogue(
      ['Alternator belt', 'Alternator belt', 'Alternator', 'Alternator'],
      { rules: [buildRule('P1'), buildRule('P3')] },
    );

    const skus = await findSkus('alternator', { carId: await saveVehicle() });

    assert.deepEqual(skus, ['P3', 'P2', 'P1', 'P0']);
  });

  it('lists the wording of the query before its synonyms', async () => {
    const { findNames } = await createCatalogue(['سير مجموعة', 'سير دينامو']);

    assert.deepEqual(await findNames('سير دينمو'), ['سير دينامو', 'سير مجموعة']);
  });

  it('does not match سير inside سيراتو', async () => {
    const { findNames } = await createCatalogue(['فلتر زيت سيراتو']);

    assert.deepEqual(await findNames('سير'), []);
  });
});

describe('positions', () => {
  const SHOCKS = ['Front left shock', 'Front right shock', 'Rear left shock', 'Rear right shock'];

  for (const [query, name] of [
    ['مساعد قدام شمال', 'Front left shock'],
    ['front shock RH', 'Front right shock'],
    ['rear shock LH', 'Rear left shock'],
    ['مساعد ورا يمين', 'Rear right shock'],
    ['driver side front shock', 'Front left shock'],
    ["passenger's side rear shock", 'Rear right shock'],
    ['مساعد جدام جهة السواق', 'Front left shock'],
    ['FL shock', 'Front left shock'],
    ['shock RL', 'Rear left shock'],
  ]) {
    it(`finds only "${name}" for "${query}"`, async () => {
      const { findNames } = await createCatalogue(SHOCKS);

      assert.deepEqual(await findNames(query), [name]);
    });
  }

  for (const [query, name] of [
    ['front brake pads', 'Rear brake pads'],
    ['frnot brake pads', 'Rear brake pads'],
    ['مراية يسار', 'مراية يمين'],
    ['اسطب يمي', 'Left tail light, Mitsubishi'],
    ['driver side mirror', 'Right mirror'],
    ['شبك امامي', 'شبك خلفي'],
    ['فانوس امامي', 'Tail light'],
  ]) {
    it(`finds nothing rather than "${name}" for "${query}"`, async () => {
      const { findNames } = await createCatalogue([name]);

      assert.deepEqual(await findNames(query), []);
    });
  }

  for (const [query, names] of [
    ['front and rear left shocks', ['Front left shock', 'Rear left shock']],
    ['مساعد خلفي يمين ويسار', ['Rear left shock', 'Rear right shock']],
  ]) {
    it(`finds both of the opposite positions in "${query}"`, async () => {
      const { findNames } = await createCatalogue(SHOCKS);

      assert.deepEqual(await findNames(query), names);
    });
  }

  it('falls back to parts without a position, and not to the opposite one', async () => {
    const { findNames } = await createCatalogue(['Rear brake pads', 'Brake pads']);

    assert.deepEqual(await findNames('front brake pads'), ['Brake pads']);
  });
});

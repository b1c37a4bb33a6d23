import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildRule, createCatalogue } from './catalogue';

describe('a vehicle in the query', () => {
  for (const [query, name, otherName] of [
    ['فحمات تويوتا', 'Camry brake pads', 'Sunny brake pads'],
    ['فحمات كامري', 'Camry brake pads', 'Corolla brake pads'],
    ['فحمات كامري 2018', 'تيل كامري 2017 2018', 'تيل كامري 2012'],
    ['pads 2015', 'Brake pads 2012–2017', 'Brake pads 2018-23'],
    ['mazda 3 pads', 'Mazda3 brake pads', 'Mazda 6 brake pads, 3 clips'],
    ['فحمات لكزس اي اس', 'تيل لكزس ES', 'تيل لكزس جي اس ماركة اي تي'],
    ['land cruiser pads', 'تيل لاندكروزر', 'Land Cruiser Prado brake pads'],
  ]) {
    it(`narrows "${query}" by title`, async () => {
      const { findNames } = await createCatalogue([otherName, name]);

      assert.deepEqual(await findNames(query), [name]);
    });
  }

  for (const query of ['فحمات تويوتا', 'فحمات كامري', 'فحمات 2018', 'فحمات كامري 2018']) {
    it(`narrows "${query}" by Compatibility row`, async () => {
      const sunny = { make: 'Nissan', model: 'Sunny', year_from: 2010, year_to: 2012 };
      const rules = [buildRule('P0', sunny), buildRule('P1')];
      const { findSkus } = await createCatalogue(['Brake pads', 'Brake pads'], { rules });

      assert.deepEqual(await findSkus(query), ['P1']);
    });
  }

  for (const query of ['camry 2018', 'toyota 2018']) {
    it(`takes both words of "${query}" from one Compatibility row`, async () => {
      const rules = [
        buildRule('P0', { year_from: 2007, year_to: 2011 }),
        buildRule('P0', { make: 'Lexus', model: 'ES' }),
        buildRule('P1'),
      ];
      const { findSkus } = await createCatalogue(['Brake pads', 'Brake pads'], { rules });

      assert.deepEqual(await findSkus(query), ['P1']);
    });
  }
});

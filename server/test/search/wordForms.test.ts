import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { normalizePartNumber } from '@/core/partNumber';
import { normalizeText } from '@/core/text';
import * as fc from 'fast-check';

import { createCatalogue } from './catalogue';

describe('word forms', () => {
  for (const [rule, query, name] of [
    ['alef forms', 'إكسسوار', 'اكسسوار'],
    ['teh marbuta', 'ولاعه', 'ولاعة'],
    ['alef maksura', 'كورى', 'كوري'],
    ['diacritics', 'فِلْتَر', 'فلتر'],
    ['presentation forms', 'ﻓﻠﺘﺮ', 'فلتر'],
    ['full-width letters', 'ＦＩＬＴＥＲ', 'Filter'],
    ['Arabic-Indic digits', 'بطارية ٧٠', 'بطارية 70'],
    ['Persian digits', 'بطارية 70', 'بطارية ۷۰'],
    ['Persian yeh and kaf', 'کویل', 'كويل'],
    ['tatweel', 'فلـــتر', 'فلتر'],
    ['bidi controls', '\u202Bفلتر\u202C زيت', 'فلتر\u200F زيت\u2069'],
    ['zero-width characters', 'fil\u200Bter', 'Filter'],
    ['the article', 'الولاعة', 'ولاعة'],
    ['the article after ل', 'للفرامل', 'فرامل'],
    ['the article after ب', 'فيشة', 'تيل بالفيشة'],
    ['an attached و', 'خلفي', 'تيل امامي وخلفي'],
    ['ل before a model', 'لكامري', 'تيل كامري'],
    ['ل before a model that starts with ال', 'للنترا', 'تيل النترا'],
    ['a feminine ending', 'امامية', 'تيل امامي'],
    ['a feminine plural', 'ولاعات', 'ولاعة'],
    ['a masculine plural', 'كاوتشين', 'كاوتش'],
    ['the broken plural فلاتر', 'فلاتر', 'فلتر زيت'],
    ['the broken plural سيور', 'سيور', 'سير مكينة'],
    ['the broken plural خراطيم', 'خراطيم', 'خرطوم ردياتير'],
    ['an English plural in -s', 'grommets', 'Grommet'],
    ['an English plural in -es', 'switches', 'Switch'],
    ['an English plural in -ies', 'batteries', 'Battery'],
    ['the slash of an abbreviation', 'ac hose', 'A/C hose'],
    ['the dots of an abbreviation', 'a.c. hose', 'A/C hose'],
    ['the dash of an oil grade', '5w-30', 'Engine oil 5W30'],
    ['Arabic joined to Latin in a name', 'النترا ad', 'فلتر النتراAD'],
    ['Arabic joined to Latin in a query', 'النتراAD', 'فلتر النترا AD'],
    ['Arabic word order', 'كامري زيت فلتر', 'فلتر زيت كامري'],
    ['English word order', 'pads front brake', 'Front brake pads'],
  ]) {
    it(`ignores ${rule}`, async () => {
      const { searchParts } = await createCatalogue([name, 'Radiator']);

      const { items, correctedQuery, omittedWords } = await searchParts(query);

      assert.deepEqual(
        { skus: items.map((part) => part.sku), correctedQuery, omittedWords },
        { skus: ['P0'], correctedQuery: undefined, omittedWords: undefined },
      );
    });
  }

  for (const [query, name] of [
    ['النترا', 'Elantra radiator'],
    ['التيما', 'Altima radiator'],
  ]) {
    it(`does not remove an article from ${query}`, async () => {
      const { findNames } = await createCatalogue([name, 'رديتر نترا تيما']);

      assert.deepEqual(await findNames(query), [name]);
    });
  }

  for (const normalize of [normalizeText, normalizePartNumber]) {
    it(`changes nothing when ${normalize.name} is applied twice`, () => {
      const characters = fc
        .integer({ min: 0, max: 0xffff })
        .map((code) => String.fromCharCode(code));
      const property = fc.property(fc.string({ unit: characters }), (text) => {
        assert.equal(normalize(normalize(text)), normalize(text));
      });

      fc.assert(property, { seed: 1, numRuns: 20_000 });
    });
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createCatalogue } from './catalogue';

describe('highlights', () => {
  for (const [rule, query, name, expectedWords] of [
    ['only the matched words', 'front pads', 'Front ceramic pads', ['Front', 'pads']],
    ['a synonym', 'فحمات', 'تيل فرامل امامي', ['تيل', 'فرامل']],
    ['a translation', 'فحمات كامري', 'Brake pads for Camry', ['Brake', 'pads', 'Camry']],
    ['the term that a general word found', 'brake', 'تيل امامي', ['تيل']],
    ['one word of a longer term', 'دينامو', 'سير دينامو', ['دينامو']],
    ['a word with its attached letters', 'النترا', 'فلتر للنترا', ['للنترا']],
    ['a word with its diacritics and tatweel', 'فلتر', 'فِلـــتَرٌ أصلي', ['فِلـــتَرٌ']],
    ['the whole of a completed word', 'بطا', 'بطارية جافة', ['بطارية']],
    ['a corrected word', 'battrey', 'AGM battery', ['battery']],
    ['a word after a surrogate pair', 'battery', '🔋 Battery', ['Battery']],
  ]) {
    it(`covers ${rule}`, async () => {
      const { searchParts } = await createCatalogue([name]);

      const [{ nameAr, highlights }] = (await searchParts(query)).items;

      assert.deepEqual(
        highlights.nameAr.map((range) => nameAr.slice(...range)),
        expectedWords,
      );
    });
  }

  it('has separate ranges for each name', async () => {
    const { searchParts } = await createCatalogue([{ name_ar: 'بطارية', name_en: 'AGM battery' }]);

    const { items } = await searchParts('battery');

    assert.deepEqual(items[0].highlights, { nameAr: [[0, 6]], nameEn: [[4, 11]] });
  });
});

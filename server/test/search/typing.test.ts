import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import once from 'lodash/once';

import { createCatalogue } from './catalogue';

const PADS = 'Front brake pads, Camry 2018';
const OIL_FILTER = 'فلتر زيت النترا';
const BATTERY = 'Varta battery';
const NAMES = ['فلتر هواء جيب', PADS, OIL_FILTER, BATTERY];

const getCatalogue = once(() => createCatalogue(NAMES));

describe('completion', () => {
  for (const [query, name] of [
    ['oil fil', OIL_FILTER],
    ['فلتر زي', OIL_FILTER],
    ['فحمات كام', PADS],
    ['البطا', BATTERY],
    ['var', BATTERY],
  ]) {
    it(`completes the last word of "${query}"`, async () => {
      const { findNames } = await getCatalogue();

      assert.deepEqual(await findNames(query), [name]);
    });
  }

  it('lists the completion that forms a term before the others', async () => {
    const { findNames } = await createCatalogue(['فلتر زيت هوندا', 'فلتر هواء']);

    assert.deepEqual(await findNames('فلتر هو'), ['فلتر هواء', 'فلتر زيت هوندا']);
  });

  it('does not report a completion as a correction', async () => {
    const { searchParts } = await getCatalogue();

    assert.equal((await searchParts('oil filte')).correctedQuery, undefined);
  });
});

describe('correction', () => {
  for (const [mistake, query, expectedQuery, name] of [
    ['a wrong letter', 'brale pads', 'brake pads', PADS],
    ['a missing letter', 'brke pads', 'brake pads', PADS],
    ['an extra letter', 'braake pads', 'brake pads', PADS],
    ['swapped letters', 'brkae pads', 'brake pads', PADS],
    ['a wrong Arabic letter, by its neighbour', 'فلتر زيب', 'فلتر زيت', OIL_FILTER],
    ['a word with the article', 'البطاربه', 'بطارية', BATTERY],
    ['a model', 'pads camyr', 'pads Camry', PADS],
    ['a word that only the catalogue has', 'vatra', 'Varta', BATTERY],
    ['two words', 'frnot brkae', 'front brake', PADS],
    ['a word before an unfinished one', 'battrey var', 'battery var', BATTERY],
    ['a missing space in a term', 'فلترزيت', 'فلتر زيت', OIL_FILTER],
    ['a missing space between other words', 'فحماتكامري', 'فحمات كامري', PADS],
    ['an extra space', 'bat tery', 'battery', BATTERY],
    ['a missing space before a year', 'camry2018', 'Camry 2018', PADS],
    ['a missing space after a year', '2018camry', '2018 Camry', PADS],
    ['one word, and restores the spelling of the rest', 'فخمات اماميه', 'فحمات أمامية', PADS],
  ]) {
    it(`corrects ${mistake}`, async () => {
      const { searchParts } = await getCatalogue();

      const { correctedQuery, items } = await searchParts(query);

      assert.deepEqual([correctedQuery, items.map((part) => part.nameEn)], [expectedQuery, [name]]);
    });
  }

  it('does not correct a listed term that no part has', async () => {
    const { findNames } = await createCatalogue(['Gear']);

    assert.deepEqual(await findNames('rear'), []);
  });
});

describe('omission', () => {
  for (const [query, omittedWords] of [
    ['purple brake pads', ['purple']],
    ['brake pads land cruiser', ['Land Cruiser']],
    ['brake pads camry 1999', ['1999']],
    ['بطاريه اماميه', ['أمامية']],
    ['brake pads 04465-33450', ['04465-33450']],
    ['purple battrey', ['purple']],
    ['good battery', ['good']],
    ['فلتر جيب النترا', ['جيب']],
    ['بدو فحمات', ['بدو']],
  ]) {
    it(`names what it leaves out of "${query}"`, async () => {
      const { searchParts } = await getCatalogue();

      assert.deepEqual((await searchParts(query)).omittedWords, omittedWords);
    });
  }

  for (const query of [
    'brake pads for the camry',
    'I need a battery for my car',
    'brake pads price near me',
    'كم سعر فحمات لسيارتي',
  ]) {
    it(`neither corrects nor reports the function words of "${query}"`, async () => {
      const { searchParts } = await getCatalogue();

      const { items, correctedQuery, omittedWords } = await searchParts(query);

      assert.deepEqual([items.length, correctedQuery, omittedWords], [1, undefined, undefined]);
    });
  }

  it('does not omit a part term for parts that only mention the requested one', async () => {
    const { findNames } = await createCatalogue(['Fuel filter with clips']);

    assert.deepEqual(await findNames('bumper clip'), []);
  });

  for (const query of ['camry radiator', 'purple front', 'purple 2018']) {
    it(`finds nothing rather than unrelated parts for "${query}"`, async () => {
      const { findNames } = await getCatalogue();

      assert.deepEqual(await findNames(query), []);
    });
  }
});

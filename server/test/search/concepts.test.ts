import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createCatalogue } from './catalogue';
import { getAnalyser } from '../../src/search/analysis/analyser';
import { readDictionary } from '../../src/search/analysis/dictionaryFiles';
import { readVehicleMakes } from '../../src/vehicles/vehicleMakes';

describe('concepts', () => {
  for (const [rule, query, name] of [
    ['another dialect', 'فحمات', 'تيل فرامل'],
    ['English, with only an Arabic name', 'spark plugs', 'طقم بوجيهات'],
    ['Arabic, with only an English name', 'طرمبة بنزين', 'Fuel pump'],
    ['British English', 'bonnet', 'Hood'],
    ['a general Arabic word', 'فرامل', 'Rotor'],
    ['a general English word', 'brake', 'تيل امامي'],
    ['an unlisted combination of synonyms', 'alternator belt', 'سير دينامو'],
    ['a brand in the other script', 'دنسو', 'Denso relay'],
    ['a make in the other script', 'هيونداي', 'Elantra relay'],
    ['an alias of a model', 'avante', 'كتاوت النترا'],
    ['a term that its name has without the space', 'oil filter', 'فلترزيت'],
  ]) {
    it(`finds a part through ${rule}`, async () => {
      const { findNames } = await createCatalogue([name, 'Radiator']);

      assert.deepEqual(await findNames(query), [name]);
    });
  }

  for (const [query, name] of [
    ['headlight', 'Fog light front'],
    ['windshield', 'Door glass front'],
  ]) {
    it(`does not compose "${query}" from the words of "${name}"`, async () => {
      const { findNames } = await createCatalogue([name]);

      assert.deepEqual(await findNames(query), []);
    });
  }

  it('finds both meanings of an ambiguous term', async () => {
    const { findNames } = await createCatalogue(['Spark plug', 'Headlight', 'Radiator']);

    assert.deepEqual(await findNames('شمعة'), ['Spark plug', 'Headlight']);
  });

  it('reads an ambiguous name through the name in the other language', async () => {
    const { findNames } = await createCatalogue([{ name_ar: 'شمعة', name_en: 'Headlight' }]);

    assert.deepEqual(await findNames('spark plug'), []);
  });

  it('finds a part by its brand column', async () => {
    const { findNames } = await createCatalogue([{ name_en: 'Relay', brand: 'Hella' }, 'Fuse']);

    assert.deepEqual(await findNames('hella'), ['Relay']);
  });
});

describe('the dictionary', () => {
  const { terms } = readDictionary();

  it('has a term for each parent and each opposite', () => {
    const conceptIds = new Set(terms.map((term) => term.concept.id));

    const referencedIds = terms.flatMap(({ concept }) => [
      ...concept.parentIds,
      concept.oppositeId,
    ]);

    assert.deepEqual(
      referencedIds.filter((id) => id && !conceptIds.has(id)),
      [],
    );
  });

  it('has only terms that the analyser reads as their concept', () => {
    const { listPhrases } = getAnalyser(readVehicleMakes());

    const misreadTerms = terms.filter(({ text, concept }) => {
      const phrases = listPhrases(text);
      return phrases.length !== 1 || !phrases[0].concepts.some(({ id }) => id === concept.id);
    });

    assert.deepEqual(misreadTerms, []);
  });
});

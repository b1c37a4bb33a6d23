import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import once from 'lodash/once';

import { createCatalogue } from './catalogue';

const PARTS = [
  { sku: 'BP-1001', name_en: 'Brake pads', oe_numbers: '04465-33450;04465-06090' },
  { sku: 'HL-LEFT', name_en: 'Headlight', oe_numbers: '92101-22310' },
  { sku: 'MB-1', name_en: 'Oil filter', oe_numbers: 'A 271 180 00 09' },
  { sku: 'MB-2', name_en: 'Air filter', oe_numbers: '2710940304' },
  { sku: 'UPC', name_en: 'Spark plug', barcode: '036000291452' },
  { sku: 'EAN', name_en: 'Wiper blade', barcode: '4006381333931' },
];

const getCatalogue = once(() => createCatalogue(PARTS));

describe('number search', () => {
  for (const [rule, mode, query, sku] of [
    ['without its dash', 'oe', '0446533450', 'BP-1001'],
    ['with spaces, dots and slashes', 'oe', ' 04465 / 33.450 ', 'BP-1001'],
    ['in Arabic digits', 'oe', '٠٤٤٦٥-٣٣٤٥٠', 'BP-1001'],
    ['with invisible characters', 'oe', '\u206604465\u200B-33450\u2069', 'BP-1001'],
    ['with O for 0', 'oe', 'O4465-3345o', 'BP-1001'],
    ['without the Mercedes A', 'oe', '2711800009', 'MB-1'],
    ['with a Mercedes A that the catalogue lacks', 'oe', 'A2710940304', 'MB-2'],
    ['in lower case', 'sku', 'bp 1001', 'BP-1001'],
    ['as the EAN-13 of a UPC-A', 'barcode', '0036000291452', 'UPC'],
    ['as the GTIN-14 of a UPC-A', 'barcode', '00036000291452', 'UPC'],
    ['as the GTIN-14 of an EAN-13', 'barcode', '04006381333931', 'EAN'],
    ['as a pasted OE number', 'name', '04465 33450', 'BP-1001'],
    ['as a pasted SKU', 'name', 'BP-1001', 'BP-1001'],
    ['as a pasted SKU without digits', 'name', 'HL-LEFT', 'HL-LEFT'],
    ['as a pasted barcode', 'name', '4006381333931', 'EAN'],
    ['with a space, among other words', 'name', '04465 33450 pads', 'BP-1001'],
    ['among other words', 'name', 'فحمات 04465-33450', 'BP-1001'],
  ]) {
    it(`matches a number exactly in ${mode} mode ${rule}`, async () => {
      const { searchParts } = await getCatalogue();

      const { items } = await searchParts(query, { mode });

      assert.deepEqual(
        items.map((part) => [part.sku, part.matchedNumber.isPartial]),
        [[sku, false]],
      );
    });
  }

  it('shows the one of several OE numbers that matched, as the catalogue spells it', async () => {
    const { searchParts } = await getCatalogue();

    const { items } = await searchParts('0446506090', { mode: 'oe' });

    assert.deepEqual(items[0].matchedNumber, {
      kind: 'oe',
      value: '04465-06090',
      isPartial: false,
    });
  });

  it('lists exact matches before prefixes, which are partial', async () => {
    const { searchParts } = await createCatalogue([
      { name_en: 'Oil pan', oe_numbers: '1K0103601A' },
      { name_en: 'Oil pan', oe_numbers: '1K0103601B;1K0103601' },
    ]);

    const { items } = await searchParts('1K0103601', { mode: 'oe' });

    assert.deepEqual(
      items.map((part) => [part.sku, part.matchedNumber.isPartial]),
      [
        ['P1', false],
        ['P0', true],
      ],
    );
  });

  for (const mode of ['oe', 'name']) {
    it(`lists a part once when several numbers have the prefix in ${mode} mode`, async () => {
      const { findSkus } = await getCatalogue();

      assert.deepEqual(await findSkus('04465', { mode }), ['BP-1001']);
    });

    it(`never corrects a number in ${mode} mode`, async () => {
      const { findSkus } = await createCatalogue([...PARTS, 'Headlight 92101-22310']);

      assert.deepEqual(await findSkus('92102-22310', { mode }), []);
    });
  }

  it('never corrects a code in a name', async () => {
    const { findSkus } = await createCatalogue(['Drive belt 6PK1257']);

    assert.deepEqual(await findSkus('6PK1275'), []);
  });

  it('does not match the start of a barcode', async () => {
    const { findSkus } = await getCatalogue();

    assert.deepEqual(await findSkus('400638133393', { mode: 'barcode' }), []);
  });

  for (const query of ['OE:04465-33450', 'OE04465-33450', 'رقم04465-33450']) {
    it(`finds the number that is joined to a label in "${query}"`, async () => {
      const { findSkus } = await getCatalogue();

      assert.deepEqual(await findSkus(query), ['BP-1001']);
    });
  }

  it('names the words around a number that its part lacks', async () => {
    const { searchParts } = await getCatalogue();

    assert.deepEqual((await searchParts('ceramic pads 04465-33450')).omittedWords, ['ceramic']);
  });

  for (const q of ['1234567', '123456789012345', '12345678X']) {
    it(`says why "${q}" is not a barcode`, async () => {
      const { client } = await createCatalogue([]);

      const { status, body } = await client.get('/parts', { q, mode: 'barcode' });

      assert.equal(status, 422);
      assert.match(body.error.message, /8 to 14 digits/);
    });
  }
});

describe('suggestedMode', () => {
  for (const [mode, query, expectedMode] of [
    ['sku', '04465-33450', 'oe'],
    ['barcode', '0446533450', 'oe'],
    ['oe', 'BP-1001', 'sku'],
    ['oe', '4006381333931', 'barcode'],
    ['oe', 'BRAKEPADS', 'name'],
    ['oe', '99999-99999', undefined],
  ]) {
    it(`is ${expectedMode} for "${query}" in ${mode} mode`, async () => {
      const { searchParts } = await getCatalogue();

      assert.equal((await searchParts(query, { mode })).suggestedMode, expectedMode);
    });
  }
});

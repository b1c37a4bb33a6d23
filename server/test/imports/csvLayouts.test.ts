import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { createImportFixture, createOfferFixture, OFFER_HEADER } from './support';

const CLEAN_ROW = 'sahm-olaya,BP-1001,1250.50,SAR,used,12';
const CLEAN_FILE = `${OFFER_HEADER}\n${CLEAN_ROW}\n`;
/** "sku,name_ar", then "F-1,فلتر". */
const WINDOWS_1256_FILE = Buffer.from('sku,name_ar\nF-1,\xDD\xE1\xCA\xD1\n', 'latin1');

describe('a CSV file gives the same record as the clean file', () => {
  let fixture;
  before(async () => {
    fixture = await createOfferFixture();
    await fixture.importText('offers', CLEAN_FILE);
  });

  for (const [layout, content] of Object.entries({
    semicolons: CLEAN_FILE.replaceAll(',', ';').replace('.', ','),
    tabs: CLEAN_FILE.replaceAll(',', '\t'),
    'a sep= line': `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`,
    'a byte order mark': `\uFEFF${CLEAN_FILE}`,
    'UTF-16': Buffer.from(`\uFEFF${CLEAN_FILE.replace('used', ' مستعمل')}`, 'utf16le'),
    'CRLF line endings': CLEAN_FILE.replaceAll('\n', '\r\n'),
    'title rows': `Stock list "March", 2026\n\nAl Sahm,,\n${CLEAN_FILE}`,
    'empty rows': `${OFFER_HEADER}\n\n,,,,,\n${CLEAN_ROW}\n \n`,
    'a header repeated on each page': `${CLEAN_FILE}${OFFER_HEADER}\n`,
    'spaces around cells': CLEAN_FILE.replaceAll(',', ' , '),
    'spaces before quoted cells': `${OFFER_HEADER}\n"${CLEAN_ROW.replaceAll(',', '", "')}"`,
    'headers in another case': `Branch ID,SKU,Price,CURRENCY,Condition,Qty\n${CLEAN_ROW}`,
    'a number sign in a header': CLEAN_FILE.replace('sku', 'Part #'),
    'keys in another case': CLEAN_FILE.replace('sahm-olaya,BP', 'SAHM-Olaya,bp'),
    'Arabic headers': `الفرع,رقم القطعة,السعر,العملة,الحالة,الكمية\n${CLEAN_ROW}`,
    'columns in another order': [OFFER_HEADER, CLEAN_ROW]
      .map((line) => line.split(',').reverse())
      .join('\n'),
    'an extra column': `shelf,${OFFER_HEADER}\nA4,${CLEAN_ROW}`,
    'Arabic digits and words': `${OFFER_HEADER}\nsahm-olaya,BP-١٠٠١,١٬٢٥٠٫٥٠,ر.س,مستعمل,١٢`,
    'direction marks': `${OFFER_HEADER}\n${CLEAN_ROW.replaceAll(',', '\u200F,\u200E')}`,
  })) {
    it(`with ${layout}`, async () => {
      const { counts } = await fixture.importText('offers', content, { dryRun: true });

      assert.deepEqual(counts, { added: 0, updated: 0, unchanged: 1, repeated: 0 });
    });
  }
});

describe('a CSV file that is not Unicode', () => {
  it('is refused with a message that names --encoding', async () => {
    const { importText } = await createImportFixture();

    await assert.rejects(importText('parts', WINDOWS_1256_FILE), /--encoding windows-1256/);
  });

  it('is refused whole when invalid rows are skipped', async () => {
    const { importText } = await createImportFixture();
    const content = Buffer.concat([WINDOWS_1256_FILE, Buffer.from('F-2,Filter')]);

    await assert.rejects(importText('parts', content, { skipInvalid: true }), /not Unicode/);
  });

  it('is read in the named encoding', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', WINDOWS_1256_FILE, { encoding: 'windows-1256' });

    assert.equal(listParts()[0].nameAr, 'فلتر');
  });
});

describe('a malformed CSV file', () => {
  for (const [defect, content, expectedMessage] of [
    ['no content', '', /The file is empty/],
    ['a missing column', 'code,name_en\nF-1,Filter', /Missing columns: sku or part_id.*--column/],
    ['two columns for a field', 'sku,name,Part name\nF-1,a,b', /"name" and "Part name" both/],
    ['an unquoted delimiter', 'sku,name\nF-1,Filter, oil', /Row 2, column 3.*Put quotes/],
    ['an unclosed quote', 'sku,name\nF-1,a\nF-2,"b\nF-3,c', /Row 3 opens a quote/],
    ['two unclosed quotes', 'sku,name\nF-1,"a\nF-2,b\nF-3,"c\n', /Row 2.*quote/],
    ['an oversized row', `sku,name\nF-1,${'x'.repeat(200_000)}`, /Row 2 .* longer than/],
  ]) {
    it(`is refused for ${defect}`, async () => {
      const { importText } = await createImportFixture();

      await assert.rejects(importText('parts', content), expectedMessage);
    });
  }

  it('may hold an inch mark in an unquoted cell', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name\nW-22,Wiper blade 22"\nW-24,Wiper blade 24"');

    assert.equal(listParts()[0].nameEn, 'Wiper blade 22"');
  });
});

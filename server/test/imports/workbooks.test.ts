import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import writeExcelFile from 'write-excel-file/node';

import { createImportFixture, createOfferFixture, writeTemporaryFile } from './support';
import { importFile } from '../../src/imports/importFile';

process.env.TZ = 'Asia/Riyadh';

const ARABIC_HEADER = ['الفرع', 'رقم القطعة', 'السعر', 'العملة', 'الحالة', 'الكمية', 'تاريخ الجرد'];
const OFFER_CELLS = ['mirsa-shuwaikh', '007315', 12.345, 'KWD', 'جديد', 3];
const PART_HEADER = ['sku', 'name', 'barcode'];

async function importWorkbook({ dependencies }, kind, rowsBySheet, options) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  const content = await writeExcelFile(sheets).toBuffer();
  return importFile(dependencies, kind, writeTemporaryFile(content, 'stock.XLSX'), options);
}

describe('an XLSX file', () => {
  it('is read from the sheet that has the columns, below its title rows', async () => {
    const fixture = await createOfferFixture();

    const { counts } = await importWorkbook(fixture, 'offers', {
      Notes: [['Prices include VAT']],
      Stock: [['قائمة المخزون'], [], ARABIC_HEADER, [], OFFER_CELLS],
    });

    assert.equal(counts.added, 1);
  });

  it('gives the exact value of a number cell', async () => {
    const fixture = await createOfferFixture();

    await importWorkbook(fixture, 'offers', { Stock: [ARABIC_HEADER, OFFER_CELLS] });

    assert.equal(fixture.listOffers()[0].priceMinor, 12345);
  });

  it('gives a date cell in the time zone of the process', async () => {
    const fixture = await createOfferFixture();
    const dateCell = { value: new Date('2025-02-01T09:30:00Z'), format: 'dd/mm/yyyy hh:mm' };

    await importWorkbook(fixture, 'offers', { Stock: [ARABIC_HEADER, [...OFFER_CELLS, dateCell]] });

    assert.equal(fixture.listOffers()[0].stockConfirmedAt, '2025-02-01T06:30:00.000Z');
  });

  it('gives every digit of a barcode in a number cell', async () => {
    const fixture = await createImportFixture();

    await importWorkbook(fixture, 'parts', { A: [PART_HEADER, ['F-1', 'Filter', 6281234567895]] });

    assert.equal(fixture.listParts()[0].barcode, '6281234567895');
  });

  it('is refused for an identifier with more digits than a number cell keeps', async () => {
    const fixture = await createImportFixture();
    const rows = [PART_HEADER, [1234567890123450000, 'Filter']];

    await assert.rejects(importWorkbook(fixture, 'parts', { A: rows }), /rounded by a spreadsheet/);
  });

  it('has its errors reported by the row numbers of the sheet', async () => {
    const fixture = await createImportFixture();
    const rows = [[], [], PART_HEADER, [], ['F-1', 'Filter', 123]];

    await assert.rejects(importWorkbook(fixture, 'parts', { A: rows }), /Row 5, column "barcode"/);
  });

  it('is refused when two sheets have the columns', async () => {
    const fixture = await createImportFixture();
    const sheets = { March: [PART_HEADER], April: [PART_HEADER] };

    await assert.rejects(importWorkbook(fixture, 'parts', sheets), /March, April .* --sheet/);
  });

  it('is read from the named sheet', async () => {
    const fixture = await createImportFixture();
    const sheets = { March: [PART_HEADER, ['M-1', 'Belt']], April: [PART_HEADER, ['A-1', 'Belt']] };

    await importWorkbook(fixture, 'parts', sheets, { sheet: 'April' });

    assert.equal(fixture.listParts()[0].sku, 'A-1');
  });

  for (const [fileName, content, expectedMessage] of [
    ['renamed.xlsx', 'sku,name', /not a readable XLSX file/],
    ['large.xlsx', Buffer.alloc(11 * 1024 * 1024), /Save it as "CSV UTF-8"/],
    ['old.xls', '', /Save it as XLSX or CSV/],
  ]) {
    it(`is refused with the cause for ${fileName}`, async () => {
      const { dependencies } = await createImportFixture();
      const filePath = writeTemporaryFile(content, fileName);

      await assert.rejects(importFile(dependencies, 'parts', filePath), expectedMessage);
    });
  }
});

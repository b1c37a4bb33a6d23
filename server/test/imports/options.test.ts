import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import range from 'lodash/range';

import { buildOfferRow, createImportFixture, createOfferFixture, formatCsv } from './support';

const INVALID_ROW = buildOfferRow({ sku: 'OF-2040', quantity: 'many' });
const PARTLY_VALID_FILE = formatCsv(buildOfferRow(), INVALID_ROW);
const QUANTITY_ERROR =
  'Row 3, column "quantity", value "many": must be a whole number from 0 to 1000000';

describe('an invalid row', () => {
  it('is reported with its row, column, value and fix', async () => {
    const { importText } = await createOfferFixture();

    await assert.rejects(importText('offers', PARTLY_VALID_FILE), new RegExp(QUANTITY_ERROR));
  });

  it('keeps the valid rows from being imported', async () => {
    const { importText, listOffers } = await createOfferFixture();

    await assert.rejects(importText('offers', PARTLY_VALID_FILE));

    assert.deepEqual(listOffers(), []);
  });

  it('ends the import when it is the hundredth', async () => {
    const { importText } = await createOfferFixture();
    const content = formatCsv(...range(150).map(() => INVALID_ROW));

    await assert.rejects(importText('offers', content), /Row 101,.*\n.*Invalid rows: 100 or more/);
  });
});

describe('skipInvalid', () => {
  it('imports the valid rows', async () => {
    const { importText, listOffers } = await createOfferFixture();

    await importText('offers', PARTLY_VALID_FILE, { skipInvalid: true });

    assert.equal(listOffers().length, 1);
  });

  it('lists the skipped rows', async () => {
    const { importText } = await createOfferFixture();

    const { skippedRows } = await importText('offers', PARTLY_VALID_FILE, { skipInvalid: true });

    assert.deepEqual(skippedRows, [QUANTITY_ERROR]);
  });

  it('fails when no row is valid', async () => {
    const { importText } = await createOfferFixture();
    const content = formatCsv(INVALID_ROW);

    await assert.rejects(importText('offers', content, { skipInvalid: true }), /no valid row/);
  });
});

describe('dryRun', () => {
  it('writes nothing', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name\nF-1,Filter', { dryRun: true });

    assert.deepEqual(listParts(), []);
  });
});

describe('columns', () => {
  it("takes precedence over a header with the field's name", async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,Code,name\nA-1,B-2,Filter', { columns: { sku: 'code' } });

    assert.equal(listParts()[0].sku, 'B-2');
  });

  for (const [columns, expectedMessage] of [
    [{ brand: 'Maker' }, /Missing columns: "Maker"/],
    [{ colour: 'name' }, /must be one of sku, part_id.*received "colour"/],
  ]) {
    it(`rejects the mapping ${JSON.stringify(columns)}`, async () => {
      const { importText } = await createImportFixture();

      await assert.rejects(importText('parts', 'sku,name\nA,B', { columns }), expectedMessage);
    });
  }
});

describe('values', () => {
  it('sets a field that has no column', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name\nF-1,Filter', { values: { brand: 'Denso' } });

    assert.equal(listParts()[0].brand, 'Denso');
  });

  it('rejects a field that has a column', async () => {
    const { importText } = await createImportFixture();
    const options = { values: { sku: 'F-2' } };

    await assert.rejects(importText('parts', 'sku,name\nF-1,a', options), /Remove --value sku/);
  });
});

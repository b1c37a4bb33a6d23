import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createImportFixture } from './support';

describe('importing parts', () => {
  it('adds the OE numbers of rows that repeat a SKU', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name,oe\nF-1,Filter,865201E000\nF-1,,0012345');

    assert.deepEqual(listParts()[0].oeNumbers, ['865201E000', '0012345']);
  });

  it('counts a part on several rows as unchanged when its file is imported again', async () => {
    const { importText } = await createImportFixture();
    const content = 'sku,name,oe\nF-1,Filter,111-111\nF-1,Filter,222-222';
    await importText('parts', content);

    const { counts } = await importText('parts', content);

    assert.deepEqual(counts, { added: 0, updated: 0, unchanged: 1, repeated: 1 });
  });

  it('adds no second part for a SKU in another case', async () => {
    const { importText } = await createImportFixture('parts');

    const { counts } = await importText('parts', 'sku,name\nbp-1001,Pads\nF-1,Filter\nf-1,Filter');

    assert.deepEqual(counts, { added: 1, updated: 1, unchanged: 0, repeated: 1 });
  });

  it('keeps the value of a column that the file lacks', async () => {
    const { importText, listParts } = await createImportFixture('parts');

    await importText('parts', 'sku,name\nBP-1001,Ceramic brake pads');

    assert.equal(listParts()[0].brand, 'Sahm');
  });

  it('clears the value of an empty cell', async () => {
    const { importText, listParts } = await createImportFixture('parts');

    await importText('parts', 'sku,name,brand\nBP-1001,Front brake pads,');

    assert.equal(listParts()[0].brand, null);
  });

  it('infers an unknown category from the name', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name_ar,category\nF-1,فلتر زيت,Service');

    assert.equal(listParts()[0].category, 'filters');
  });

  it('rejects a part without a name', async () => {
    const { importText } = await createImportFixture();

    await assert.rejects(importText('parts', 'sku,name\nF-1,'), /Arabic or English name/);
  });

  it("rejects another part's SKU", async () => {
    const { importText } = await createImportFixture('parts');
    const content = 'part_id,sku,name\nnew-part,BP-1001,Pads';

    await assert.rejects(importText('parts', content), /Give each part its own SKU/);
  });

  it('reads OE numbers under the header "OEM No."', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name,OEM No.\nF-1,Filter,90915-YZZE1');

    assert.deepEqual(listParts()[0].oeNumbers, ['90915-YZZE1']);
  });

  it('reads "لا يوجد" as an empty cell', async () => {
    const { importText, listParts } = await createImportFixture();

    await importText('parts', 'sku,name,oe\nF-1,Filter,لا يوجد');

    assert.deepEqual(listParts()[0].oeNumbers, []);
  });

  it('rejects a name that a spreadsheet saved as question marks', async () => {
    const { importText } = await createImportFixture();

    await assert.rejects(importText('parts', 'sku,name_ar\nF-1,???? ???'), /CSV UTF-8/);
  });

  it('lists the headers that it ignored', async () => {
    const { importText } = await createImportFixture();

    const { ignoredHeaders } = await importText('parts', 'sku,name,Shelf\nF-1,Filter,A4');

    assert.deepEqual(ignoredHeaders, ['Shelf']);
  });

  it('makes a renamed part searchable by its new name at once', async () => {
    const { importText, searchParts } = await createImportFixture('parts');
    await searchParts({ q: 'radiator' });

    await importText('parts', 'sku,name_en,name_ar\nOF-2040,Radiator,');

    assert.equal((await searchParts({ q: 'radiator' }))[0].sku, 'OF-2040');
  });
});

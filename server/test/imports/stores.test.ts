import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createImportFixture, formatCsv } from './support';
import { stores } from '../../src/db/catalogueSchema';

function buildBranchRow(overrides) {
  return {
    store_id: 'noor',
    store_name: 'Al Noor',
    phone: '+966501234567',
    branch_id: 'noor-main',
    branch_name: 'Main',
    city: 'Riyadh',
    lat: 24.71,
    lng: 46.68,
    ...overrides,
  };
}

describe('importing stores', () => {
  for (const [location, expectedPhone] of [
    [{ city: 'Riyadh' }, '+966501234567'],
    [{ city: 'Dubai', lat: 25.2, lng: 55.27 }, '+971501234567'],
  ]) {
    it(`reads a national phone number for a branch in ${location.city}`, async () => {
      const { importText, listRecords } = await createImportFixture();

      await importText('stores', formatCsv(buildBranchRow({ ...location, phone: '٠٥٠ 123 4567' })));

      assert.equal(listRecords(stores)[0].phone, expectedPhone);
    });
  }

  it('adds no second branch for ids in another case', async () => {
    const { importText } = await createImportFixture();
    const upperCaseRow = buildBranchRow({ store_id: 'NOOR', branch_id: 'NOOR-MAIN' });

    const { counts } = await importText('stores', formatCsv(buildBranchRow(), upperCaseRow));

    assert.equal(counts.added, 1);
  });

  it('rejects an invalid phone number', async () => {
    const { importText } = await createImportFixture();
    const content = formatCsv(buildBranchRow({ phone: '12345' }));

    await assert.rejects(importText('stores', content), /column "phone".*calling code/);
  });

  it("rejects another store's branch id", async () => {
    const { importText } = await createImportFixture('stores');
    const content = formatCsv(buildBranchRow({ branch_id: 'sahm-olaya' }));

    await assert.rejects(importText('stores', content), /belongs to store sahm/);
  });

  it('adds no store for a skipped branch', async () => {
    const { importText, listRecords } = await createImportFixture();
    const invalidRow = buildBranchRow({ store_id: 'other', branch_id: 'other-main', city: '' });

    await importText('stores', formatCsv(buildBranchRow(), invalidRow), { skipInvalid: true });

    assert.equal(listRecords(stores).length, 1);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createImportFixture } from './support';
import { createGuestClient } from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

const HEADER = 'sku,make,model,year_from,year_to,source';

async function listCamrySkus(fixture) {
  const guest = await createGuestClient(fixture);
  const vehicle = await guest.post('/vehicles', buildVehicle());
  const { body } = await guest.get('/parts', { carId: vehicle.body.id });
  return body.items.map((part) => part.sku);
}

describe('Compatibility rows', () => {
  it('confirm a part for a vehicle that the file names in Arabic', async () => {
    const fixture = await createImportFixture('parts');

    await fixture.importText('compatibility', `${HEADER}\n007315,تويوتا,كامري,٢٠١٥,٢٠١٩,مورد`);

    assert.deepEqual(await listCamrySkus(fixture), ['007315']);
  });

  it('are unchanged by another spelling of the model', async () => {
    const { importText } = await createImportFixture('parts', 'compatibility');
    const content = `${HEADER}\nBP-1001,TOYOTA,كامري,2018,2023,catalog`;

    const { counts } = await importText('compatibility', content);

    assert.equal(counts.unchanged, 1);
  });

  it('are rejected with their years in the wrong order', async () => {
    const { importText } = await createImportFixture('parts');
    const content = `${HEADER}\nBP-1001,Toyota,Camry,2023,2018,catalog`;

    await assert.rejects(importText('compatibility', content), /not be before year_from 2023/);
  });

  it('stop confirming a part once withdrawn', async () => {
    const fixture = await createImportFixture('parts', 'compatibility');

    await fixture.withdrawText('compatibility', `${HEADER}\nBP-1001,Toyota,Camry,2018,2023`);

    assert.deepEqual(await listCamrySkus(fixture), ['OF-2040']);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { partSchema } from '@/core/schemas/parts';

import { createApp } from '../../src/app';
import { buildOffer, buildRule, createCatalogue, importRows, RIYADH } from '../search/catalogue';
import { createClient, createGuestClient, createTestServer } from '../support/testServer';

const BATTERY = { part_id: 'battery', name_en: 'Battery' };
const OFFERS = [
  buildOffer('P0', { price: 300 }),
  buildOffer('P0', { price: '', condition: 'used' }),
  buildOffer('P0', { price: 200, branch_id: 'far' }),
  buildOffer('P0', { price: 150, branch_id: 'far', condition: 'used' }),
  buildOffer('P0', { price: 175, branch_id: 'far', condition: 'refurbished' }),
  buildOffer('P0', { price: '12.125', currency: 'KWD', branch_id: 'kuwait' }),
];

async function getBattery({ client }, query) {
  return partSchema.parse((await client.get('/parts/battery', query)).body);
}

describe('GET /parts/:id', () => {
  it('lists all offers cheapest first within each currency, and a missing price last', async () => {
    const { offers } = await getBattery(await createCatalogue([BATTERY], { offers: OFFERS }));

    assert.deepEqual(
      offers.map((offer) => offer.price),
      [150, 175, 200, 300, 12.125, null],
    );
  });

  it('lists the offers nearest first with a location', async () => {
    const { offers } = await getBattery(
      await createCatalogue([BATTERY], { offers: OFFERS }),
      RIYADH,
    );

    assert.deepEqual(
      offers.slice(0, 5).map((offer) => offer.distanceKm),
      [1.1, 1.1, 22.2, 22.2, 22.2],
    );
  });

  it('does not compare currencies for the lowest price', async () => {
    const { lowestPrice } = await getBattery(await createCatalogue([BATTERY], { offers: OFFERS }));

    assert.deepEqual(lowestPrice, { amount: 150, currency: 'SAR' });
  });

  it('keeps the id of an offer after an import changes it', async () => {
    const catalogue = await createCatalogue([BATTERY], { offers: [buildOffer('P0')] });
    const [{ id }] = (await getBattery(catalogue)).offers;

    await importRows(catalogue.dependencies, 'offers', OFFERS);

    const { offers } = await getBattery(catalogue);
    assert.equal(offers.find((offer) => offer.id === id).price, 300);
  });

  it('gives an offer an id that needs no escaping in a link', async () => {
    const { offers } = await getBattery(await createCatalogue([BATTERY], { offers: OFFERS }));

    assert.match(offers[0].id, /^[\w-]+$/);
  });

  it('falls back to the name in the other language', async () => {
    const { nameAr } = await getBattery(await createCatalogue([BATTERY]));

    assert.equal(nameAr, 'Battery');
  });

  it('gives the source of the latest row that confirms the part', async () => {
    const rules = [
      buildRule('P0', { confirmed_at: '2024-01-01T00:00:00Z' }),
      buildRule('P0', { confirmed_at: '2025-01-01T00:00:00Z', year_to: 2020, source: 'supplier' }),
    ];
    const catalogue = await createCatalogue([BATTERY], { rules });

    const { compatibility } = await getBattery(catalogue, { carId: await catalogue.saveVehicle() });

    assert.deepEqual(compatibility, {
      isConfirmed: true,
      source: 'supplier',
      yearFrom: 2015,
      yearTo: 2020,
      confirmedAt: '2025-01-01T00:00:00.000Z',
    });
  });

  it('answers 404 for an unknown part', async () => {
    const { client } = await createCatalogue([BATTERY]);

    assert.equal((await client.get('/parts/radiator')).status, 404);
  });
});

for (const path of ['/parts', '/parts/battery']) {
  describe(`access to ${path}`, () => {
    it('needs a session', async () => {
      assert.equal((await createClient(createTestServer().app).get(path)).status, 401);
    });

    it("is refused with status 404 for another session's carId", async () => {
      const { dependencies, saveVehicle } = await createCatalogue([BATTERY]);
      const otherClient = await createGuestClient({ app: createApp(dependencies) });

      const { status, body } = await otherClient.get(path, { carId: await saveVehicle() });

      assert.equal(status, 404);
      assert.match(body.error.message, /no vehicle/);
    });
  });
}

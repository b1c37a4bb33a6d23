import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { branches, stores } from '../../src/db/catalogueSchema';
import { createGuestClient, createTestServer } from '../support/testServer';

const QUERIES_BY_CITY = {
  Riyadh: ['riyadh', 'RIY', 'Ar-Riyad', 'Al Riyadh', 'alriyadh', 'Riad', 'الرياض', 'رياض', 'الر'],
  Jeddah: ['Jiddah', 'Jidda', 'Gedda', 'جده', 'جِدَّة', '\u200f جدة '],
  Mecca: ['Makkah', 'makka', 'مكه', 'مكة المكرمة'],
  Medina: ['Al Madinah', 'madina', 'المدينه'],
  Khobar: ['Al-Khobar', 'alkhobar', 'خبر'],
  Dammam: ['Damam', 'Ad Dammam', 'دمام'],
  "Ta'if": ['Taif', 'Ta’if', 'At Taif', 'الطايف'],
  Tabuk: ['Tabouk'],
  Hofuf: ['الاحساء', 'Ahsa'],
  'Abu Dhabi': ['abudhabi', 'ابو ظبي', 'أبوظبى'],
  'Ras Al Khaimah City': ['Khaimah', 'ras al khaimah', 'راس الخيمه'],
  'Kuwait City': ['Kuwait', 'الكويت'],
  Alexandria: ['Alex', 'اسكندرية', 'الإسكندريه'],
};

describe('GET /places with a query', () => {
  let client;
  before(async () => {
    client = await createGuestClient();
  });

  for (const [expectedName, queries] of Object.entries(QUERIES_BY_CITY)) {
    for (const q of queries) {
      it(`lists ${expectedName} first for "${q}"`, async () => {
        const response = await client.get('/places', { q });

        assert.equal(response.body.items[0]?.nameEn, expectedName);
      });
    }
  }

  it('returns both names, the country and the centre', async () => {
    const response = await client.get('/places', { q: 'Riyadh' });

    assert.deepEqual(response.body.items, [
      { nameAr: 'الرياض', nameEn: 'Riyadh', countryCode: 'SA', lat: 24.68773, lng: 46.72185 },
    ]);
  });

  it('returns at most 20 cities', async () => {
    const response = await client.get('/places', { q: 'al' });

    assert.equal(response.body.items.length, 20);
  });

  for (const q of ['Stockholm', '%', '.*', 'ضضض']) {
    it(`finds nothing for "${q}"`, async () => {
      const response = await client.get('/places', { q });

      assert.deepEqual(response.body.items, []);
    });
  }

  it('rejects a query of more than 100 characters', async () => {
    const response = await client.get('/places', { q: 'a'.repeat(101) });

    assert.equal(response.status, 422);
  });
});

describe('GET /places without a query', () => {
  async function listStoreCities(branchRows) {
    const server = createTestServer();
    const { catalogue } = server.dependencies;
    catalogue.insert(stores).values({ id: 'najd', name: 'Najd', phone: '+966500000002' }).run();
    for (const [index, [city, lat, lng]] of branchRows.entries()) {
      const id = `branch-${index}`;
      catalogue.insert(branches).values({ id, storeId: 'najd', name: id, city, lat, lng }).run();
    }
    const client = await createGuestClient(server);
    const response = await client.get('/places');
    return response.body.items.map((city) => `${city.nameEn} ${city.countryCode}`);
  }

  it('lists each city with a branch once, most branches first', async () => {
    const cities = await listStoreCities([
      ['Riyadh', 24.69, 46.7],
      ['Jeddah', 21.58, 39.21],
      ['جده', 21.6, 39.17],
    ]);

    assert.deepEqual(cities, ['Jeddah SA', 'Riyadh SA']);
  });

  it('tells two cities of one name apart by distance', async () => {
    assert.deepEqual(await listStoreCities([['طرابلس', 34.43, 35.84]]), ['Tripoli LB']);
  });

  it('uses the nearest city for an unlisted name', async () => {
    assert.deepEqual(await listStoreCities([['Industrial Area 2', 24.6, 46.8]]), ['Riyadh SA']);
  });

  it('omits a branch that is far from every listed city', async () => {
    assert.deepEqual(await listStoreCities([['London', 51.5, -0.12]]), []);
  });
});

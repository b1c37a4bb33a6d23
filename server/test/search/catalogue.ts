import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { searchPageSchema } from '@/core/schemas/search';
import union from 'lodash/union';

import { importFile } from '../../src/imports/importFile';
import {
  createGuestClient,
  createTemporaryDirectory,
  createTestServer,
} from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

export const RIYADH = { lat: 24.71, lng: 46.68 };

/** At 1.1 km, 22.2 km and about 530 km from RIYADH. */
const BRANCHES = [
  { store_id: 'alpha', branch_id: 'near', lat: 24.72, lng: 46.68 },
  { store_id: 'beta', branch_id: 'far', lat: 24.91, lng: 46.68 },
  { store_id: 'beta', branch_id: 'kuwait', lat: 29.37, lng: 47.98 },
].map((branch) => ({
  store_name: branch.store_id,
  branch_name: branch.branch_id,
  phone: '+966112345678',
  city: 'Riyadh',
  ...branch,
}));

export function buildRule(sku, overrides) {
  const vehicle = { make: 'Toyota', model: 'Camry', year_from: 2015, year_to: 2019 };
  return { sku, ...vehicle, source: 'catalog', ...overrides };
}

export function buildOffer(sku, overrides) {
  const terms = { price: 100, currency: 'SAR', condition: 'new', quantity: 1 };
  return { sku, branch_id: 'near', ...terms, ...overrides };
}

export async function importRows(dependencies, kind, rows) {
  if (rows.length === 0) return;
  const columns = union(...rows.map(Object.keys));
  const lines = rows.map((row) => columns.map((column) => `"${row[column] ?? ''}"`));
  const filePath = join(createTemporaryDirectory(), `${kind}.csv`);
  writeFileSync(filePath, [columns, ...lines].join('\n'));
  await importFile(dependencies, kind, filePath);
}

/** A part that is given as text has that name only. */
function toPartRow(part, index) {
  const nameColumn = /\p{Script=Arabic}/u.test(part) ? 'name_ar' : 'name_en';
  return { sku: `P${index}`, ...(typeof part === 'string' ? { [nameColumn]: part } : part) };
}

/** Imports the rows into a new server, and returns a guest's view of it. */
export async function createCatalogue(parts, { rules = [], offers = [] } = {}) {
  const server = createTestServer();
  await importRows(server.dependencies, 'stores', offers.length > 0 ? BRANCHES : []);
  await importRows(server.dependencies, 'parts', parts.map(toPartRow));
  await importRows(server.dependencies, 'compatibility', rules);
  await importRows(server.dependencies, 'offers', offers);
  return connectGuest(server);
}

export async function connectGuest(server) {
  const client = await createGuestClient(server);

  /** An array in `parameters` is a repeated parameter. */
  async function searchParts(q, parameters) {
    const entries = Object.entries({ q, ...parameters }).flatMap(([name, value]) =>
      [value ?? []].flat().map((item) => [name, item]),
    );
    const response = await client.get('/parts', entries);
    assert.equal(response.status, 200, JSON.stringify(response.body.error));
    return searchPageSchema.parse(response.body);
  }

  async function searchAllPages(q, parameters) {
    const { items, nextCursor } = await searchParts(q, parameters);
    if (!nextCursor) return items;
    return [...items, ...(await searchAllPages(q, { ...parameters, cursor: nextCursor }))];
  }

  async function listField(field, q, parameters) {
    return (await searchAllPages(q, parameters)).map((part) => part[field]);
  }

  return {
    dependencies: server.dependencies,
    client,
    searchParts,
    searchAllPages,
    findNames: (q, parameters) => listField('nameEn', q, parameters),
    findSkus: (q, parameters) => listField('sku', q, parameters),
    saveVehicle: async (overrides) =>
      (await client.post('/vehicles', buildVehicle(overrides))).body.id,
  };
}

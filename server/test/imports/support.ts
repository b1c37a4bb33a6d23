import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { offers, parts } from '../../src/db/catalogueSchema';
import { importFile, withdrawFile } from '../../src/imports/importFile';
import {
  createGuestClient,
  createTemporaryDirectory,
  createTestServer,
} from '../support/testServer';

const EXAMPLES_DIRECTORY = join(__dirname, '..', '..', '..', 'docs', 'examples');

export const OFFER_HEADER = 'branch_id,sku,price,currency,condition,quantity';

export function getExamplePath(kind) {
  return join(EXAMPLES_DIRECTORY, `${kind}.csv`);
}

export function writeTemporaryFile(content, fileName = 'rows.csv') {
  const filePath = join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Returns CSV text whose header holds the keys of the first record. */
export function formatCsv(...records) {
  const lines = records.map((record) => Object.values(record).map((value) => `"${value}"`));
  return [Object.keys(records[0]), ...lines].join('\n');
}

export function buildOfferRow(overrides) {
  return {
    branch_id: 'sahm-olaya',
    sku: 'BP-1001',
    price: '1250.50',
    currency: 'SAR',
    condition: 'used',
    quantity: '12',
    ...overrides,
  };
}

/** Returns a server that holds the example files of `kinds`. */
export async function createImportFixture(...kinds) {
  const server = createTestServer();
  const { dependencies } = server;
  for (const kind of kinds) await importFile(dependencies, kind, getExamplePath(kind));
  const listRecords = (table) => dependencies.catalogue.select().from(table).all();
  return {
    ...server,
    importText: (kind, content, options) =>
      importFile(dependencies, kind, writeTemporaryFile(content), options),
    withdrawText: (kind, content, options) =>
      withdrawFile(dependencies, kind, writeTemporaryFile(content), options),
    listRecords,
    listOffers: () => listRecords(offers),
    listParts: () => listRecords(parts),
    async searchParts(query) {
      const guest = await createGuestClient(server);
      return (await guest.get('/parts', query)).body.items;
    },
  };
}

/** Returns a server with the example stores and parts, and no offers. */
export function createOfferFixture() {
  return createImportFixture('stores', 'parts');
}

export function createStockedFixture() {
  return createImportFixture('stores', 'parts', 'compatibility', 'offers');
}

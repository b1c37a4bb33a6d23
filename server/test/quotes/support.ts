import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { branches, stores } from '../../src/db/catalogueSchema';
import { createStoreToken } from '../../src/stores/storeTokens';
import { createClient, createGuestClient, createTestServer } from '../support/testServer';

export const BUYER_LOCATION = { lat: 24.712345, lng: 46.698765 };

const KM_PER_LATITUDE_DEGREE = 111.195;
/** Each branch's distance in km, due north of BUYER_LOCATION. */
const BRANCH_DISTANCES_BY_STORE = {
  najd: { 'najd-near': 2.4, 'najd-middle': 8, 'najd-far': 40 },
  wadi: { 'wadi-main': 18.3 },
  distant: { 'distant-main': 150 },
};

function addStore({ app, dependencies }, storeId) {
  const { catalogue } = dependencies;
  catalogue.insert(stores).values({ id: storeId, name: storeId, phone: '+966500000001' }).run();
  for (const [id, distanceKm] of Object.entries(BRANCH_DISTANCES_BY_STORE[storeId])) {
    const lat = BUYER_LOCATION.lat + distanceKm / KM_PER_LATITUDE_DEGREE;
    const branch = { ...BUYER_LOCATION, id, storeId, name: id, city: 'Riyadh', lat };
    catalogue.insert(branches).values(branch).run();
  }
  return createClient(app, createStoreToken(dependencies, storeId));
}

/** Returns a server with a settable clock, and clients for one buyer and three stores. */
export async function createQuoteFixture(overrides) {
  const clock = { time: Date.parse('2026-06-01T12:00:00Z') };
  const server = createTestServer({ getNow: () => new Date(clock.time), ...overrides });
  return {
    server,
    clock,
    buyer: await createGuestClient(server),
    najd: addStore(server, 'najd'),
    wadi: addStore(server, 'wadi'),
    distant: addStore(server, 'distant'),
  };
}

export function buildQuote(overrides) {
  return { ...BUYER_LOCATION, description: 'Left headlight', radiusKm: 25, ...overrides };
}

/** Resolves with the created quote. */
export async function sendQuote(client, overrides) {
  return (await client.post('/quotes', buildQuote(overrides))).body;
}

export function putReply(storeClient, quoteId, overrides) {
  const reply = { branchId: 'najd-near', price: 890, currency: 'SAR', condition: 'new' };
  return storeClient.put(`/store/quotes/${quoteId}/reply`, { ...reply, ...overrides });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();
}

export function buildUploadForm(bytes, type = 'image/jpeg') {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type }), 'photo.jpg');
  return form;
}

export async function postPhoto(client, image = createImage()) {
  return client.post('/media', buildUploadForm(await image.toBuffer()));
}

/** Resolves with the uploaded photo's key. */
export async function uploadPhoto(client, image) {
  return (await postPhoto(client, image)).body.key;
}

export function listMediaFiles({ dependencies }) {
  return readdirSync(join(dependencies.config.dataDirectory, 'media'));
}

/** Returns a failure as "<status> <code>". */
export function formatFailure({ status, body }) {
  return `${status} ${body.error?.code}`;
}

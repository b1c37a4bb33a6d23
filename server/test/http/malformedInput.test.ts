import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { createStoreToken } from '../../src/stores/storeTokens';
import { createStockedFixture } from '../imports/support';
import { buildQuote, buildUploadForm, sendQuote, uploadPhoto } from '../quotes/support';
import { createGuestClient, createTestServer } from '../support/testServer';
import { buildVehicle } from '../support/vehicles';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 100 };
const EDGE_VALUES = [
  ...['', ' ', '"', '*', '%', '\\', '\0', '\uD800', '\u200F', 'ـ', '٠٠', 'a OR', '__proto__'],
  ...['constructor', 'NaN', '1e999', '2025-02-30', '9'.repeat(400), 'فلتر '.repeat(2000)],
  ...[0, -1, 0.5, 2 ** 53, 1e308, true, null, [], [null], {}],
];
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

const valueArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.json({ maxDepth: 1 }).map((json) => Buffer.from(json).toString('base64url')),
);

/** Returns tokens and a valid value for each field, so that a request passes the other checks. */
async function createValidRequestFixture() {
  const server = await createStockedFixture();
  const guest = await createGuestClient(server);
  const vehicleId = (await guest.post('/vehicles', buildVehicle())).body.id;
  const quoteId = (await sendQuote(guest)).id;
  const offerKey = { branchId: 'sahm-olaya', sku: 'BP-1001', condition: 'new' };
  const offer = { ...offerKey, price: 90, currency: 'SAR', quantity: 1, stockConfirmedAt: null };
  return {
    app: server.app,
    tokens: { guest: guest.token, store: createStoreToken(server.dependencies, 'sahm') },
    values: { ...buildVehicle(), ...buildQuote(), ...offer, q: 'oil', carId: vehicleId, offer },
    idsByResource: {
      vehicles: vehicleId,
      quotes: quoteId,
      store: quoteId,
      parts: server.listParts()[0].id,
      media: await uploadPhoto(guest),
    },
  };
}

/** Generates the valid values of `names`, with one or two of them replaced. */
function generateFields(names, values) {
  if (names.length === 0) return fc.constant({});
  return fc
    .dictionary(fc.constantFrom(...names), valueArbitrary, { minKeys: 1, maxKeys: 2 })
    .map((replacements) => ({ ...pick(values, names), ...replacements }));
}

function generateBody({ requestBody }, values) {
  if (!requestBody) return fc.constant({});
  const names = Object.keys(requestBody.content['application/json']?.schema.properties ?? {});
  const offerList = generateFields(Object.keys(values.offer), values).map((item) => ({
    items: [item],
  }));
  const jsonValue = fc.oneof(
    { weight: 5, arbitrary: names.includes('items') ? offerList : generateFields(names, values) },
    valueArbitrary,
  );
  return fc.oneof(
    {
      weight: 5,
      arbitrary: jsonValue.map((value) => ({
        body: JSON.stringify(value),
        type: CONTENT_TYPES[0],
      })),
    },
    fc.record({ body: fc.uint8Array(), type: fc.constantFrom(...CONTENT_TYPES) }),
    fc.uint8Array().map((bytes) => ({ body: buildUploadForm(Buffer.of(255, 216, 255, ...bytes)) })),
  );
}

function formatParameter(value) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function generateUrl(path, { parameters = [] }, { values, idsByResource }) {
  const names = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  const idArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.constant(idsByResource[path.split('/')[1]]) },
    valueArbitrary.map((value) => encodeURIComponent(formatParameter(value))),
    fc.constant('%E0%A4%A'),
  );
  return fc.tuple(idArbitrary, generateFields(names, values)).map(([id, query]) => {
    const queryString = new URLSearchParams(mapValues(query, formatParameter));
    return `${path.replace(/\{\w+\}/, id)}?${queryString}`;
  });
}

describe('malformed input never causes a server error', async () => {
  const { paths } = await (await createTestServer().app.request('/openapi.json')).json();

  for (const [path, operationsByMethod] of Object.entries(paths)) {
    for (const [lowerCaseMethod, operation] of Object.entries(operationsByMethod)) {
      const method = lowerCaseMethod.toUpperCase();

      it(`in ${method} ${path}`, async () => {
        const fixture = await createValidRequestFixture();
        const token = path.startsWith('/store/') ? fixture.tokens.store : fixture.tokens.guest;

        const property = fc.asyncProperty(
          generateUrl(path, operation, fixture),
          generateBody(operation, fixture.values),
          async (url, { body, type }) => {
            const headers = new Headers({ Authorization: `Bearer ${token}` });
            if (type) headers.set('Content-Type', type);
            const { status } = await fixture.app.request(url, { method, headers, body });
            assert.ok(status < 500, `Received status ${status}`);
          },
        );

        await fc.assert(property, PROPERTY_OPTIONS);
      });
    }
  }
});

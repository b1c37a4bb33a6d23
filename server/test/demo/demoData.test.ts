import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { Hono } from 'hono';
import sharp from 'sharp';

import { createDemoImageRoutes } from '../../../dev/demo/imageRoutes';
import { readImageSources } from '../../../dev/demo/images';
import { loadDemoData } from '../../../dev/demo/loadDemoData';
import { createDemoStoreTokens, createStoreResponders } from '../../../dev/demo/storeResponders';
import { VEHICLES } from '../../../dev/demo/tables';
import { compatibility, offers, parts } from '../../src/db/catalogueSchema';
import { sendQuote } from '../quotes/support';
import { createGuestClient, createTestServer } from '../support/testServer';

const server = createTestServer({ getNow: () => new Date('2026-06-01T12:00:00Z') });
const { dependencies } = server;
before(() => loadDemoData(dependencies));

function listRows(table) {
  return dependencies.catalogue.select().from(table).all();
}

describe('the demo market', () => {
  it('has at least 1,500 parts', () => {
    assert.ok(listRows(parts).length >= 1500);
  });

  it('has stores in five cities', async () => {
    const { body } = await (await createGuestClient(server)).get('/places');

    const names = body.items.map((city) => city.nameEn).sort();
    assert.deepEqual(names, ['Dammam', 'Dubai', 'Jeddah', 'Kuwait City', 'Riyadh']);
  });

  it('uses only listed models', () => {
    const { findModel } = dependencies.vehicleResolver;

    assert.deepEqual(
      VEHICLES.filter(({ make, model }) => !findModel(make, model)),
      [],
    );
  });

  it('has the featured Camry brake pads', () => {
    const { oeNumbers, barcode, imageUrls } = listRows(parts).find(
      ({ sku }) => sku === 'BP-TY-0418',
    );

    assert.deepEqual([oeNumbers, barcode, imageUrls.length], [['04465-33480'], '2001234567893', 3]);
  });

  for (const [title, table, isExample] of [
    [
      'a part for a Yaris 2017',
      compatibility,
      (row) => row.model === 'Yaris' && row.yearFrom <= 2017 && row.yearTo >= 2017,
    ],
    ['a part without an image', parts, (part) => part.imageUrls.length === 0],
    ['a used offer', offers, (offer) => offer.condition === 'used'],
    ['an offer without a price', offers, (offer) => offer.priceMinor === null],
    ['an offer that is out of stock', offers, (offer) => offer.quantity === 0],
    ['unconfirmed stock', offers, (offer) => offer.stockConfirmedAt === null],
    [
      'stock confirmed 30 hours ago',
      offers,
      (offer) => offer.stockConfirmedAt === '2026-05-31T06:00:00.000Z',
    ],
  ]) {
    it(`has ${title}`, () => {
      assert.ok(listRows(table).some(isExample));
    });
  }
});

describe('the demo images', () => {
  it("cover every part's image URLs", () => {
    const sources = readImageSources();

    const imageUrls = listRows(parts).flatMap((part) => part.imageUrls);

    assert.deepEqual(
      imageUrls.filter((url) => !sources.has(url)),
      [],
    );
  });

  it('are served as PNG', async () => {
    const response = await createDemoImageRoutes().request('/demo-images/brake-pad-front.png');

    const { format } = await sharp(await response.arrayBuffer()).metadata();
    assert.equal(format, 'png');
  });
});

describe('the demo stores', () => {
  const KUWAIT_CITY = { lat: 29.37, lng: 47.98 };
  const REPLY_TIMEOUT_MS = 10_000;

  async function waitForReply(quoteFields) {
    const tokens = Object.values(createDemoStoreTokens(dependencies));
    const app = new Hono()
      .post('/quotes', createStoreResponders(server.app, tokens, 0))
      .route('/', server.app);
    const buyer = await createGuestClient({ app });
    const { id } = await sendQuote(buyer, quoteFields);
    const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
    let reply;
    while (!reply) {
      await setImmediate(undefined, { signal });
      [reply] = (await buyer.get(`/quotes/${id}`)).body.replies;
    }
    return reply;
  }

  it('reply in the language of the description', async () => {
    const { note } = await waitForReply({ description: 'شمعة أمامية يسار' });

    assert.match(note, /\p{Script=Arabic}/u);
  });

  it("price the described part in the branch's currency", async () => {
    const { price, currency } = await waitForReply({ ...KUWAIT_CITY, description: 'Oil filters' });

    assert.equal(currency, 'KWD');
    assert.ok(price >= 2 && price <= 3, `price is ${price}`);
  });
});

import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildOfferRow, buildPartRow } from '../../api/fixtures';
import { fillField, pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { BRAKE_PADS_ROW, findButton, findHeading, typeQuery } from '../support/searchSteps';

let app;

beforeEach(async () => {
  app = await launchApp();
  await typeQuery('04465-33480');
  await findButton(BRAKE_PADS_ROW);
  await pressButton('Filters');
});

async function applyStoreFilter() {
  await pressControl('checkbox', 'Najd Spares');
  await pressButton('Apply');
}

it('a price in Arabic digits changes the lowest price and the offer count', async () => {
  await fillField('Minimum price', '١٩٢٫٦');

  await pressButton('Apply');

  expect(await findButton(/3 offers, from SAR 199$/)).toBeOnTheScreen();
});

it('a minimum above the maximum is an error', async () => {
  await fillField('Minimum price', '300');
  await fillField('Maximum price', '100');

  await pressButton('Apply');

  expect(screen.getByRole('alert')).toHaveTextContent('The minimum must not be above the maximum.');
});

it('a filter from Search applies on Part Detail', async () => {
  await applyStoreFilter();

  await pressButton(BRAKE_PADS_ROW);

  expect(await findHeading('2 offers')).toBeOnTheScreen();
});

it('the chip counts the filters, also after a restart', async () => {
  await pressControl('switch', 'In stock only');
  await applyStoreFilter();

  await app.restart();
  await typeQuery('sun visor');

  expect(await findButton('Filters · 2')).toBeOnTheScreen();
});

it('Reset removes every filter', async () => {
  await applyStoreFilter();
  await findButton(/2 offers/);

  await pressButton('Filters · 1');
  await pressButton('Reset');

  expect(await findButton(/6 offers/)).toBeOnTheScreen();
});

it('filters that hide every result offer a reset instead of "No matches"', async () => {
  await pressControl('checkbox', 'Used');
  await pressButton('Apply');

  await pressButton('Reset filters');

  expect(await findButton(BRAKE_PADS_ROW)).toBeOnTheScreen();
});

it('the sheet lists the stores of results that the filters hide', async () => {
  await pressControl('checkbox', 'Used');
  await pressButton('Apply');
  await findButton('Reset filters');

  await pressButton('Filters · 1');

  expect(await screen.findByRole('checkbox', { name: 'Najd Spares' })).toBeOnTheScreen();
});

it('a price range can be moved to the currency of other results', async () => {
  const sku = randomUUID();
  await app.api.importRows('parts', [buildPartRow({ sku, name_en: 'Roof rack' })]);
  await app.api.importRows('offers', [buildOfferRow({ sku, currency: 'AED' })]);
  await fillField('Maximum price', '200');
  await pressButton('Apply');
  await pressControl('radio', 'SKU');
  await typeQuery(sku);
  await findButton('Reset filters');

  await pressButton('Filters · 1');
  await pressControl('checkbox', 'AED');
  await pressButton('Apply');

  expect(await findButton(/^Roof rack.*AED 100$/)).toBeOnTheScreen();
});

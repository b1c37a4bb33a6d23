import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildOfferRow, buildPartRow } from '../../api/fixtures';
import { pressButton } from '../support/gestures';
import { installApp } from '../support/launchApp';
import { findButton, findHeading } from '../support/searchSteps';

const OFFER_STAR = /^Save the offer/;

/** Adds a part of this test's own, with one offer at SAR 100, and presses a star on it. */
async function saveFavourite(starName) {
  const app = await installApp();
  const sku = randomUUID();
  await app.api.importRows('parts', [buildPartRow({ sku, name_en: 'Roof rack' })]);
  await app.api.importRows('offers', [buildOfferRow({ sku })]);
  await app.start(`/parts/${sku}`);
  await pressButton(starName);
  return { ...app, sku };
}

it('reopens a saved part', async () => {
  const app = await saveFavourite('Save');
  await app.restart('/favourites');

  await pressButton(/^Roof rack/);

  expect(await findHeading('Roof rack')).toBeOnTheScreen();
});

it('shows a saved offer offline, without a cached part', async () => {
  const app = await saveFavourite(OFFER_STAR);
  const storage = { 'device.favourites': app.readStoredValue('device.favourites') };
  screen.unmount();
  const offlineApp = await installApp({ storage });
  await offlineApp.goOffline();

  await offlineApp.start('/favourites');

  expect(await findButton(/^Roof rack/)).toHaveAccessibleName(
    /Al Olaya, Price when saved, SAR 100$/,
  );
});

it.each([
  [{ price: 80 }, /Was 100.*SAR 80$/],
  [{ quantity: 0 }, /Out of stock/],
])('shows that a saved offer now has %j', async (changes, expectedName) => {
  const { api, sku, restart } = await saveFavourite(OFFER_STAR);

  await api.importRows('offers', [buildOfferRow({ sku, ...changes })]);
  await restart('/favourites');

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

it.each(['offers', 'parts'])('shows a withdrawal from %s as no longer listed', async (kind) => {
  const { api, sku, restart } = await saveFavourite(OFFER_STAR);

  await api.withdrawRows(kind, [buildOfferRow({ sku })]);
  await restart('/favourites');

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('brings a removed favourite back through Undo', async () => {
  const app = await saveFavourite('Save');
  await app.restart('/favourites');
  await pressButton('Remove Roof rack from favourites');
  await findHeading('No favourites yet');

  await pressButton('Undo');

  expect(await findButton(/^Roof rack/)).toBeOnTheScreen();
});

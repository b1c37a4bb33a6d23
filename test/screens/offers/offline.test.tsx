import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/core/time';

import { CAMRY, PATROL, RIYADH, SUN_VISOR_ID } from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { findButton, findHeading, typeQuery } from '../support/searchSteps';

const getRealTime = Date.now;

let app;

beforeEach(async () => {
  app = await launchApp({ vehicles: [CAMRY, PATROL], city: RIYADH });
  await findButton(/Toyota Camry 2018/);
  await typeQuery('sun visor');
  await pressButton(/^Sun visor/);
  await findHeading('1 offer');
  await app.goOffline();
});

afterEach(() => {
  Date.now = getRealTime;
});

async function restartAfter(hours, url) {
  Date.now = () => getRealTime() + hours * HOUR_MS;
  await app.restart(url);
}

async function repeatSearchAfter(hours) {
  await restartAfter(hours);
  await typeQuery('sun visor');
}

it('shows a saved search with its age', async () => {
  await repeatSearchAfter(3);

  await findButton(/^Sun visor/);
  expect(screen.getByText('Offline. Showing results saved 3 h ago.')).toBeOnTheScreen();
});

it('shows a saved part', async () => {
  await restartAfter(23, `/parts/${SUN_VISOR_ID}`);

  expect(await findHeading('Sun visor')).toBeOnTheScreen();
});

it('never shows a search that is older than 24 hours', async () => {
  await repeatSearchAfter(25);

  expect(await findHeading('No connection')).toBeOnTheScreen();
});

it("never shows one vehicle's results for another", async () => {
  await repeatSearchAfter(0);

  await pressButton(/^Parts for/);
  await pressControl('radio', /^Nissan Patrol/);

  expect(await findHeading('No connection')).toBeOnTheScreen();
});

it('never shows a distance from another location', async () => {
  app.storageRows.set('device.location', JSON.stringify({ mode: 'gps', lat: 21.5, lng: 39.2 }));

  await repeatSearchAfter(0);

  expect(await findHeading('No connection')).toBeOnTheScreen();
});

it('recovers by itself on reconnection', async () => {
  await repeatSearchAfter(25);
  await findHeading('No connection');

  await app.goOnline();

  expect(await findButton(/^Sun visor/)).toBeOnTheScreen();
});

it('loses only the stored value that is corrupt', async () => {
  app.storageRows.set('device.searchHistory', '[{"query":');

  await repeatSearchAfter(0);

  expect(await findButton(/^Sun visor.*Confirmed.*2\.4 km/)).toBeOnTheScreen();
});

import { join } from 'node:path';

import { expect } from '@playwright/test';

import { BRAKE_PADS_ID, CAMRY, CAMRY_2021, RIYADH, SUN_VISOR_ID } from '../../api/fixtures';
import { test } from '../support/test';

const VIN_LABEL = 'VIN (chassis number)';
const PHOTO_PATH = join(__dirname, '../../../assets/icon.png');

test('1. A fresh install opens Search without a sign-in', async ({ app }) => {
  await app.open();

  await expect(app.getControl('tab', 'Search')).toHaveAttribute('aria-selected', 'true');
});

test('1. A fresh install has an empty Garage', async ({ app }) => {
  await app.open();

  await app.openTab('Garage');

  await expect(app.getControl('heading', 'Add your car')).toBeInViewport();
});

test('2. A VIN with an "O" shows an error and saves nothing', async ({ app, page }) => {
  await app.open('/vehicles/new');

  await app.fillField(VIN_LABEL, '4T1B11HK1JU512O48');
  await app.pressButton('Find my car');

  await expect(page.getByRole('alert')).toContainText('never has the letter O');
  expect(await app.api.listRequests('POST /vehicles')).toEqual([]);
});

test('3. With the decoder unreachable, a vehicle is saved with decoded=false', async ({ app }) => {
  const guest = await app.api.createGuest();
  await app.api.addFault('unreachable', 'POST /vehicles/decode');
  await app.open('/vehicles/new', { guest });

  await app.fillField(VIN_LABEL, CAMRY.vin);
  await app.pressButton('Find my car');
  await app.pressButton('Toyota');
  await app.pressButton('Camry');
  await app.pressButton(/^Year/);
  await app.getControl('radio', '2018').click();
  await app.pressButton('Save car');
  await app.getText('Car saved').waitFor();

  const { items } = await guest.client.get('/vehicles');
  expect(items).toMatchObject([{ make: 'Toyota', model: 'Camry', year: 2018, decoded: false }]);
});

for (const [vehicle, badge] of [
  [CAMRY, 'Confirmed'],
  [CAMRY_2021, 'Not confirmed'],
]) {
  test(`4. A part for 2015 to 2019 is, for a ${vehicle.year} vehicle, "${badge}"`, async ({
    app,
  }) => {
    await app.open('/', { guest: await app.api.createGuest([vehicle]) });

    await app.fillSearch('sun visor');

    await expect(app.getText(badge)).toBeVisible();
  });
}

test('5. With the permission denied, a chosen city sorts offers by distance', async ({ app }) => {
  await app.open('/', { phone: { locationPermission: 'denied' } });

  await app.getControl('radio', /^Riyadh/).click();
  await app.fillSearch('04465-33480');
  await app.pressButton(/^Front brake pad set/);

  await expect(app.getText(/ km/)).toHaveCount(6);
  const lines = await app.getText(/ km/).allTextContents();
  const distances = lines.map((line) => Number(/([\d.]+) km/.exec(line)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('6. Within 10 km and in stock only, no other offer remains', async ({ app }) => {
  await app.open('/', { city: RIYADH });
  await app.fillSearch('04465-33480');
  await app.getControl('button', /^Front brake pad set/).waitFor();

  await app.pressButton('Filters');
  await app.getControl('radio', '10 km').click();
  await app.getControl('switch', 'In stock only').click();
  await app.pressButton('Apply');
  await app.pressButton(/^Front brake pad set.*3 offers/);

  await expect(app.getText(/ km.*New/)).toHaveText([/Al Olaya/, /Al Malaz/, /Al Muruj/]);
});

test('7. The language button makes the app Arabic and right-to-left, also after a restart', async ({
  app,
  page,
}) => {
  await app.open();

  await app.pressButton(/Switch to Arabic/);
  await app.getControl('tab', 'البحث').waitFor();
  await page.reload();

  const firstTab = await app.getControl('tab', 'البحث').boundingBox();
  const lastTab = await app.getControl('tab', 'المفضلة').boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test.describe('8. A quote request with 2 photos', () => {
  test.beforeEach(async ({ app, page }) => {
    page.on('filechooser', (chooser) => chooser.setFiles([PHOTO_PATH, PHOTO_PATH]));
    await app.open('/quotes', { city: RIYADH });
    await app.pressButton('New quote');
    await app.fillField('Which part do you need?', 'Left headlight');
    await app.pressButton('Add photo');
    await app.pressButton('Choose from gallery');
    await app.getText('2 of 3').waitFor();
  });

  test('is listed as sent with 2 thumbnails', async ({ app }) => {
    await app.pressButton('Send request');

    const card = app.getControl('button', /^Left headlight, Sent/);
    await expect(card.locator('img[src^="blob:"]')).toHaveCount(2);
  });

  test('cannot be sent in airplane mode', async ({ app, context }) => {
    await context.setOffline(true);

    await expect(app.getControl('button', 'Send request')).toBeDisabled();
  });

  test('is kept as a draft in airplane mode', async ({ app, context }) => {
    await context.setOffline(true);

    await app.pressButton('Back');

    await expect(app.getControl('button', /^Left headlight, Draft/)).toBeVisible();
  });
});

test('9. Compare shows two ticked offers side by side', async ({ app }) => {
  await app.open(`/parts/${BRAKE_PADS_ID}`, { city: RIYADH });
  await app.getControl('checkbox', /Al Olaya/).click();
  await app.getControl('checkbox', /Al Malaz/).click();

  await app.pressButton('Compare 2 offers');

  await expect(app.getText('New')).toHaveCount(2);
  const firstPrice = await app.getText('SAR 210').boundingBox();
  const secondPrice = await app.getText('SAR 185').boundingBox();
  expect(secondPrice.y).toBe(firstPrice.y);
});

test('10. A part without an image shows the placeholder', async ({ app }) => {
  await app.open(`/parts/${SUN_VISOR_ID}`);

  await expect(app.getControl('img', 'No photo available')).toBeVisible();
});

test.describe('11. After the session data is deleted', () => {
  async function deleteUsedSession(app) {
    const guest = await app.api.createGuest([CAMRY]);
    await guest.createQuote();
    await app.open(`/parts/${BRAKE_PADS_ID}`, { guest });
    for (const name of ['Save', 'Settings', /^Delete my session data/, 'Delete']) {
      await app.pressButton(name);
    }
    await app.getText(/Your data is deleted/).waitFor();
    return guest.credentials.id;
  }

  for (const [tabName, title] of [
    ['Garage', 'Add your car'],
    ['Quotes', 'No quote requests yet'],
    ['Favourites', 'No favourites yet'],
  ]) {
    test(`${tabName} is empty`, async ({ app }) => {
      await deleteUsedSession(app);

      await app.openTab(tabName);

      await expect(app.getControl('heading', title)).toBeInViewport();
    });
  }

  test('the session id has changed', async ({ app, page }) => {
    const deletedId = await deleteUsedSession(app);

    const text = await page.waitForFunction(() => localStorage.getItem('session.credentials'));
    expect(JSON.parse(await text.jsonValue()).id).not.toBe(deletedId);
  });
});

test('12. Stock that was confirmed 30 h ago may be outdated', async ({ app }) => {
  await app.open(`/parts/${SUN_VISOR_ID}`);

  await expect(app.getText('confirmed 30 h ago, may be outdated')).toBeVisible();
});

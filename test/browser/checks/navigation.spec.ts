import { expect } from '@playwright/test';

import { BRAKE_PADS_ID, CAMRY } from '../../api/fixtures';
import { test } from '../support/test';

test.describe('the language button', () => {
  test('returns to the open tab', async ({ app }) => {
    await app.open();
    await app.openTab('Garage');

    await app.pressButton(/Switch to Arabic/);

    await expect(app.getControl('heading', 'أضف سيارتك')).toBeInViewport();
  });

  test('keeps the search beneath an open part', async ({ app, page }) => {
    await app.open();
    await app.fillSearch('04465-33480');
    await app.pressButton(/^Front brake pad set/);

    await app.pressButton(/Switch to Arabic/);
    await app.pressButton('رجوع');

    await expect(page.getByRole('searchbox')).toHaveValue('04465-33480');
  });
});

test('the query box stays pinned while the results scroll', async ({ app, page }) => {
  await app.open();
  await app.fillSearch('brake');

  await app.getControl('button', /offer/).nth(15).scrollIntoViewIfNeeded();

  await expect(app.getControl('radio', 'Name')).not.toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('a long press on a vehicle opens its menu', async ({ app }) => {
  await app.open('/garage', { guest: await app.api.createGuest([CAMRY]) });

  await app.getControl('button', /^Toyota Camry 2018/).click({ delay: 900 });

  await expect(app.getControl('button', 'Edit car')).toBeInViewport();
});

for (const buttonName of ['Apply', 'Reset', 'Close', 'Dismiss']) {
  test(`${buttonName} closes the filter sheet`, async ({ app }) => {
    await app.open(`/parts/${BRAKE_PADS_ID}`);
    await app.pressButton('Filters');

    await app.getControl('button', buttonName).click({ position: { x: 20, y: 20 } });

    await expect(app.getControl('heading', 'Filters')).toHaveCount(0);
  });
}

test('the image viewer pages in the reading direction in Arabic', async ({ app }) => {
  await app.open(`/parts/${BRAKE_PADS_ID}`, { language: 'ar' });
  await app.pressButton('افتح الصورة 1 من 3');

  await app.pressButton('الصورة التالية');

  await expect(app.getControl('img', 'صورة 2 من 3')).toBeInViewport({ ratio: 1 });
});

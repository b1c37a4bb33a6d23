import { test as base, expect } from '@playwright/test';

import { createI18n } from '../../../src/i18n';
import { connectTestApi } from '../../api/client';
import { buildDeviceStorage } from '../../api/deviceStorage';

function seedStorageOnce(texts) {
  if (localStorage.length > 0) return;
  for (const [key, text] of Object.entries(texts)) localStorage.setItem(key, text);
}

function createApp(page, language) {
  const api = connectTestApi();
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    page,
    api,
    language,
    /** Translates a key of src/i18n into the test's language. */
    t: createI18n(language).t,
    getControl,
    /** Screens beneath the current one stay in the document, hidden. */
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: (name) => getControl('button', name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    fillField: (label, text) => getControl('textbox', label).fill(text),
    fillSearch: (text) => page.getByRole('searchbox').fill(text),

    /** `phone` holds preview settings. The other options are those of `buildDeviceStorage`. */
    async open(url = '/', { phone, storage, ...options } = {}) {
      const texts = buildDeviceStorage({
        language,
        ...options,
        storage: { 'preview.settings': { apiUrl: api.url, ...phone }, ...storage },
      });
      await page.addInitScript(seedStorageOnce, texts);
      await page.goto(process.env.TEST_API_URL + url);
      await page.getByRole('heading').first().waitFor();
    },
  };
}

/** Adds the `app` fixture. A test fails when the page throws an error. */
export const test = base.extend({
  language: ['en', { option: true }],
  async app({ page, language }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(createApp(page, language));
    expect(pageErrors).toEqual([]);
  },
});

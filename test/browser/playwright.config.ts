import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-SA',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'checks', testDir: './checks' },
    { name: 'screenshots', testDir: './screenshots' },
  ],
});

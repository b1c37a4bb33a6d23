import { join } from 'node:path';

import { SCENES } from '../scenes';
import { waitUntilSettled } from '../support/settle';
import { test } from '../support/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

for (const language of ['en', 'ar']) {
  for (const viewport of VIEWPORTS) {
    test.describe(`${language}-${viewport.width}`, () => {
      test.use({ language, viewport, deviceScaleFactor: 2 });

      for (const [name, openScene] of Object.entries(SCENES)) {
        test(name, async ({ app, page }) => {
          await openScene(app);
          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await waitUntilSettled(page);
            const directoryName = `${language}-${colorScheme}-${viewport.width}`;
            await page.screenshot({ path: join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) });
          }
        });
      }
    });
  }
}

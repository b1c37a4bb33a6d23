import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCENES } from '../scenes';
import { waitUntilSettled } from '../support/settle';
import { test } from '../support/test';

const SCENE_NAMES = {
  en: ['search-results', 'filters', 'garage', 'vehicle-decoded', 'part', 'quotes', 'settings'],
  ar: [
    'search-recent',
    'scanner',
    'vehicle-manual',
    'location',
    'compare',
    'favourites',
    'quote-form',
    'deletion',
  ],
};

for (const [language, sceneNames] of Object.entries(SCENE_NAMES)) {
  test.describe(language, () => {
    test.use({ language });

    for (const name of sceneNames) {
      test(`${name} has no WCAG A or AA violation`, async ({ app, page }) => {
        await SCENES[name](app);
        await waitUntilSettled(page);

        const { violations } = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa'])
          // A phone takes hidden views out of the focus order itself. A browser does not.
          .disableRules('aria-hidden-focus')
          .analyze();

        expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
      });
    }
  });
}

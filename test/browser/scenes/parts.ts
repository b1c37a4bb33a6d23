import range from 'lodash/range';

import {
  createFaultScene,
  goOffline,
  openAsDriver,
  pressTranslated,
  waitForTranslated,
} from './steps';
import { BRAKE_PADS_ID, LONG_NAME_PART_ID, PART_WITHOUT_OFFERS_ID } from '../../api/fixtures';

async function openPart(app, partId = BRAKE_PADS_ID, options) {
  await openAsDriver(app, `/parts/${partId}`, options);
  await app.getText(/2018/).first().waitFor();
}

async function selectOffers(app, count, partId) {
  await openPart(app, partId);
  for (const index of range(count)) await app.page.getByRole('checkbox').nth(index).click();
}

function createCompareScene(count, partId) {
  return async (app) => {
    await selectOffers(app, count, partId);
    await pressTranslated(app, 'offers.compare.action', { count });
    await waitForTranslated(app, 'offers.fields.quantity');
  };
}

function createButtonScene(key, values, options) {
  return async (app) => {
    await openPart(app, BRAKE_PADS_ID, options);
    await pressTranslated(app, key, values);
  };
}

export const PART_SCENES = {
  part: (app) => selectOffers(app, 2),
  'part-long-name': (app) => openPart(app, LONG_NAME_PART_ID),
  'part-no-offers': (app) => openPart(app, PART_WITHOUT_OFFERS_ID),
  'part-no-location': (app) => openPart(app, BRAKE_PADS_ID, { city: null }),
  'part-selection-limit': (app) => selectOffers(app, 5),
  'part-image-viewer': createButtonScene('common.images.open', { position: 1, total: 3 }),
  'part-share': createButtonScene('parts.share'),
  'part-sort': createButtonScene('offers.sort.title', {}, { city: null }),
  'part-filters-no-location': createButtonScene('filters.title', {}, { city: null }),
  'part-loading': createFaultScene('slow', 'GET /parts', `/parts/${BRAKE_PADS_ID}`),
  'part-error': createFaultScene('error', 'GET /parts', `/parts/${BRAKE_PADS_ID}`),
  async 'part-offline'(app) {
    await openPart(app);
    await goOffline(app);
  },
  async 'part-unknown'(app) {
    await app.open('/parts/unknown');
    await waitForTranslated(app, 'errors.notFound.part.title');
  },
  compare: createCompareScene(2),
  'compare-four': createCompareScene(4),
  'compare-long-names': createCompareScene(2, LONG_NAME_PART_ID),
};

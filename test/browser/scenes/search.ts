import {
  goOffline,
  localizeText,
  openAsDriver,
  pressTranslated,
  waitForFault,
  waitForTranslated,
} from './steps';

async function searchAsDriver(app, text, { mode = 'name', ...options } = {}) {
  await openAsDriver(app, '/', options);
  await app.getControl('radio', app.t(`search.modes.${mode}`)).click();
  await app.fillSearch(text);
}

async function searchBrakes(app) {
  await searchAsDriver(app, localizeText(app, 'brake', 'فرامل'));
  await waitForTranslated(app, 'parts.confirmed');
}

function createSearchScene(texts, expectedKey, options) {
  return async (app) => {
    await searchAsDriver(app, localizeText(app, texts[0], texts.at(-1)), options);
    await waitForTranslated(app, expectedKey);
  };
}

function createFailedSearchScene(mode) {
  return async (app) => {
    await app.api.addFault(mode, 'GET /parts');
    await searchAsDriver(app, localizeText(app, 'brake', 'فرامل'));
    await waitForFault(app, mode);
  };
}

function createScannerScene(phone, expectedKey) {
  return async (app) => {
    await app.open('/scan', { phone });
    await waitForTranslated(app, expectedKey);
  };
}

async function openFilters(app) {
  await searchBrakes(app);
  await pressTranslated(app, 'filters.title');
  await waitForTranslated(app, 'filters.apply');
}

export const SEARCH_SCENES = {
  async 'search-first-launch'(app) {
    await app.open();
    await waitForTranslated(app, 'garage.empty.title');
  },
  async 'search-recent'(app) {
    const at = new Date().toISOString();
    const history = [
      { query: localizeText(app, 'front brake pads', 'فحمات أمامية'), mode: 'name', at },
      { query: '90915-YZZN1', mode: 'oe', at },
      { query: localizeText(app, 'spark plugs', 'بواجي'), mode: 'name', at },
    ];
    await openAsDriver(app, '/', { storage: { 'device.searchHistory': history } });
  },
  'search-results': searchBrakes,
  async 'search-category'(app) {
    await openAsDriver(app);
    await pressTranslated(app, 'parts.categories.filters');
    await waitForTranslated(app, 'parts.confirmed');
  },
  'search-corrected': createSearchScene(['raditor', 'كمبرسور مكبف'], 'parts.confirmed'),
  'search-omitted-word': createSearchScene(
    ['oil filter purple', 'فلتر زيت بنفسجي'],
    'parts.confirmed',
  ),
  'search-long-name': createSearchScene(['sunroof', 'البانورامية'], 'parts.notConfirmed'),
  'search-partial-number': createSearchScene(['BP-TY'], 'search.partialMatch', { mode: 'sku' }),
  'search-no-matches': createSearchScene(['81150-99Z99'], 'quotes.request', { mode: 'oe' }),
  'search-other-mode': createSearchScene(['BP-TY-0418'], 'search.otherMode.sku.action', {
    mode: 'oe',
  }),
  'search-invalid-barcode': createSearchScene(['20012AB'], 'search.barcodeErrors.not_digits', {
    mode: 'barcode',
  }),
  'search-hidden-by-filters': createSearchScene(['brake', 'فرامل'], 'filters.hidden.title', {
    storage: { 'device.filters': { maxPrice: 1, currency: 'SAR', inStock: true } },
  }),
  'search-loading': createFailedSearchScene('slow'),
  'search-error': createFailedSearchScene('error'),
  'search-unreachable': createFailedSearchScene('unreachable'),
  async 'search-offline'(app) {
    await searchBrakes(app);
    await goOffline(app);
  },
  async filters(app) {
    await openFilters(app);
    await app.getControl('radio', app.t('units.distance', { distance: 10 })).click();
    await app.page.getByRole('switch').click();
    await app.getControl('checkbox', app.t('offers.conditions.new')).click();
  },
  async 'filters-invalid'(app) {
    await openFilters(app);
    await app.fillField(app.t('filters.minPrice.label'), '300');
    await app.fillField(app.t('filters.maxPrice.label'), '100');
    await pressTranslated(app, 'filters.apply');
  },
  scanner: createScannerScene({ cameraPermission: 'granted' }, 'search.scanner.aim'),
  'scanner-rationale': createScannerScene({}, 'camera.undetermined.title'),
  'scanner-denied': createScannerScene({ cameraPermission: 'denied' }, 'camera.denied.title'),
  'scanner-blocked': createScannerScene({ cameraPermission: 'blocked' }, 'camera.blocked.title'),
  'scanner-failed': createScannerScene(
    { cameraPermission: 'granted', isCameraBroken: true },
    'camera.failed.title',
  ),
  'unknown-route': (app) => app.open('/no/such/screen'),
};

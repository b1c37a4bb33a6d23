import range from 'lodash/range';

import { goOffline, localizeText, openAsDriver, pressTranslated, waitForTranslated } from './steps';
import { CAMRY } from '../../api/fixtures';

const KHARJ = { nameEn: 'Al Kharj', nameAr: 'الخرج', countryCode: 'SA', lat: 24.155, lng: 47.335 };

async function takePhoto(app) {
  await pressTranslated(app, 'quotes.photos.add');
  await pressTranslated(app, 'quotes.photos.take');
  await waitForTranslated(app, 'quotes.photos.aim');
  await pressTranslated(app, 'quotes.photos.take');
  await waitForTranslated(app, 'quotes.form.send');
}

export async function fillQuoteForm(app, guest) {
  guest ??= await app.api.createGuest([CAMRY]);
  const contactName = localizeText(app, 'Al Noor Workshop', 'ورشة النور');
  await guest.client.patch('/sessions/me', { contactName, contactPhone: '+966500000000' });
  await openAsDriver(app, '/quotes', { guest, phone: { cameraPermission: 'granted' } });
  await pressTranslated(app, 'quotes.new');
  await app.fillField(
    app.t('quotes.form.description'),
    localizeText(
      app,
      'Right headlight, LED. Used is fine.',
      'شمعة أمامية يمين، ولا مانع من المستعمل.',
    ),
  );
  await takePhoto(app);
  await takePhoto(app);
}

function createUploadScene(mode, expectedKey) {
  return async (app) => {
    await fillQuoteForm(app);
    await app.api.addFault(mode, 'POST /media');
    await pressTranslated(app, 'quotes.form.send');
    await waitForTranslated(app, expectedKey);
  };
}

function createButtonScene(key) {
  return async (app) => {
    await openAsDriver(app, '/quotes/new');
    await pressTranslated(app, key);
  };
}

export const QUOTE_FORM_SCENES = {
  'quote-form': (app) => fillQuoteForm(app),
  'quote-form-empty': (app) => app.open('/quotes/new'),
  'quote-form-invalid': createButtonScene('quotes.form.send'),
  'quote-form-photo-source': createButtonScene('quotes.photos.add'),
  async 'quote-form-no-stores'(app) {
    await openAsDriver(app, '/quotes/new', { city: KHARJ });
    await pressTranslated(app, 'quotes.contact.addSpoken');
    await app.getText(app.t('quotes.contact.scope')).scrollIntoViewIfNeeded();
  },
  async 'quote-form-offline'(app) {
    await fillQuoteForm(app);
    await goOffline(app);
  },
  'quote-form-uploading': createUploadScene('slow', 'quotes.photos.uploading'),
  'quote-form-failed': createUploadScene('error', 'quotes.failures.upload'),
  async 'quote-form-daily-limit'(app) {
    const guest = await app.api.createGuest([CAMRY]);
    await Promise.all(range(10).map(() => guest.createQuote()));
    await fillQuoteForm(app, guest);
    await pressTranslated(app, 'quotes.form.send');
    await app.page.getByRole('alert').waitFor();
  },
  'quote-camera': (app) => app.open('/quotes/camera', { phone: { cameraPermission: 'granted' } }),
  'quote-camera-denied': (app) =>
    app.open('/quotes/camera', { phone: { cameraPermission: 'denied' } }),
};

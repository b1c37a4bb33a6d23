import { goOffline, localizeText, openAsDriver, pressTranslated, waitForTranslated } from './steps';

async function saveContact(app, phone = '0500000000', email = '') {
  await openAsDriver(app, '/settings');
  await app.fillField(
    app.t('settings.contact.name'),
    localizeText(app, 'Al Noor Workshop', 'ورشة النور'),
  );
  await app.fillField(app.t('settings.contact.phone'), phone);
  await app.fillField(app.t('settings.contact.email'), email);
  await pressTranslated(app, 'settings.contact.save');
}

function createSaveFaultScene(mode, expectedKey) {
  return async (app) => {
    await app.api.addFault(mode, 'PATCH /sessions/me');
    await saveContact(app);
    await waitForTranslated(app, expectedKey);
  };
}

function createButtonScene(key) {
  return async (app) => {
    await app.open('/settings');
    await pressTranslated(app, key);
  };
}

export const SETTINGS_SCENES = {
  async settings(app) {
    await saveContact(app);
    await waitForTranslated(app, 'settings.contact.saved');
  },
  'settings-invalid': (app) => saveContact(app, '0501', 'name@'),
  'settings-saving': createSaveFaultScene('slow', 'settings.contact.saving'),
  'settings-save-failed': createSaveFaultScene('unreachable', 'common.retry'),
  'settings-country-picker': createButtonScene('settings.contact.country'),
  'settings-log-out-dialog': createButtonScene('settings.logOut.title'),
  privacy: (app) => app.open('/settings/privacy'),
  deletion: (app) => openAsDriver(app, '/settings/delete'),
  async 'deletion-confirmed'(app) {
    await openAsDriver(app, '/settings/delete');
    await app.pressButton(app.t('common.delete'));
    await waitForTranslated(app, 'settings.events.deletionConfirmed');
  },
  async 'deletion-pending'(app) {
    await openAsDriver(app, '/settings/delete');
    await goOffline(app);
    await app.pressButton(app.t('common.delete'));
    await pressTranslated(app, 'settings.title');
    await waitForTranslated(app, 'settings.deletion.pending');
  },
};

import { CAMRY, RIYADH } from '../../api/fixtures';
import { waitUntilSettled } from '../support/settle';

/** Returns the text that a user of the app's language would type. */
export function localizeText(app, en, ar) {
  return { en, ar }[app.language];
}

/** Opens the app for a guest who has a Camry and has chosen Riyadh. */
export async function openAsDriver(app, url, options) {
  const guest = options?.guest ?? (await app.api.createGuest([CAMRY]));
  await app.open(url, { guest, city: RIYADH, ...options });
}

/** Presses the first button whose name contains the translation of `key`. */
export function pressTranslated(app, key, values) {
  return app.page
    .getByRole('button', { name: app.t(key, values) })
    .first()
    .click();
}

export function waitForTranslated(app, key, values) {
  return app.page.getByText(app.t(key, values)).filter({ visible: true }).first().waitFor();
}

/** Returns a scene in which the request to `route` is still loading or has failed. */
export function createFaultScene(mode, route, url) {
  return async (app) => {
    await app.api.addFault(mode, route);
    await openAsDriver(app, url);
    await waitForFault(app, mode);
  };
}

export function waitForFault(app, mode) {
  return mode === 'slow'
    ? app.page.getByRole('progressbar').first().waitFor()
    : waitForTranslated(app, 'common.retry');
}

export async function goOffline(app) {
  await waitUntilSettled(app.page);
  await app.page.context().setOffline(true);
  await app.page.getByRole('status').first().waitFor();
}

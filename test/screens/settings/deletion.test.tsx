import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CONTACT, installWorkshopApp, STORED_DRAFT, waitForHandledRequest } from './support';
import { BRAKE_PADS_ID, CAMRY } from '../../api/fixtures';
import { fillField, pressButton } from '../support/gestures';

const DELETE_ROUTE = 'DELETE /sessions/me';
const CONFIRMED_TEXT = 'Your data is deleted. You are now a new guest.';
const LATER_CONFIRMED_TEXT = 'Your earlier data is now deleted from our server too.';
const PENDING_TEXT = /Our server’s copy will go/;

async function installUsedApp() {
  const app = await installWorkshopApp({
    language: 'en',
    storage: {
      'device.filters': { inStock: true },
      'device.quoteDrafts': [STORED_DRAFT],
      'device.searchHistory': [{ query: 'wiper', mode: 'name', at: new Date().toISOString() }],
    },
  });
  app.storageRows.set('session.activeVehicleId', JSON.stringify(app.guest.vehicles[0].id));
  app.photoFiles.add(STORED_DRAFT.photoFileNames[0]);
  await app.guest.createQuote({ description: 'Left headlight' });
  await app.guest.createQuote({ description: 'Right headlight' });
  return app;
}

async function openConfirmation() {
  const app = await installUsedApp();
  await app.start('/settings/delete');
  await screen.findByLabelText('Cars, 1');
  await screen.findByLabelText('Quote requests and replies, 2');
  return app;
}

async function confirmDeletion(expectedText = CONFIRMED_TEXT) {
  await pressButton('Delete');
  await screen.findByText(expectedText);
}

async function deleteFromSettings() {
  await pressButton(/^Delete my session data/);
  await confirmDeletion();
}

/** Lists the values from before the deletion that the device storage still holds. */
function listRemainingValues({ guest, storageRows }) {
  const storedText = [...storageRows].join();
  const oldValues = [guest.credentials.id, guest.vehicles[0].id, CAMRY.vin, 'headlight', 'device.'];
  return [...oldValues, ...Object.values(CONTACT)].filter((value) => storedText.includes(value));
}

it('the confirmation counts what will be deleted', async () => {
  const app = await installUsedApp();
  await app.start(`/parts/${BRAKE_PADS_ID}`);
  await pressButton('Save');

  await app.restart('/settings/delete');

  await waitFor(() =>
    expect(screen.getAllByLabelText(/, \d+$/).map((row) => row.props['aria-label'])).toEqual([
      'Cars, 1',
      'Quote requests and replies, 2',
      'Photos, 0',
      'Favourites, 1',
      'Recent searches, 1',
      'Drafts and their photos, 1',
    ]),
  );
});

describe('a deletion', () => {
  it('ends on Search with no screen to go back to, also past an edited form', async () => {
    const app = await installUsedApp();
    await app.start('/quotes');
    await pressButton(/^Left headlight/);
    await pressButton('Settings');
    await fillField('Name', 'Salem');

    await deleteFromSettings();

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
    expect(router.canGoBack()).toBe(false);
  });

  it('makes the server reject the old token', async () => {
    const { guest } = await openConfirmation();

    await confirmDeletion();

    await expect(guest.client.get('/sessions/me')).rejects.toMatchObject({ status: 401 });
  });

  it('leaves nothing but the language in the device storage', async () => {
    const app = await openConfirmation();

    await confirmDeletion();

    const persistentKeys = [...app.storageRows.keys()].filter((key) => !key.startsWith('session.'));
    expect(persistentKeys).toEqual(['app.language']);
    expect(listRemainingValues(app)).toEqual([]);
  });

  it('removes the photo files and the cached images', async () => {
    const { photoFiles, services } = await openConfirmation();

    await confirmDeletion();

    expect(photoFiles.size).toBe(0);
    expect(services.photos.clearImageCache).toHaveBeenCalled();
  });

  it('discards a response that was still in flight', async () => {
    const app = await installUsedApp();
    await app.api.addFault('slow', 'PATCH /sessions/me');
    await app.start('/settings');
    await fillField('Name', 'Salem');
    await pressButton('Save contact details');
    await waitForHandledRequest(app, 'PATCH /sessions/me');
    await deleteFromSettings();

    await app.api.releaseResponses();
    await pressButton('Settings');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
    expect(listRemainingValues(app)).toEqual([]);
  });

  it('does not say "deleted" before the server has answered', async () => {
    const app = await openConfirmation();
    await app.api.addFault('slow', DELETE_ROUTE);

    await pressButton('Delete');

    await waitForHandledRequest(app, DELETE_ROUTE);
    expect(await screen.findByRole('status')).toHaveTextContent(/Waiting for our server/);
  });

  it('works when the device storage is full', async () => {
    const app = await openConfirmation();
    app.services.storage.setItem.mockRejectedValue(new Error('database or disk is full'));

    await confirmDeletion();

    expect(listRemainingValues(app)).toEqual([]);
  });

  it('removes, when it is repeated, what the device failed to remove', async () => {
    const app = await openConfirmation();
    app.services.storage.multiRemove.mockRejectedValueOnce(new Error('disk I/O error'));
    await confirmDeletion(/could not erase everything/);
    await pressButton('Settings');

    await deleteFromSettings();

    expect(listRemainingValues(app)).toEqual([]);
  });

  it('is finished at launch when the app was killed before it erased the device', async () => {
    const app = await installUsedApp();
    app.storageRows.set('app.pendingDeletions', JSON.stringify([app.guest.credentials.token]));

    await app.start();

    await screen.findByText(LATER_CONFIRMED_TEXT);
    expect(listRemainingValues(app)).toEqual([]);
  });

  it('whose response was lost is confirmed through Retry', async () => {
    const { api } = await openConfirmation();
    await api.addFault('lostResponse', DELETE_ROUTE);
    await confirmDeletion(PENDING_TEXT);
    await api.clearFaults();
    await pressButton('Settings');

    await pressButton('Retry');

    expect(await screen.findByText(LATER_CONFIRMED_TEXT)).toBeOnTheScreen();
  });
});

describe('an offline deletion', () => {
  let app;
  beforeEach(async () => {
    app = await openConfirmation();
    await app.goOffline();
    await confirmDeletion(PENDING_TEXT);
  });

  it('erases the device at once', () => {
    expect(listRemainingValues(app)).toEqual([]);
  });

  it('is shown as pending in Settings after a restart', async () => {
    await app.restart('/settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Deletion pending/);
  });

  it('completes on reconnection', async () => {
    await app.goOnline();

    await screen.findByText(LATER_CONFIRMED_TEXT);
    await expect(app.guest.client.get('/sessions/me')).rejects.toMatchObject({ status: 401 });
  });
});

it('a refused deletion completes at the next launch, never with the new token', async () => {
  const app = await openConfirmation();
  await app.api.addFault('error', DELETE_ROUTE);
  await confirmDeletion(PENDING_TEXT);
  await waitFor(() => expect(app.readStoredValue('session.credentials')).not.toBeNull());
  await app.api.clearFaults();

  await app.restart();

  await screen.findByText(LATER_CONFIRMED_TEXT);
  const { token } = app.guest.credentials;
  expect(await app.api.listRequests(DELETE_ROUTE)).toMatchObject([{ token }, { token }]);
});

import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CONTACT, installWorkshopApp, STORED_DRAFT } from './support';
import { fillField, openTab, pressButton } from '../support/gestures';

const EXPIRED_TEXT = 'Your session ended. You are now a new guest.';

describe('Log out', () => {
  async function answerLogOutDialog(actionId) {
    const app = await installWorkshopApp({ storage: { 'device.quoteDrafts': [STORED_DRAFT] } });
    await app.start('/settings');
    await screen.findByDisplayValue(CONTACT.contactName);
    app.services.dialogs.showDialog.mockResolvedValueOnce(actionId);
    await pressButton(/^Log out/);
    return app;
  }

  async function logOut() {
    const app = await answerLogOutDialog('logOut');
    await screen.findByText('Logged out. You are now a new guest.');
    return app;
  }

  it('warns that the cars and quotes stay on the server out of reach', async () => {
    const { services } = await answerLogOutDialog(null);

    const [{ message }] = services.dialogs.showDialog.mock.lastCall;
    expect(message).toMatch(/cars, quote requests .* stay on our server, and you will not be able/);
  });

  it('offers to delete them instead', async () => {
    await answerLogOutDialog('delete');

    expect(await screen.findByRole('heading', { name: 'Delete everything?' })).toBeOnTheScreen();
  });

  it('continues as a guest without the old vehicles', async () => {
    await logOut();

    await openTab('Garage');

    expect(await screen.findByRole('heading', { name: 'Add your car' })).toBeOnTheScreen();
  });

  it('keeps the records on the server', async () => {
    const { guest } = await logOut();

    expect(await guest.client.get('/sessions/me')).toMatchObject(CONTACT);
  });

  it('keeps an unsent draft', async () => {
    await logOut();

    await openTab('Quotes');

    expect(await screen.findByRole('button', { name: /^Radiator, Draft/ })).toBeOnTheScreen();
  });
});

describe('a launch whose requests all get 401', () => {
  let app;
  beforeEach(async () => {
    app = await installWorkshopApp();
    await app.start('/garage');
    await screen.findAllByText(/Camry/);
    await app.guest.client.delete('/sessions/me');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await app.restart('/garage');
    await screen.findByRole('heading', { name: 'Add your car' });
  });

  it('creates exactly one session', async () => {
    expect(await app.api.listRequests('POST /sessions')).toHaveLength(1);
  });

  it('removes the copies of the old session from the device', () => {
    expect([...app.storageRows.values()].join()).not.toMatch(/Camry|Al Noor/);
  });

  it('tells the user once', () => {
    const messages = AccessibilityInfo.announceForAccessibility.mock.calls.flat();

    expect(messages.filter((message) => message === EXPIRED_TEXT)).toHaveLength(1);
  });
});

it('a write that gets 401 is not replayed for the new session', async () => {
  const app = await installWorkshopApp();
  await app.start('/settings');
  await screen.findByDisplayValue(CONTACT.contactName);
  await fillField('Name', 'Salem');
  await app.guest.client.delete('/sessions/me');

  await pressButton('Save contact details');

  await screen.findByText(/^Not saved\. Your session ended/);
  await waitFor(() => expect(app.readStoredValue('session.credentials')).not.toBeNull());
  expect(await app.api.listRequests('PATCH /sessions/me')).toMatchObject([{ status: 401 }]);
});

import { screen, waitFor } from '@testing-library/react-native';

import { CONTACT, installWorkshopApp, waitForHandledRequest } from './support';
import { fillField, pressButton, pressControl } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';

const NO_CONTACT = { contactName: null, contactPhone: null, contactEmail: null };

function openEmptySettings(options) {
  return launchApp({ vehicles: [], url: '/settings', ...options });
}

async function openFilledSettings(options) {
  const app = await installWorkshopApp(options);
  await app.start('/settings');
  await screen.findByDisplayValue(CONTACT.contactName);
  return app;
}

async function submitField(label, text) {
  await fillField(label, text);
  await pressButton('Save contact details');
}

async function readSavedSession({ guest }) {
  await screen.findByText('Saved');
  return guest.client.get('/sessions/me');
}

describe('saving', () => {
  it.each([
    ['Name', 'ورشة النور', { contactName: 'ورشة النور' }],
    ['Phone', '٠٥٠١٢٣٤٥٦٧', { contactPhone: '+966501234567' }],
    ['E-mail', ' Noor@Example.com', { contactEmail: 'noor@example.com' }],
  ])('stores %s alone', async (label, text, expected) => {
    const app = await openEmptySettings();

    await submitField(label, text);

    expect(await readSavedSession(app)).toMatchObject({ ...NO_CONTACT, ...expected });
  });

  it('clears one field and keeps the others', async () => {
    const app = await openFilledSettings();

    await submitField('Phone', '');

    expect(await readSavedSession(app)).toMatchObject({ ...CONTACT, contactPhone: null });
  });

  it('keeps the fields that have not loaded', async () => {
    const app = await installWorkshopApp();
    await app.api.addFault('error', 'GET /sessions/me');
    await app.start('/settings');

    await submitField('Name', 'Salem');

    expect(await readSavedSession(app)).toMatchObject({ ...CONTACT, contactName: 'Salem' });
  });

  it('shows a busy button until the server answers', async () => {
    const app = await openEmptySettings();
    await app.api.addFault('slow', 'PATCH /sessions/me');

    await submitField('Name', 'Salem');

    await waitForHandledRequest(app, 'PATCH /sessions/me');
    expect(await screen.findByRole('button', { name: 'Saving…' })).toBeBusy();
  });

  it('sends what was typed offline through Retry', async () => {
    const app = await openFilledSettings();
    await app.goOffline();
    await submitField('Name', 'Salem');
    await screen.findByText(/^Not saved\. We cannot reach/);
    await app.goOnline();

    await pressButton('Retry');

    expect(await readSavedSession(app)).toMatchObject({ contactName: 'Salem' });
  });

  it('ends as saved when only the response was lost', async () => {
    const app = await openFilledSettings();
    await app.api.addFault('lostResponse', 'PATCH /sessions/me');

    await submitField('Name', 'Salem');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('the phone', () => {
  it('assumes the country of the device', async () => {
    const app = await installApp();
    app.services.locale.regionCode = 'KW';

    await app.start('/settings');

    expect(screen.getByRole('button', { name: 'Country code, Kuwait' })).toHaveTextContent(/\+965/);
  });

  it('is read for the chosen country', async () => {
    const app = await openEmptySettings();
    await pressButton(/^Country code/);
    await pressControl('radio', /^United Arab Emirates/);

    await submitField('Phone', '0501234567');

    expect(await readSavedSession(app)).toMatchObject({ contactPhone: '+971501234567' });
  });

  it('is formatted and left-to-right in Arabic', async () => {
    await openFilledSettings({ language: 'ar' });

    expect(screen.getByDisplayValue('50 123 4567')).toHaveStyle({ writingDirection: 'ltr' });
  });
});

it('gives each field its keyboard and autofill', async () => {
  await openEmptySettings();

  const inputs = ['Name', 'Phone', 'E-mail'].map((label) => screen.getByLabelText(label).props);
  expect(inputs).toMatchObject([
    { autoComplete: 'name', autoCapitalize: 'words' },
    { autoComplete: 'tel', keyboardType: 'phone-pad' },
    { autoComplete: 'email', keyboardType: 'email-address' },
  ]);
});

it('explains an invalid field in the language of the app', async () => {
  await openEmptySettings({ language: 'ar' });
  await fillField('رقم الجوال', '0501');

  await pressButton('احفظ بيانات التواصل');

  expect(await screen.findByRole('alert')).toHaveTextContent(/الرقم غير صحيح/);
});

it.each([
  ['keeps the form open', null, '/settings'],
  ['closes the form', 'confirm', '/'],
])('Back with edits %s when the answer is %s', async (_outcome, actionId, pathname) => {
  const { services } = await openEmptySettings();
  services.dialogs.showDialog.mockResolvedValueOnce(actionId);
  await fillField('Name', 'Salem');

  await pressButton('Back');

  await waitFor(() => expect(services.dialogs.showDialog).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen).toHavePathname(pathname));
});

it('shows the saved details after a restart offline', async () => {
  const app = await openFilledSettings();
  await app.goOffline();

  await app.restart('/settings');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CONTACT.contactEmail);
});

it('"What we store" covers the phone, the server and stores', async () => {
  await openEmptySettings();

  await pressButton('What we store');

  const name = /^(On this phone|On our server|What stores see)$/;
  expect(await screen.findAllByRole('heading', { name })).toHaveLength(3);
});

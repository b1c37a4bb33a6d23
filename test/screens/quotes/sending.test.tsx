import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { DESCRIPTION_LABEL, listSentQuotes, startDraft, startDraftWithPhotos } from './support';
import { installWorkshopApp, STORED_DRAFT, waitForHandledRequest } from '../settings/support';
import { fillField, openTab, pressButton } from '../support/gestures';

const REQUEST_FAILURE_TEXT = 'Sending did not finish. Your request is saved.';

/** Presses Send, and resolves while the server holds its response to `route`. */
async function sendUntilHeld(app, route, skipCount = 0) {
  await app.api.addFault('slow', route, skipCount);
  await pressButton('Send request');
  await waitFor(async () => expect(await app.api.listRequests(route)).toHaveLength(skipCount + 1));
  await waitForHandledRequest(app, route);
  await app.api.clearFaults();
}

it('offline, Send is disabled and gives the reason', async () => {
  const app = await startDraft();

  await app.goOffline();

  await screen.findByText(/^You are offline\. Your draft is kept/);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

it('shows the progress across the photos while they upload', async () => {
  const app = await startDraftWithPhotos(2);

  await sendUntilHeld(app, 'POST /media', 1);

  const progressBar = await screen.findByRole('progressbar', { name: 'Uploading photos' });
  await waitFor(() => expect(progressBar.props['aria-valuenow']).toBeGreaterThanOrEqual(50));
});

it('removes the draft and its photo files once it is sent', async () => {
  const app = await startDraftWithPhotos(1);

  await pressButton('Send request');

  await waitFor(() => expect(app.photoFiles.size).toBe(0));
  expect(app.readStoredValue('device.quoteDrafts')).toEqual([]);
});

it('Retry after a restart uploads only the missing photo', async () => {
  const app = await startDraftWithPhotos(2);
  await app.api.addFault('error', 'POST /media', 1);
  await pressButton('Send request');
  await screen.findByText('A photo did not upload. Your request is saved.');
  await app.api.clearFaults();
  await app.restart('/quotes');

  await pressButton('Retry');

  await screen.findByText('Request sent');
  const uploads = await app.api.listRequests('POST /media');
  expect(uploads.filter(({ status }) => status === 201)).toHaveLength(2);
});

it('uploads a photo again when the server has removed it', async () => {
  const photoKeys = { [STORED_DRAFT.photoFileNames[0]]: 'expired-key' };
  const failure = { step: 'request', code: 'unreachable' };
  const sessionFields = { vehicleId: null, contact: null, photoKeys, failure };
  const app = await installWorkshopApp({
    storage: {
      'device.quoteDrafts': [STORED_DRAFT],
      'session.quoteDrafts': { [STORED_DRAFT.id]: sessionFields },
    },
  });
  await app.start('/quotes');

  await pressButton('Retry');

  expect(await listSentQuotes(app)).toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

it('a double tap sends one request', async () => {
  const app = await startDraft();
  const sendButton = screen.getByRole('button', { name: 'Send request' });

  await act(async () => times(2, () => fireEvent.press(sendButton)));

  await screen.findByText('Request sent');
  expect(await app.api.listRequests('POST /quotes')).toHaveLength(1);
});

describe('after a lost response', () => {
  let app;
  beforeEach(async () => {
    app = await startDraftWithPhotos(1);
    await app.api.addFault('lostResponse', 'POST /quotes');
    await app.api.addFault('error', 'GET /quotes');
    await pressButton('Send request');
    await screen.findByText(REQUEST_FAILURE_TEXT);
    // The app now reloads the list, in which it would find the request.
    await waitFor(async () => {
      const listRequests = await app.api.listRequests('GET /quotes');
      expect(listRequests.at(-1).status).toBeUndefined();
    });
    await app.api.clearFaults();
  });

  it('Retry makes no second request', async () => {
    await pressButton('Retry');

    expect(await listSentQuotes(app)).toHaveLength(1);
  });

  it('later edits stay as a draft beside the request that was sent', async () => {
    await fillField(DESCRIPTION_LABEL, 'Right headlight');

    await pressButton('Send request');

    await screen.findByRole('button', { name: /^Left headlight, Sent/ });
    expect(screen.getByRole('button', { name: /^Right headlight, Draft/ })).toBeOnTheScreen();
  });
});

describe('when the app is killed', () => {
  it('during an upload, the request is listed as failed', async () => {
    const app = await startDraftWithPhotos(1);
    await sendUntilHeld(app, 'POST /media');

    await app.restart('/quotes');

    expect(await screen.findByRole('button', { name: /^Left headlight, Failed/ })).toBeEnabled();
  });

  it('after the server has the request, it is listed once, as sent', async () => {
    const app = await startDraft();
    await sendUntilHeld(app, 'POST /quotes');

    await app.restart('/quotes');

    await screen.findByText('Request sent');
    const card = await screen.findByRole('button', { name: /^Left headlight/ });
    expect(card).toHaveAccessibleName(/^Left headlight, Sent/);
  });
});

describe('when the form is closed during an upload', () => {
  let app;
  beforeEach(async () => {
    app = await startDraftWithPhotos(1);
    await sendUntilHeld(app, 'POST /media');
    await pressButton('Back');
  });

  it('the request is still sent', async () => {
    await app.api.releaseResponses();

    expect(await listSentQuotes(app)).toHaveLength(1);
  });

  it('a failure is reported on the open screen', async () => {
    await app.api.addFault('error', 'POST /quotes');

    await app.api.releaseResponses();

    expect(await screen.findByText(/^Your request was not sent/)).toBeOnTheScreen();
  });

  it('a log out keeps it from being sent for the new session', async () => {
    await pressButton('Settings');
    app.services.dialogs.showDialog.mockResolvedValueOnce('logOut');
    await pressButton(/^Log out/);
    await openTab('Quotes');

    await app.api.releaseResponses();

    await screen.findByRole('button', { name: /^Left headlight, Failed/ });
    expect(await app.api.listRequests('POST /quotes')).toEqual([]);
  });
});

it('the eleventh request of a day says when the next one can go', async () => {
  const { guest } = await startDraft();
  await Promise.all(times(10, () => guest.createQuote()));

  await pressButton('Send request');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'You can send 10 requests a day. The next one can go in 24 hours.',
  );
});

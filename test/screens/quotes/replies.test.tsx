import { timeoutManager } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PHOTO_LABEL, startDraftWithPhotos } from './support';
import { STORED_DRAFT } from '../settings/support';
import { openTab, pressButton } from '../support/gestures';
import { installApp } from '../support/launchApp';

const USED_REPLY = { storeId: 'wadi', branchId: 'wadi-hair', price: 480, condition: 'used' };

function findCard(status) {
  return screen.findByRole('button', { name: new RegExp(`^Left headlight, ${status}`) });
}

async function installWithQuote({ replies = [], ...options } = {}) {
  const app = await installApp({ vehicles: [], ...options });
  const quote = await app.guest.createQuote();
  for (const reply of replies) await app.api.replyToQuote(quote.id, reply);
  return { ...app, quote };
}

describe('the list', () => {
  it('shows drafts, then sent requests from the newest, each with its status', async () => {
    const storage = { 'device.quoteDrafts': [STORED_DRAFT] };
    const { guest, start } = await installWithQuote({ replies: [USED_REPLY], storage });
    const { id } = await guest.createQuote({ description: 'Wiper' });
    await guest.client.post(`/quotes/${id}/close`);
    await guest.createQuote({ description: 'Alternator' });

    await start('/quotes');

    await findCard('Answered');
    const cards = screen.getAllByRole('button', { name: /, (Draft|Sent|Closed|Answered)/ });
    expect(cards.map((card) => card.props.accessibilityLabel.split(', ', 2))).toEqual([
      ['Radiator', 'Draft'],
      ['Alternator', 'Sent'],
      ['Wiper', 'Closed'],
      ['Left headlight', 'Answered'],
    ]);
  });

  describe('with a draft that was left', () => {
    let app;
    beforeEach(async () => {
      app = await startDraftWithPhotos(2);
      await pressButton('Back');
      await openTab('Quotes');
    });

    it('shows its thumbnails', async () => {
      expect(await screen.findAllByRole('img', { name: PHOTO_LABEL })).toHaveLength(2);
    });

    it('reopens it', async () => {
      await pressButton('Continue');

      expect(await screen.findByDisplayValue('Left headlight')).toBeOnTheScreen();
    });

    it('deletes it with its photo files', async () => {
      app.services.dialogs.showDialog.mockResolvedValueOnce('confirm');

      await pressButton('Delete draft');

      await screen.findByRole('heading', { name: 'No quote requests yet' });
      expect(app.photoFiles.size).toBe(0);
    });
  });
});

describe('a new reply reaches the list', () => {
  let pollTimers;
  beforeEach(async () => {
    // No interval fires by itself, so that only the action under test can refresh the list.
    pollTimers = jest.spyOn(timeoutManager, 'setInterval').mockReturnValue(undefined);
    const { api, quote, start } = await installWithQuote();
    await start('/quotes');
    await findCard('Sent');
    await api.replyToQuote(quote.id);
  });
  afterEach(() => pollTimers.mockRestore());

  it('on focus', async () => {
    await openTab('Garage');
    await openTab('Quotes');

    expect(await findCard('Answered')).toBeOnTheScreen();
  });

  it('on pull', async () => {
    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findCard('Answered')).toBeOnTheScreen();
  });

  it('at the next poll', async () => {
    const [pollQuotes] = pollTimers.mock.calls.findLast(([, intervalMs]) => intervalMs === 5000);

    pollQuotes();

    expect(await findCard('Answered')).toBeOnTheScreen();
  });
});

describe('an unread reply', () => {
  let app;
  beforeEach(async () => {
    app = await installWithQuote({ replies: [USED_REPLY] });
    await app.start();
    await screen.findByRole('tab', { name: 'Quotes, New reply' });
  });

  it('marks the tab until its request is opened', async () => {
    await openTab('Quotes');
    await pressButton(/^Left headlight/);
    await screen.findByRole('heading', { name: '1 reply' });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Quotes');
  });

  it('can be opened from the list after a restart offline', async () => {
    await waitFor(() => expect([...app.storageRows.values()].join()).toContain('Wadi Salvage'));
    await app.goOffline();
    await app.restart('/quotes');

    await pressButton(/^Left headlight/);

    expect(await screen.findByText('Wadi Salvage')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  async function openAnsweredQuote() {
    const app = await installWithQuote({ replies: [{ price: 890 }, USED_REPLY] });
    await app.start(`/quotes/${app.quote.id}`);
    await screen.findByRole('heading', { name: '2 replies' });
    const { replies } = await app.guest.client.get(`/quotes/${app.quote.id}`);
    return { ...app, cheapestReply: replies[0] };
  }

  it('shows the photos that were sent', async () => {
    await startDraftWithPhotos(2);
    await pressButton('Send request');

    await pressButton(/^Left headlight, Sent/);

    expect(await screen.findAllByRole('button', { name: /^Open photo/ })).toHaveLength(2);
  });

  it('lists the replies by price', async () => {
    await openAnsweredQuote();

    const [firstPrice, secondPrice] = screen.getAllByText(/^SAR \d+$/);
    expect(firstPrice).toHaveTextContent('SAR 480');
    expect(secondPrice).toHaveTextContent('SAR 890');
  });

  it('calls the store of a reply', async () => {
    const { services, cheapestReply } = await openAnsweredQuote();

    await pressButton(/^Call Wadi Salvage/);

    expect(services.links.openDialer).toHaveBeenCalledWith(cheapestReply.store.phone);
  });

  it('opens directions to the branch of a reply', async () => {
    const { services, cheapestReply } = await openAnsweredQuote();

    await pressButton(/^Directions to Wadi Salvage/);

    expect(services.links.openDirections.mock.lastCall[0]).toEqual(cheapestReply.branch);
  });

  it('shows the request as closed although it cannot be reloaded', async () => {
    const { api, services } = await openAnsweredQuote();
    await api.addFault('error', 'GET /quotes');
    services.dialogs.showDialog.mockResolvedValueOnce('confirm');

    await pressButton('Close request');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CAMRY, PATROL } from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';
import {
  BRAKE_PADS_ROW,
  findButton,
  findHeading,
  searchInMode,
  typeQuery,
} from '../support/searchSteps';

function waitForSearchCount(api, count) {
  return waitFor(async () => expect(await api.listRequests('GET /parts')).toHaveLength(count));
}

describe('requests', () => {
  it('refreshes a saved first page before it adds the second', async () => {
    const app = await searchInMode('Name', 'brake');
    await screen.findByText(/20\+. parts/);
    await app.api.addFault('error', 'GET /parts');
    await app.restart();
    await typeQuery('brake');
    await screen.findByText('We could not load more parts.');
    await app.api.clearFaults();

    await pressButton('Retry');

    await screen.findByText(/40\+. parts/);
    const requests = (await app.api.listRequests('GET /parts')).slice(2);
    expect(requests.map(({ query }) => query.includes('cursor'))).toEqual([false, true]);
  });

  it('sends one request for letters that are typed without a pause', async () => {
    const { api } = await launchApp();
    const queryBox = screen.getByRole('searchbox');

    for (const text of ['sun v', 'sun vi', 'sun visor']) fireEvent.changeText(queryBox, text);

    await findButton(/^Sun visor/);
    expect(await api.listRequests('GET /parts')).toHaveLength(1);
  });

  it('sends the normalised query', async () => {
    const { api } = await searchInMode('Name', ' طُرمبة  أمامي ');
    await waitForSearchCount(api, 1);

    const [{ query }] = await api.listRequests('GET /parts');

    expect(decodeURIComponent(query)).toContain('q=طرمبه+امامي&');
  });

  it('never replaces a newer response with a late one', async () => {
    const { api } = await launchApp();
    await api.addFault('slow', 'GET /parts');
    await typeQuery('04465-33480');
    await waitForSearchCount(api, 1);
    await api.clearFaults();
    await typeQuery('sun visor');
    await findButton(/^Sun visor/);

    await api.releaseResponses();
    await waitForSearchCount(api, 2);

    expect(screen.queryByRole('button', { name: BRAKE_PADS_ROW })).not.toBeOnTheScreen();
  });

  it("removes the old vehicle's badges while those of the new one load", async () => {
    const { api } = await launchApp({ vehicles: [CAMRY, PATROL] });
    await typeQuery('sun visor');
    await screen.findByText('Confirmed');
    await api.addFault('slow', 'GET /parts');

    await pressButton(/^Parts for/);
    await pressControl('radio', /^Nissan Patrol/);

    await screen.findByRole('progressbar', { name: 'Loading' });
    expect(screen.queryByText('Confirmed')).not.toBeOnTheScreen();
  });

  it('recovers from a server error through Retry', async () => {
    const { api } = await launchApp();
    await api.addFault('error', 'GET /parts');
    await typeQuery('sun visor');
    await findHeading('Something went wrong');
    await api.clearFaults();

    await pressButton('Retry');

    expect(await findButton(/^Sun visor/)).toBeOnTheScreen();
  });

  it('creates the session on the next call when the first launch had no server', async () => {
    const app = await installApp();
    await app.api.addFault('unreachable');
    await app.start();
    await screen.findByText(/^Offline/);
    await app.api.clearFaults();

    await typeQuery('sun visor');

    expect(await findButton(/^Sun visor/)).toBeOnTheScreen();
  });
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { CAMRY, PATROL } from '../../api/fixtures';
import { fillField, openTab, pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { findButton, typeQuery } from '../support/searchSteps';

const CAMRY_MENU = 'Options for Toyota Camry 2018';

async function openGarage(options) {
  const app = await launchApp({ vehicles: [CAMRY, PATROL], url: '/garage', ...options });
  await screen.findByText('…512048');
  return app;
}

it('shows vehicles in the current language', async () => {
  await openGarage({ language: 'ar' });

  expect(screen.getByText('نيسان باترول 2019')).toBeOnTheScreen();
});

it('makes a tapped vehicle active, also after a restart', async () => {
  const app = await openGarage();

  await pressButton(/^Nissan Patrol/);
  await app.restart();

  expect(await findButton('Parts for Nissan Patrol 2019')).toBeOnTheScreen();
});

it.each(['longPress', 'accessibilityAction'])('offers edit and delete on %s', async (eventName) => {
  await openGarage();

  await fireEventAsync(await findButton(/^Nissan Patrol/), eventName);

  expect(await screen.findAllByRole('button', { name: /^(Edit|Delete) car$/ })).toHaveLength(2);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { guest } = await openGarage();

  await pressButton(CAMRY_MENU);
  await pressButton('Delete car');

  expect((await guest.client.get('/vehicles')).items).toHaveLength(2);
});

it('refuses an eleventh vehicle before the form opens', async () => {
  const vehicles = range(10).map((index) => ({ ...CAMRY, vin: CAMRY.vin.slice(0, -1) + index }));

  await openGarage({ vehicles });

  expect(screen.getByRole('button', { name: 'Add car' })).toBeDisabled();
  expect(screen.getByText(/holds 10 cars at most/)).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    const app = await openGarage();
    await app.goOffline();
    await app.restart('/garage');
  });

  it('stays readable', () => {
    expect(screen.getByText('Nissan Patrol 2019')).toBeOnTheScreen();
  });

  it('says why editing is off', async () => {
    await pressButton(CAMRY_MENU);

    expect(await findButton('Edit car')).toBeDisabled();
    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
  });
});

describe('a confirmed search result', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ vehicles: [CAMRY, PATROL] });
    await typeQuery('sun visor');
    await screen.findByText('Confirmed');
  });

  it('is not confirmed once the year is edited out of its range', async () => {
    await openTab('Garage');
    await pressButton(CAMRY_MENU);
    await pressButton('Edit car');
    await pressButton(/^Year/);
    await pressControl('radio', '2021');
    await pressButton('Save car');
    await openTab('Search');

    expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
  });

  it('follows the next vehicle once the active one is deleted', async () => {
    app.services.dialogs.showDialog.mockResolvedValueOnce('confirm');

    await openTab('Garage');
    await pressButton(CAMRY_MENU);
    await pressButton('Delete car');
    await openTab('Search');

    expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
  });

  it('opens for the next vehicle when the server no longer has the active one', async () => {
    await app.guest.client.delete(`/vehicles/${app.guest.vehicles[0].id}`);

    await pressButton(/^Sun visor/);

    expect(await screen.findByText('Not confirmed for your Patrol 2019')).toBeOnTheScreen();
  });

  it('has no badge once the chip chooses no vehicle', async () => {
    await pressButton(/^Parts for/);
    await pressControl('radio', /^Any car/);

    expect(await findButton(/^Sun visor/)).not.toHaveTextContent(/confirmed/i);
  });
});

it('the chip on Search adds a vehicle and chooses it', async () => {
  await launchApp({ vehicles: [CAMRY] });

  await pressButton('Parts for Toyota Camry 2018');
  await pressButton('Add car');
  await fillField('VIN (chassis number)', PATROL.vin);
  await pressButton('Find my car');
  await pressButton('Save car');

  expect(await findButton('Parts for Nissan Patrol 2019')).toBeOnTheScreen();
});

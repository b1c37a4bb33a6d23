import { screen, waitFor } from '@testing-library/react-native';

import { BRAKE_PADS_ID, RIYADH } from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';
import { findButton, findHeading, typeQuery } from '../support/searchSteps';
import { GPS_POSITION } from '../support/testDevice';

const OLD_POSITION = { 'device.location': { mode: 'gps', lat: 21.5, lng: 39.2 } };

async function launchWithPermission(permission, options) {
  const app = await installApp(options);
  app.services.location.permission = permission;
  await app.start();
  return app;
}

describe('the position', () => {
  it('is not requested before the tap', async () => {
    const { services } = await launchApp({ url: '/location' });

    await findHeading('Cities with stores');

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('makes the chip read "Near me"', async () => {
    await launchApp({ url: '/location' });

    await pressButton(/^Use my location/);

    expect(await findButton('Location: Near me')).toBeOnTheScreen();
  });

  it.each([
    ['services_off', /Location services are off/],
    ['timeout', /took too long/],
  ])('has its own words for the error %s', async (error, expectedText) => {
    const { services } = await launchApp({ url: '/location' });
    services.location.getPosition.mockResolvedValueOnce({ error });

    await pressButton(/^Use my location/);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('follows the phone at the next launch', async () => {
    const app = await launchWithPermission('granted', { storage: OLD_POSITION });

    await waitFor(() => expect(app.readStoredValue('device.location')).toMatchObject(GPS_POSITION));
  });

  it('gives way to the picker once its permission is withdrawn', async () => {
    await launchWithPermission('denied', { storage: OLD_POSITION });

    expect(await findHeading('Location')).toBeOnTheScreen();
  });
});

it('a blocked permission leads to the system settings', async () => {
  const { services } = await launchWithPermission('blocked');

  await pressButton('Open phone settings');

  expect(services.links.openAppSettings).toHaveBeenCalled();
});

it('a dismissed picker does not open by itself again', async () => {
  const app = await launchWithPermission('denied');
  await pressButton('Back');

  await app.restart();

  expect(await findButton(/Add your car/)).toBeOnTheScreen();
});

it('Settings changes the default location to a city that is typed in Arabic', async () => {
  await launchApp({ city: RIYADH, url: '/settings' });

  await pressButton('Default location, Riyadh');
  await typeQuery('جده');
  await pressControl('radio', /^Jeddah/);

  expect(await findButton('Default location, Jeddah')).toBeOnTheScreen();
});

it('Part Detail says that distances are from the centre of the city', async () => {
  await launchApp({ city: RIYADH, url: `/parts/${BRAKE_PADS_ID}` });

  expect(await screen.findByText('Distances are from the centre of Riyadh.')).toBeOnTheScreen();
});

it.each([
  [/^Sort offers/, 'Nearest'],
  ['Filters', '10 km'],
])(
  'without a location, the sheet %s disables "%s" and says why',
  async (buttonName, optionName) => {
    await launchApp({ url: `/parts/${BRAKE_PADS_ID}` });

    await pressButton(buttonName);

    expect(await screen.findByRole('radio', { name: optionName })).toBeDisabled();
    expect(screen.getByText(/^Set a location to see/)).toBeOnTheScreen();
  },
);

import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from './support/gestures';
import { installApp, launchApp } from './support/launchApp';
import { BRAKE_PADS_ID, CAMRY, CAMRY_2021, RIYADH, SUN_VISOR_ID } from '../api/fixtures';

const VIN_LABEL = 'VIN (chassis number)';
const QUERY_LABEL = 'Which part do you need?';

function listOfferDistances() {
  const lines = screen.getAllByText(/ km/);
  return lines.map((line) => Number(/([\d.]+) km/.exec(line.props.children)[1]));
}

describe('1. A fresh install', () => {
  it('opens Search without a sign-in', async () => {
    await launchApp();

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  it('has an empty Garage', async () => {
    await launchApp();

    await openTab('Garage');

    expect(await screen.findByRole('heading', { name: 'Add your car' })).toBeOnTheScreen();
  });
});

it('2. A VIN with an "O" shows an error and saves nothing', async () => {
  const { guest } = await launchApp({ vehicles: [], url: '/vehicles/new' });

  await fillField(VIN_LABEL, '4T1B11HK1JU512O48');
  await pressButton('Find my car');

  expect(screen.getByRole('alert')).toHaveTextContent(/never has the letter O/);
  expect(await guest.client.get('/vehicles')).toEqual({ items: [] });
});

it('3. With the decoder unreachable, a typed vehicle is saved with decoded=false', async () => {
  const { api, guest } = await launchApp({ vehicles: [], url: '/vehicles/new' });
  await api.addFault('unreachable', 'POST /vehicles/decode');

  await fillField(VIN_LABEL, CAMRY.vin);
  await pressButton('Find my car');
  await pressButton('Toyota');
  await pressButton('Camry');
  await pressButton(/^Year/);
  await pressControl('radio', '2018');
  await pressButton('Save car');
  await screen.findByText('Car saved');

  const { items } = await guest.client.get('/vehicles');
  expect(items).toMatchObject([{ make: 'Toyota', model: 'Camry', year: 2018, decoded: false }]);
});

it.each([
  [CAMRY.year, 'Confirmed', CAMRY],
  [CAMRY_2021.year, 'Not confirmed', CAMRY_2021],
])('4. A part for 2015 to 2019 is, for a %d vehicle, "%s"', async (_year, badge, vehicle) => {
  await launchApp({ vehicles: [vehicle] });

  await fillField(QUERY_LABEL, 'sun visor');

  expect(await screen.findByText(badge)).toBeOnTheScreen();
});

it('5. With the permission denied, a city from the picker sorts offers by distance', async () => {
  const app = await installApp();
  app.services.location.permission = 'denied';
  await app.start();

  await pressControl('radio', /^Riyadh/);
  await fillField(QUERY_LABEL, '04465-33480');
  await pressButton(/^Front brake pad set/);
  await screen.findByRole('heading', { name: '6 offers' });

  const distances = listOfferDistances();
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

it('6. Within 10 km and in stock only, no other offer remains', async () => {
  await launchApp({ city: RIYADH });
  await fillField(QUERY_LABEL, '04465-33480');
  await screen.findByRole('button', { name: /^Front brake pad set/ });

  await pressButton('Filters');
  await pressControl('radio', '10 km');
  await pressControl('switch', 'In stock only');
  await pressButton('Apply');
  await pressButton(/^Front brake pad set/);

  const offers = await screen.findAllByRole('checkbox');
  expect(offers.map((offer) => offer.props.accessibilityLabel)).toEqual([
    'Compare the offer from Al Masar Auto Parts, Al Olaya',
    'Compare the offer from Najd Spares, Al Malaz',
    'Compare the offer from Al Qafila Auto Supply, Al Muruj',
  ]);
});

it('7. The language button makes the app Arabic and right-to-left after a restart', async () => {
  const app = await launchApp();

  await pressButton(/Switch to Arabic/);
  await app.restart();

  expect(screen.getByRole('tab', { name: 'البحث' })).toBeSelected();
  expect(app.services.layoutDirection.setNativeDirection).toHaveBeenLastCalledWith('rtl');
});

describe('8. A quote request with 2 photos', () => {
  async function fillRequest() {
    const app = await launchApp({ city: RIYADH, url: '/quotes/new' });
    app.services.photos.pickFromGallery.mockResolvedValue(['file:///1.jpg', 'file:///2.jpg']);
    await fillField(QUERY_LABEL, 'Left headlight');
    await pressButton('Add photo');
    await pressButton('Choose from gallery');
    await screen.findByText('2 of 3');
    return app;
  }

  it('is listed as sent with 2 thumbnails', async () => {
    await fillRequest();

    await pressButton('Send request');

    await screen.findByRole('button', { name: /^Left headlight, Sent/ });
    expect(screen.getAllByRole('img', { name: 'Photo of the needed part' })).toHaveLength(2);
  });

  it('cannot be sent in airplane mode', async () => {
    const app = await fillRequest();

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('is kept as a draft in airplane mode', async () => {
    const app = await fillRequest();
    await app.goOffline();

    await app.restart('/quotes');

    expect(await screen.findByRole('button', { name: /^Left headlight, Draft/ })).toBeOnTheScreen();
  });
});

it('9. Compare shows the price and condition of two ticked offers', async () => {
  await launchApp({ city: RIYADH, url: `/parts/${BRAKE_PADS_ID}` });
  await pressControl('checkbox', /Al Olaya/);
  await pressControl('checkbox', /Al Malaz/);

  await pressButton('Compare 2 offers');

  await screen.findByRole('heading', { name: 'Compare' });
  expect(screen.getAllByText(/^SAR (210|185)$/)).toHaveLength(2);
  expect(screen.getAllByText('New')).toHaveLength(2);
});

it('10. A part without an image shows the placeholder', async () => {
  await launchApp({ url: `/parts/${SUN_VISOR_ID}` });

  expect(await screen.findByRole('img', { name: 'No photo available' })).toBeOnTheScreen();
});

describe('11. After the session data is deleted', () => {
  async function deleteUsedSession() {
    const app = await installApp({ vehicles: [CAMRY] });
    await app.guest.createQuote();
    await app.start(`/parts/${BRAKE_PADS_ID}`);
    await pressButton('Save');
    await pressButton('Settings');
    await pressButton(/^Delete my session data/);
    await pressButton('Delete');
    await screen.findByText(/Your data is deleted/);
    return app;
  }

  it.each([
    ['Garage', 'Add your car'],
    ['Quotes', 'No quote requests yet'],
    ['Favourites', 'No favourites yet'],
  ])('%s is empty', async (tabName, title) => {
    await deleteUsedSession();

    await openTab(tabName);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('the session id has changed', async () => {
    const { guest, readStoredValue } = await deleteUsedSession();

    await waitFor(() => expect(readStoredValue('session.credentials')).not.toBeNull());
    expect(readStoredValue('session.credentials').id).not.toBe(guest.credentials.id);
  });
});

it('12. Stock that was confirmed 30 h ago may be outdated', async () => {
  await launchApp({ url: `/parts/${SUN_VISOR_ID}` });

  expect(await screen.findByText('confirmed 30 h ago, may be outdated')).toBeOnTheScreen();
});

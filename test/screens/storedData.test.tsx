import { screen } from '@testing-library/react-native';

import { pressButton } from './support/gestures';
import { installApp } from './support/launchApp';
import { findButton } from './support/searchSteps';
import storedTexts from '../release/fixtures/1.0.0/device.json';

/** Starts offline on an Arabic phone, so that all that is shown comes from the stored data. */
async function launchWithStoredData(url) {
  const app = await installApp();
  app.services.locale.languageCode = 'ar';
  for (const [key, text] of Object.entries(storedTexts)) app.storageRows.set(key, text);
  await app.goOffline();
  await app.start(url);
}

describe('the device storage of release 1.0.0', () => {
  it.each([
    ['the active vehicle', '/', 'Parts for Toyota Camry 2018'],
    ['the location', '/', 'Location: Riyadh'],
    ['a favourite offer', '/favourites', /^Front brake pad set.*Al Malaz.*SAR 185$/],
    ['a request whose reply was read', '/quotes', /^Left headlight, Answered, (?!New reply)/],
  ])('keeps %s', async (_title, url, buttonName) => {
    await launchWithStoredData(url);

    expect(await findButton(buttonName)).toBeOnTheScreen();
  });

  it('keeps the filters of a recent search', async () => {
    await launchWithStoredData('/');

    await pressButton('04465-33480, Name');

    expect(await findButton('Filters · 3')).toBeOnTheScreen();
  });

  it('keeps a draft with its vehicle and photo', async () => {
    await launchWithStoredData('/quotes');

    await pressButton(/^Radiator with cap, Draft/);

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
    expect(await findButton('Parts for Toyota Camry 2018')).toBeOnTheScreen();
  });

  it('keeps the contact details', async () => {
    await launchWithStoredData('/settings');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Al Noor Workshop');
  });

  it('keeps a pending deletion', async () => {
    await launchWithStoredData('/settings');

    expect(screen.getByText('Deletion pending')).toBeOnTheScreen();
  });
});

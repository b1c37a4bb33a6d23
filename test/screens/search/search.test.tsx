import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { LIGHT_COLORS } from '@/ui/tokens';

import { CAMRY } from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';
import {
  BRAKE_PADS_ROW,
  findButton,
  findHeading,
  searchInMode,
  typeQuery,
} from '../support/searchSteps';

describe('results', () => {
  it.each([
    ['Name', 'تيل امامي كامري 2018'],
    ['OE', '٠٤٤٦٥ ٣٣٤٨٠'],
    ['SKU', 'bp ty 0418'],
    ['Barcode', '2001234567893'],
  ])('the mode %s finds a part, with its offer count and lowest price', async (modeName, text) => {
    await searchInMode(modeName, text);

    expect(await findButton(BRAKE_PADS_ROW)).toHaveAccessibleName(/6 offers, from SAR 185$/);
  });

  it('shows no badge without an active vehicle', async () => {
    await searchInMode('OE', '04465-33480');

    expect(await findButton(BRAKE_PADS_ROW)).not.toHaveTextContent(/confirmed/i);
  });

  it('highlights a synonym of the query', async () => {
    await searchInMode('Name', 'vented rotor');

    const row = within(await findButton(/^Front brake disc, vented/));

    expect(row.getByText(/^(brake )?disc$/)).toHaveStyle({
      backgroundColor: LIGHT_COLORS.highlight,
    });
  });

  it.each([
    ['the OE number that matched', 'OE', '9091510009', '90915-10009'],
    ['that a number matched in part', 'OE', '74320-066', 'Partial match'],
    ['a corrected query', 'Name', 'sun visro', /^Showing results for “.Sun visor.”$/],
    ['an omitted word', 'Name', 'sun visor purple', /Showing results without “.purple.”/],
    ['why a barcode is too short', 'Barcode', '2001', /8 to 14 digits. You have typed 4/],
    ['why a barcode has letters', 'Barcode', '2001234A', /digits only/],
  ])('shows %s', async (_title, modeName, text, expectedText) => {
    await searchInMode(modeName, text);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the mode that has a match', async () => {
    await searchInMode('OE', 'BP-TY-0418');

    await pressButton('Search by SKU');

    expect(await findButton(BRAKE_PADS_ROW)).toBeOnTheScreen();
  });

  it("lists a category's parts for the active vehicle", async () => {
    await launchApp({ vehicles: [CAMRY] });
    await findButton(/Toyota Camry 2018/);

    await pressButton('Brakes');

    await findButton(BRAKE_PADS_ROW);
    expect(screen.queryByText('Not confirmed')).not.toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await searchInMode('Name', 'brake');

    await fireEventAsync(await screen.findByText(/20\+. parts/), 'endReached');

    expect(await screen.findByText(/40\+. parts/)).toBeOnTheScreen();
  });
});

describe('leaving a category', () => {
  async function openBrakes() {
    const app = await launchApp();
    await pressButton('Brakes');
    await screen.findByText(/20\+. parts/);
    return app;
  }

  it("Android's back button returns to the tiles", async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openBrakes();

    await act(async () => listenerSpy.mock.lastCall[1]());

    expect(await findHeading('Browse by category')).toBeOnTheScreen();
  });

  it('a query that is typed and cleared returns to the tiles', async () => {
    await openBrakes();

    await typeQuery('visor');
    await pressButton('Clear text');

    expect(await findHeading('Browse by category')).toBeOnTheScreen();
  });

  it('its parts do not return while the next search loads', async () => {
    const { api } = await openBrakes();
    await pressButton('Leave the category Brakes');
    await api.addFault('slow', 'GET /parts');

    await typeQuery('visor');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  beforeEach(async () => {
    await searchInMode('OE', '04465-33480');
    await findButton(BRAKE_PADS_ROW);
  });

  async function submitAndClear() {
    await fireEventAsync(screen.getByRole('searchbox'), 'submitEditing');
    await pressButton('Clear text');
  }

  it('leaves out a search that was only typed', async () => {
    await pressButton('Clear text');

    await findHeading('Browse by category');
    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });

  it('lists a search whose result was opened', async () => {
    await pressButton(BRAKE_PADS_ROW);
    await pressButton('Back');
    await pressButton('Clear text');

    expect(await findButton('04465-33480, OE')).toBeOnTheScreen();
  });

  it('repeats a submitted search in its mode', async () => {
    await submitAndClear();
    await pressControl('radio', 'Barcode');

    await pressButton('04465-33480, OE');

    expect(await findButton(BRAKE_PADS_ROW)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await submitAndClear();

    await pressButton('Clear recent searches');

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});

it("the first launch follows the device's language", async () => {
  const app = await installApp();
  app.services.locale.languageCode = 'ar';

  await app.start();

  expect(screen.getByRole('tab', { name: 'البحث' })).toBeSelected();
});

it('a language switch keeps the query', async () => {
  const app = await searchInMode('Name', 'sun visor');
  await findButton(/^Sun visor/);

  await pressButton(/Switch to Arabic/);
  await app.restart();

  expect(await findButton(/^شماسة/)).toBeOnTheScreen();
});

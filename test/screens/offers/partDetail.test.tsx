import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  BRAKE_PADS_ID,
  CAMRY,
  PART_WITH_500_OFFERS_ID,
  PART_WITHOUT_OFFERS_ID,
  RIYADH,
} from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { listBranchNames, openAllOffers } from '../support/offerSteps';
import { findButton, findHeading } from '../support/searchSteps';

describe('the part', () => {
  it('shows its other name, numbers, compatibility source and the notice', async () => {
    await openAllOffers({ vehicles: [CAMRY] });
    await screen.findByText('By the supplier, for model years 2018–2023');

    const texts = [
      /طقم فحمات فرامل أمامية/,
      /04465-33480/,
      /BP-TY-0418/,
      /2001234567893/,
      /check the part number/,
    ];

    expect(texts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it('opens its images full screen', async () => {
    await openAllOffers();

    await pressButton('Open photo 1 of 3');
    await pressButton('Next photo');

    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  it('replaces a broken image with the fallback', async () => {
    await openAllOffers();
    const image = within(await findButton('Open photo 1 of 3')).UNSAFE_getByType(Image);

    await fireEventAsync(image, 'error');

    expect(screen.getByRole('img', { name: 'No photo available' })).toBeOnTheScreen();
  });

  it('offers a quote request when it has no offers', async () => {
    await launchApp({ url: `/parts/${PART_WITHOUT_OFFERS_ID}` });

    await pressButton('Send a quote request');

    expect(await screen.findByDisplayValue('Tow hook cover')).toBeOnTheScreen();
  });
});

describe('the offers', () => {
  it.each([
    ['current stock', '8 in stock · stock confirmed 2 h ago'],
    ['unconfirmed stock', '12 in stock · stock not confirmed'],
    ['a missing price', '—'],
  ])('show %s', async (_title, expectedText) => {
    await openAllOffers();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("name their branch's city in the current language without a location", async () => {
    await launchApp({ language: 'ar', url: `/parts/${BRAKE_PADS_ID}` });

    expect(await screen.findByText(/الملز.*الرياض/)).toBeOnTheScreen();
  });

  it('sort by price, with a missing price last', async () => {
    await openAllOffers({ city: RIYADH });

    await pressButton(/^Sort offers/);
    await pressControl('radio', 'Cheapest');

    expect(listBranchNames()).toEqual([
      'Al Malaz',
      'Al Naseem',
      'Al Rawdah',
      'Al Olaya',
      'Al Muruj',
      'Al Shifa',
    ]);
  });

  it('are rendered only in part when there are 500', async () => {
    await launchApp({ url: `/parts/${PART_WITH_500_OFFERS_ID}` });

    await findHeading('500 offers');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it("dial the store's number", async () => {
    const { services } = await openAllOffers();

    await pressButton('Call Najd Spares, Al Malaz');

    expect(services.links.openDialer).toHaveBeenCalledWith('+966500000002');
  });

  it("open directions to the branch's coordinates", async () => {
    const { services } = await openAllOffers();

    await pressButton('Directions to Najd Spares, Al Malaz');

    expect(services.links.openDirections.mock.lastCall[0]).toMatchObject({
      lat: 24.655,
      lng: 46.77,
    });
  });

  it.each([
    ['Call', 'openDialer', /The number is .\+966 50 000 0002/],
    ['Directions to', 'openDirections', /No maps app/],
  ])('say when no app handles "%s"', async (label, methodName, expectedText) => {
    const { services } = await openAllOffers();
    services.links[methodName].mockResolvedValueOnce(false);

    await pressButton(`${label} Najd Spares, Al Malaz`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  async function selectOffers(count, city = RIYADH) {
    await openAllOffers({ city });
    for (const checkbox of screen.getAllByRole('checkbox').slice(0, count)) {
      await fireEventAsync.press(checkbox);
    }
  }

  it('is disabled with one offer', async () => {
    await selectOffers(1);

    expect(await findButton('Compare')).toBeDisabled();
  });

  it('has no distance row without a location', async () => {
    await selectOffers(2, null);

    await pressButton('Compare 2 offers');

    await screen.findAllByText('Quantity');
    expect(screen.queryAllByText('Distance')).toEqual([]);
  });

  it('explains the limit at a fifth tick', async () => {
    await selectOffers(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 4 offers/);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });

  it.each([
    ['Lowest', /SAR 185/],
    ['Nearest', /2\.4 km/],
  ])('marks one of four offers as %s', async (name, expectedText) => {
    await selectOffers(4);

    await pressButton('Compare 4 offers');

    expect(await screen.findByRole('group', { name })).toHaveTextContent(expectedText);
  });
});

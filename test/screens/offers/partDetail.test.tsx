import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  BRAKE_PADS_ID,
  buildBranchRow,
  buildOfferRow,
  buildPartRow,
  CAMRY,
  PART_WITH_500_OFFERS_ID,
  PART_WITHOUT_OFFERS_ID,
  RIYADH,
} from '../../api/fixtures';
import { pressButton, pressControl } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';
import { openAllOffers } from '../support/offerSteps';
import { findButton, findHeading } from '../support/searchSteps';

function listBranchNames() {
  return screen.getAllByRole('checkbox').map((box) => box.props.accessibilityLabel.split(', ')[1]);
}

function getSharedUrl({ services }) {
  return services.share.shareMessage.mock.lastCall[0].split('\n').at(-1).replace('samoola:/', '');
}

describe('the part', () => {
  it('shows its other name, numbers, compatibility source and the notice', async () => {
    await openAllOffers({ vehicles: [CAMRY] });
    await screen.findByText('By the supplier, for model years 2018–2023');

    const texts = [
      /طقم فحمات فرامل أمامية/,
      /04465-33480/,
      /BP-TY-0418/,
      /2001234567893/,
      /^Check the part number/,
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

describe('links', () => {
  it("shares the spec's fields of an offer and nothing about the user", async () => {
    const { services } = await openAllOffers({ vehicles: [CAMRY], city: RIYADH });

    await pressButton('Share the offer from Al Masar Auto Parts, Al Olaya');

    expect(services.share.shareMessage.mock.lastCall[0].split('\n')).toEqual([
      'Front brake pad set',
      'OE number: \u206604465-33480\u2069',
      'Price: SAR 210',
      'Store: Al Masar Auto Parts',
      'Branch: Al Olaya',
      expect.stringMatching(/^samoola:\/\/parts\/BP-TY-0418\?offerId=[^&]+$/),
    ]);
  });

  it('shares a part in Arabic, at its lowest price', async () => {
    const { services } = await launchApp({ language: 'ar', url: `/parts/${BRAKE_PADS_ID}` });

    await pressButton('مشاركة');

    expect(services.share.shareMessage.mock.lastCall[0]).toContain('السعر: 185 ر.س');
  });

  it('lists a shared offer first after a cold start', async () => {
    const app = await openAllOffers();
    await pressButton('Share the offer from Al Masar Auto Parts, Al Olaya');

    await app.restart(getSharedUrl(app));

    await findHeading('6 offers');
    expect(listBranchNames()[0]).toBe('Al Olaya');
  });

  it('opens a shared offer whose part and branch ids have URL syntax in them', async () => {
    const app = await installApp();
    const id = `رف 50%25, a/b+c&d?#${randomUUID()}`;
    await app.api.importRows('stores', [{ ...buildBranchRow(0), branch_id: id }]);
    await app.api.importRows('parts', [buildPartRow({ sku: id, name_en: 'Roof rack' })]);
    await app.api.importRows('offers', [buildOfferRow({ sku: id, branch_id: id })]);
    await app.start(`/parts/${encodeURIComponent(id)}`);
    await pressButton(/^Share the offer/);

    await app.restart(getSharedUrl(app));

    expect(await screen.findByText('The offer that you opened')).toBeOnTheScreen();
  });

  it('says that the filters hide a linked offer', async () => {
    const app = await openAllOffers();
    await pressButton('Share the offer from Al Masar Auto Parts, Al Olaya');
    app.storageRows.set('device.filters', JSON.stringify({ storeIds: ['najd'] }));

    await app.restart(getSharedUrl(app));

    expect(await screen.findByRole('alert')).toHaveTextContent(/filters hide the offer/);
  });

  it('says that a linked offer is no longer listed', async () => {
    await launchApp({ url: `/parts/${BRAKE_PADS_ID}?offerId=withdrawn` });

    expect(await screen.findByRole('alert')).toHaveTextContent(/no longer listed/);
  });

  it('has Search beneath a linked part', async () => {
    await openAllOffers();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });

  it.each([
    ['/parts/unknown', 'This part is not listed'],
    ['/no/such/screen', 'This link leads nowhere'],
  ])('leads from %s to Search', async (url, title) => {
    await launchApp({ url });
    await findHeading(title);

    await pressButton('Search for parts');

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  });
});

import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  BRAKE_PADS_ID,
  buildBranchRow,
  buildOfferRow,
  buildPartRow,
  CAMRY,
  RIYADH,
} from '../../api/fixtures';
import { pressButton } from '../support/gestures';
import { installApp, launchApp } from '../support/launchApp';
import { listBranchNames, openAllOffers } from '../support/offerSteps';
import { findHeading } from '../support/searchSteps';

function getSharedUrl({ services }) {
  return services.share.shareMessage.mock.lastCall[0].split('\n').at(-1).replace('samoola:/', '');
}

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

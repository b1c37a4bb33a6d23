import { goOffline, localizeText, openAsDriver, pressTranslated, waitForTranslated } from './steps';
import { createFavourite } from '../../../src/core/favourites';
import { BRAKE_PADS_ID, CAMRY, LONG_NAME_PART_ID } from '../../api/fixtures';

async function openFavourites(app) {
  const guest = await app.api.createGuest([CAMRY]);

  async function buildFavourite(partId, offerChanges) {
    const part = await guest.client.get(`/parts/${partId}`);
    return createFavourite(
      part,
      offerChanges && { ...part.offers[0], ...offerChanges },
      new Date(),
    );
  }

  const favourites = await Promise.all([
    buildFavourite(BRAKE_PADS_ID, { price: 199 }),
    buildFavourite('OF-TY-0418', null),
    buildFavourite('SL-TY-0418', { price: 140 }),
    buildFavourite('SP-TY-0418', {}),
    buildFavourite(LONG_NAME_PART_ID, { id: 'withdrawn' }),
  ]);
  await openAsDriver(app, '/favourites', { guest, storage: { 'device.favourites': favourites } });
  await waitForTranslated(app, 'offers.outOfStock');
}

export const FAVOURITE_SCENES = {
  favourites: openFavourites,
  'favourites-empty': (app) => app.open('/favourites'),
  async 'favourites-undo'(app) {
    await openFavourites(app);
    const name = localizeText(app, 'Oil filter', 'فلتر زيت');
    await pressTranslated(app, 'favourites.remove', { name });
  },
  async 'favourites-offline'(app) {
    await openFavourites(app);
    await goOffline(app);
  },
};

import { getFavouriteStatus } from '../favourites';

const SAVED_PART = { offerId: null, snapshotPrice: { amount: 100, currency: 'SAR' } };

function buildOffer(price, currency = 'SAR', distanceKm = null) {
  return { price, currency, distanceKm, quantity: 1 };
}

it.each([
  [buildOffer(90), 'lower'],
  [buildOffer(110), 'higher'],
  [buildOffer(100), null],
  [buildOffer(null), null],
  [buildOffer(8, 'KWD'), null],
])('the offer %j has the price change %s against SAR 100', (offer, expected) => {
  expect(getFavouriteStatus(SAVED_PART, { offers: [offer] }).priceChange).toBe(expected);
});

it('a part keeps the saved currency when an offer in another is nearer', () => {
  const offers = [buildOffer(8, 'KWD', 3), buildOffer(90, 'SAR', 400)];

  expect(getFavouriteStatus(SAVED_PART, { offers }).price).toEqual({ amount: 90, currency: 'SAR' });
});

import {
  getLowestPrice,
  getReferenceCurrency,
  listCheapest,
  listNearest,
  sortByDistance,
  sortByPrice,
} from '../offerPrices';

function buildOffer(price, currency = 'SAR', distanceKm = null) {
  return { price, currency, distanceKm };
}

describe('getReferenceCurrency', () => {
  it('is that of the nearest offer', () => {
    const offers = [
      buildOffer(90, 'SAR', 400),
      buildOffer(95, 'SAR', 410),
      buildOffer(8, 'KWD', 3),
    ];

    expect(getReferenceCurrency(offers)).toBe('KWD');
  });

  it('is the most common one without distances', () => {
    expect(getReferenceCurrency([buildOffer(8, 'KWD'), buildOffer(90), buildOffer(95)])).toBe(
      'SAR',
    );
  });
});

describe('getLowestPrice', () => {
  it('ignores a smaller number in another currency', () => {
    const offers = [buildOffer(8, 'KWD'), buildOffer(95), buildOffer(90)];

    expect(getLowestPrice(offers)).toEqual({ amount: 90, currency: 'SAR' });
  });

  it('is null when no offer has a price', () => {
    expect(getLowestPrice([buildOffer(null)])).toBeNull();
  });
});

it('sortByPrice groups by currency and puts a missing price last', () => {
  const offers = [buildOffer(null), buildOffer(8, 'KWD'), buildOffer(95), buildOffer(90)];

  expect(sortByPrice(offers).map((offer) => offer.price)).toEqual([90, 95, 8, null]);
});

it('sortByDistance puts a missing distance last', () => {
  const offers = [null, 12, 3].map((distanceKm) => buildOffer(1, 'SAR', distanceKm));

  expect(sortByDistance(offers).map((offer) => offer.distanceKm)).toEqual([3, 12, null]);
});

describe('listCheapest', () => {
  it('marks every offer that shares the lowest price', () => {
    const offers = [90, 95, 90, null].map((price) => buildOffer(price));

    expect(listCheapest(offers)).toEqual([offers[0], offers[2]]);
  });

  it('marks none when all prices are equal', () => {
    expect(listCheapest([buildOffer(90), buildOffer(90)])).toEqual([]);
  });

  it('marks none of two offers in different currencies', () => {
    expect(listCheapest([buildOffer(90), buildOffer(8, 'KWD')])).toEqual([]);
  });
});

it('listNearest marks none without a location', () => {
  expect(listNearest([buildOffer(90), buildOffer(95)])).toEqual([]);
});

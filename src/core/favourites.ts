import { z } from 'zod';

import { getLowestPrice, getPrice } from './offerPrices';
import { idSchema, moneySchema, timestampSchema, type Money } from './schemas/common';
import { partSchema, type Offer, type Part } from './schemas/parts';
import { storeSchema } from './schemas/stores';

const namesSchema = storeSchema.pick({ name: true, nameAr: true });

/** A saved part or offer, with the copies that its row needs offline. */
export const favouriteSchema = z.object({
  partId: idSchema,
  offerId: z.string().nullable(),
  snapshotPrice: moneySchema.nullable(),
  savedAt: timestampSchema,
  part: partSchema
    .pick({
      nameAr: true,
      nameEn: true,
      oeNumbers: true,
      imageUrls: true,
      category: true,
      brand: true,
    })
    .partial({ brand: true }),
  offer: z.object({ store: namesSchema, branch: namesSchema }).nullable(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

export interface FavouriteStatus {
  availability: 'available' | 'outOfStock' | 'unlisted';
  price: Money | null;
  /** The direction in which `price` has moved from the saved price. */
  priceChange: 'lower' | 'higher' | null;
  offerCount: number;
}

/** A null `offer` saves the part itself, at its lowest price. */
export function createFavourite(part: Part, offer: Offer | null, now: Date): Favourite {
  return favouriteSchema.parse({
    partId: part.id,
    offerId: offer?.id ?? null,
    snapshotPrice: offer ? getPrice(offer) : getLowestPrice(part.offers),
    savedAt: now.toISOString(),
    part,
    offer,
  });
}

export function getFavouriteKey({ partId, offerId }: Favourite): string {
  return JSON.stringify([partId, offerId]);
}

function getPriceChange(
  price: Money | null,
  savedPrice: Money | null,
): FavouriteStatus['priceChange'] {
  if (!price || price.currency !== savedPrice?.currency) return null;
  if (price.amount === savedPrice.amount) return null;
  return price.amount < savedPrice.amount ? 'lower' : 'higher';
}

/** Compares `favourite` with the current `part`, which is null once the catalogue has dropped it. */
export function getFavouriteStatus(favourite: Favourite, part: Part | null): FavouriteStatus {
  const { offerId, snapshotPrice } = favourite;
  const offers = part?.offers.filter((offer) => offerId === null || offer.id === offerId) ?? [];
  if (!part || (offerId !== null && offers.length === 0)) {
    return { availability: 'unlisted', price: null, priceChange: null, offerCount: 0 };
  }
  const comparableOffers = offers.filter((offer) => offer.currency === snapshotPrice?.currency);
  const price = getLowestPrice(comparableOffers) ?? getLowestPrice(offers);
  return {
    availability: offers.some((offer) => offer.quantity > 0) ? 'available' : 'outOfStock',
    price,
    priceChange: getPriceChange(price, snapshotPrice),
    offerCount: offers.length,
  };
}

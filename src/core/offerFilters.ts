import { z } from 'zod';

import { getReferenceCurrency, type PricedItem } from './offerPrices';
import { conditionSchema, currencySchema, type Condition } from './schemas/common';

/** An absent field or an empty list does not filter. */
export const offerFiltersSchema = z.object({
  minPrice: z.number().optional(),
  maxPrice: z.number().optional(),
  /** The currency of the price bounds. Defaults to the reference currency of the offers. */
  currency: currencySchema.optional(),
  maxDistanceKm: z.number().optional(),
  inStock: z.boolean().optional(),
  storeIds: z.array(z.string()).optional(),
  conditions: z.array(conditionSchema).optional(),
});
export type OfferFilters = z.infer<typeof offerFiltersSchema>;

interface FilterableOffer extends PricedItem {
  condition: Condition;
  quantity: number;
  store: { id: string };
}

/** Counts the controls of the filter sheet that are set. The price range is one control. */
export function countActiveFilters(filters: OfferFilters): number {
  return [
    hasPriceBounds(filters),
    filters.maxDistanceKm !== undefined,
    filters.inStock,
    filters.storeIds?.length,
    filters.conditions?.length,
  ].filter(Boolean).length;
}

/** Filters one part's offers. Without a location `distanceKm` is null and is not filtered on. */
export function filterOffers<Offer extends FilterableOffer>(
  offers: readonly Offer[],
  filters: OfferFilters,
): Offer[] {
  const { maxDistanceKm = Infinity, inStock = false, storeIds = [], conditions = [] } = filters;
  return filterByPrice(offers, filters).filter(
    (offer) =>
      (offer.distanceKm === null || offer.distanceKm <= maxDistanceKm) &&
      (!inStock || offer.quantity >= 1) &&
      (storeIds.length === 0 || storeIds.includes(offer.store.id)) &&
      (conditions.length === 0 || conditions.includes(offer.condition)),
  );
}

export function hasPriceBounds(filters: OfferFilters): boolean {
  return filters.minPrice !== undefined || filters.maxPrice !== undefined;
}

function filterByPrice<Offer extends PricedItem>(
  offers: readonly Offer[],
  filters: OfferFilters,
): readonly Offer[] {
  if (!hasPriceBounds(filters)) return offers;
  const { minPrice = 0, maxPrice = Infinity, currency = getReferenceCurrency(offers) } = filters;
  return offers.filter(
    (offer) =>
      offer.currency === currency &&
      offer.price !== null &&
      offer.price >= minPrice &&
      offer.price <= maxPrice,
  );
}

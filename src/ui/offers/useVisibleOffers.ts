import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';

import { filterOffers } from '@/core/offerFilters';
import { sortByDistance, sortByPrice } from '@/core/offerPrices';
import type { Offer } from '@/core/schemas/parts';
import { useFilters } from '@/hooks/useFilters';
import { useLocation } from '@/hooks/useLocation';

const SORT_FUNCTIONS = { price: sortByPrice, distance: sortByDistance };
export type OfferOrder = keyof typeof SORT_FUNCTIONS;

export interface VisibleOffers {
  offers: Offer[];
  order: OfferOrder;
  pinnedOfferId: string | undefined;
  setOrder(order: OfferOrder): void;
}

/** Filters and sorts a part's offers. `linkedOfferId` stays first until the user picks an order. */
export function useVisibleOffers(
  allOffers: Offer[] | undefined,
  linkedOfferId: string | undefined,
): VisibleOffers {
  const filters = useFilters();
  const [chosenOrder, setOrder] = useState<OfferOrder>();
  const order = useLocation() ? (chosenOrder ?? 'distance') : 'price';
  const pinnedOfferId = chosenOrder ? undefined : linkedOfferId;

  const offers = useMemo(() => {
    const sortedOffers = SORT_FUNCTIONS[order](filterOffers(allOffers ?? [], filters));
    return sortBy(sortedOffers, (offer) => offer.id !== pinnedOfferId);
  }, [allOffers, filters, order, pinnedOfferId]);
  return { offers, order, pinnedOfferId, setOrder };
}

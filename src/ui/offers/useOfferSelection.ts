import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';

import type { Offer } from '@/core/schemas/parts';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

export interface OfferSelection {
  selectedIds: string[];
  /** True after a tick past MAX_COMPARED_COUNT, until the selection changes. */
  isLimitExceeded: boolean;
  toggleSelection(offerId: string): void;
}

/** Holds the offers ticked for Compare. An offer that a filter hides does not count. */
export function useOfferSelection(offers: Offer[]): OfferSelection {
  const offerIds = useMemo(() => offers.map((offer) => offer.id), [offers]);
  const [state, setState] = useState({ selectedIds: [] as string[], isLimitExceeded: false });

  const toggleSelection = useCallback(
    (offerId: string) =>
      setState((current) => {
        const selectedIds = intersection(offerIds, xor(current.selectedIds, [offerId]));
        return selectedIds.length > MAX_COMPARED_COUNT
          ? { ...current, isLimitExceeded: true }
          : { selectedIds, isLimitExceeded: false };
      }),
    [offerIds],
  );

  const visibleIds = intersection(offerIds, state.selectedIds);
  const isLimitExceeded = state.isLimitExceeded && visibleIds.length === MAX_COMPARED_COUNT;
  return { selectedIds: visibleIds, isLimitExceeded, toggleSelection };
}

import { useMemo } from 'react';

import { offerFiltersSchema, type OfferFilters } from '@/core/offerFilters';
import type { StoredValue } from '@/services/storage/storedValue';

import { useLocation } from './useLocation';
import { useSetStoredValue, useStoredValue, type SetStoredValue } from './useStoredValue';

const FILTERS: StoredValue<OfferFilters> = {
  key: 'device.filters',
  schema: offerFiltersSchema,
  defaultValue: {},
};

/** Returns the filters that Search and Part Detail share. Distance needs a location to apply. */
export function useFilters(): OfferFilters {
  const filters = useStoredValue(FILTERS);
  const hasLocation = useLocation() !== null;
  return useMemo(
    () => (hasLocation ? filters : { ...filters, maxDistanceKm: undefined }),
    [filters, hasLocation],
  );
}

export function useSetFilters(): SetStoredValue<OfferFilters> {
  return useSetStoredValue(FILTERS);
}

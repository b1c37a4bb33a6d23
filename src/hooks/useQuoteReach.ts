import { createListSchema } from '@/core/schemas/common';
import { quoteReachSchema, type QuoteReach } from '@/core/schemas/quotes';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { useLocation } from './useLocation';
import { useResource } from './useResource';

const reachListSchema = createListSchema(quoteReachSchema);

/** Returns how many stores each radius reaches from the location, or undefined when unknown. */
export function useQuoteReach(): QuoteReach[] | undefined {
  const location = useLocation();
  const params = { lat: location?.lat, lng: location?.lng };
  return useResource({
    queryKey: ['quoteReach', params],
    path: '/quotes/reach',
    params,
    schema: reachListSchema,
    cachePolicy: CATALOGUE_CACHE,
    enabled: location !== null,
  }).data?.items;
}

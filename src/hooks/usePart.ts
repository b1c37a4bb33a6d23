import { useQuery } from '@tanstack/react-query';

import { partSchema, type Part } from '@/core/schemas/parts';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { usePartScope } from './usePartScope';
import { useCachedQueryOptions, useQueryResource, type Resource } from './useResource';

export const PART_KEY = ['part'];

/** Returns a part with all its offers, for the active vehicle and the location. */
export function usePart(partId: string, enabled = true): Resource<Part> {
  const scope = usePartScope();
  const query = useQuery({
    ...useCachedQueryOptions({
      queryKey: [...PART_KEY, scope.key, partId],
      schema: partSchema,
      cachePolicy: CATALOGUE_CACHE,
    }),
    queryFn: ({ signal }) => scope.fetchData<Part>(`/parts/${encodeURIComponent(partId)}`, signal),
    enabled,
  });
  return useQueryResource(query, CATALOGUE_CACHE);
}

import { partSchema, type Part } from '@/core/schemas/parts';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { usePartScope } from './usePartScope';
import { useResource, type Resource } from './useResource';

export const PART_KEY = ['part'];

/** Returns a part with all its offers, for the active vehicle and the location. */
export function usePart(partId: string, enabled = true): Resource<Part> {
  const scope = usePartScope();
  return useResource({
    queryKey: [...PART_KEY, scope.key, partId],
    path: `/parts/${encodeURIComponent(partId)}`,
    params: scope.params,
    schema: partSchema,
    cachePolicy: CATALOGUE_CACHE,
    enabled,
  });
}

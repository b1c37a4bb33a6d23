import { citySchema, type City } from '@/core/schemas/cities';
import { createListSchema } from '@/core/schemas/common';
import { normalizeText } from '@/core/text';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { useResource, type Resource } from './useResource';

const cityListSchema = createListSchema(citySchema);

/** Searches the cities. Blank `text` lists those that have stores. */
export function useCities(text: string): Resource<{ items: City[] }> {
  const q = normalizeText(text);
  return useResource({
    queryKey: ['cities', q],
    path: '/places',
    params: { q },
    schema: cityListSchema,
    cachePolicy: CATALOGUE_CACHE,
    keepsPreviousData: true,
  });
}

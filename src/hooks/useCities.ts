import { citySchema, type City } from '@/core/schemas/cities';
import { createListSchema } from '@/core/schemas/common';
import { normalizeKey, normalizeText } from '@/core/text';
import { useFormatter } from '@/providers/LanguageProvider';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { useResource, type Resource } from './useResource';

const cityListSchema = createListSchema(citySchema);

/** Searches the cities. Blank `text` lists those that have stores. */
export function useCities(text: string, enabled = true): Resource<{ items: City[] }> {
  const q = normalizeText(text);
  return useResource({
    queryKey: ['cities', q],
    path: '/places',
    params: { q },
    schema: cityListSchema,
    cachePolicy: CATALOGUE_CACHE,
    keepsPreviousData: true,
    enabled,
  });
}

/** Returns a branch's city in the current language, or as its store wrote it if it is not listed. */
export function useBranchCityName(branchCity: string | null): string | null {
  const { getName } = useFormatter();
  const cities = useCities('', branchCity !== null).data?.items;
  if (branchCity === null) return null;
  const city = cities?.find(({ nameEn, nameAr }) =>
    [nameEn, nameAr].map(normalizeKey).includes(normalizeKey(branchCity)),
  );
  return city ? getName(city) : branchCity;
}

import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { OfferFilters } from '@/core/offerFilters';
import { searchPageSchema, type SearchPage } from '@/core/schemas/search';
import type { SearchTerms } from '@/core/searchInput';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { usePartScope } from './usePartScope';
import { useCachedQueryOptions, useQueryResource, type Resource } from './useResource';

const searchPagesSchema = z.object({
  pages: z.array(searchPageSchema).min(1),
  pageParams: z.array(z.string().nullable()),
});

/** The data for null terms. It keeps a cleared search from being the placeholder of the next. */
const EMPTY_PAGES: z.infer<typeof searchPagesSchema> = {
  pages: [{ items: [], stores: [] }],
  pageParams: [null],
};

/** `data` holds all the loaded pages as one. */
export interface PartSearch extends Resource<SearchPage> {
  /** True while `data` is from the previous search and the current one is loading. */
  isPrevious: boolean;
  hasLoadMoreFailed: boolean;
  loadMore(): void;
}

function mergePages({ pages }: { pages: SearchPage[] }): SearchPage {
  const items = pages.flatMap((page) => page.items);
  const stores = pages.flatMap((page) => page.stores);
  return {
    ...pages[0],
    // An import between two requests can move a part to the next page.
    items: uniqBy(items, 'id'),
    stores: uniqBy(stores, 'id'),
    nextCursor: pages.at(-1)?.nextCursor,
  };
}

/** Searches for the active vehicle and the location. Null `terms` searches nothing. */
export function usePartSearch(terms: SearchTerms | null, filters: OfferFilters): PartSearch {
  const scope = usePartScope();
  const { storeIds, conditions, ...scalarFilters } = filters;
  const searchParams = { ...terms, ...scalarFilters, storeId: storeIds, condition: conditions };

  const query = useInfiniteQuery({
    ...useCachedQueryOptions({
      queryKey: ['search', scope.key, searchParams],
      schema: searchPagesSchema,
      cachePolicy: CATALOGUE_CACHE,
    }),
    ...(terms === null && { initialData: EMPTY_PAGES }),
    queryFn: ({ pageParam, signal }) =>
      scope.fetchData<SearchPage>('/parts', signal, { ...searchParams, cursor: pageParam }),
    enabled: terms !== null,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Results for another vehicle or location would show wrong badges and distances.
    placeholderData: (previousData, previousQuery) =>
      terms && previousQuery?.queryKey[1] === scope.key ? previousData : undefined,
    select: mergePages,
  });

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) return;
    // fetchNextPage resets the age of all pages, so stale ones are refetched first.
    if (query.isRefetching || query.isRefetchError) {
      const { isError } = await query.refetch({ cancelRefetch: false });
      if (isError) return;
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...useQueryResource(query, CATALOGUE_CACHE),
    isPrevious: query.isPlaceholderData,
    hasLoadMoreFailed: query.isError && !query.isFetching,
    loadMore,
  };
}

import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { searchPageSchema, type SearchPage } from '@/core/schemas/search';
import type { SearchTerms } from '@/core/searchInput';
import { CATALOGUE_CACHE } from '@/services/storage/responseCache';

import { useApi } from './useApi';
import { useFilters } from './useFilters';
import { usePartScope } from './usePartScope';
import { useCachedQueryOptions, useQueryResource, type Resource } from './useResource';

const searchPagesSchema = z.object({
  pages: z.array(searchPageSchema).min(1),
  pageParams: z.array(z.string().nullable()),
});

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

/** Searches for the active vehicle, location and filters. Null `terms` searches nothing. */
export function usePartSearch(terms: SearchTerms | null): PartSearch {
  const api = useApi();
  const scope = usePartScope();
  const { storeIds, conditions, ...filters } = useFilters();
  const searchParams = { ...terms, ...filters, storeId: storeIds, condition: conditions };

  const query = useInfiniteQuery({
    ...useCachedQueryOptions({
      queryKey: ['search', scope.key, searchParams],
      schema: searchPagesSchema,
      cachePolicy: CATALOGUE_CACHE,
    }),
    async queryFn({ pageParam, signal }) {
      const params = { ...searchParams, ...scope.params, cursor: pageParam };
      return (await api.get<SearchPage>('/parts', { params, signal })).data;
    },
    enabled: terms !== null,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Results for another vehicle or location would show wrong badges and distances.
    placeholderData: (previousData, previousQuery) =>
      terms && previousQuery?.queryKey[1] === scope.key ? previousData : undefined,
    select: mergePages,
  });

  return {
    ...useQueryResource(query, CATALOGUE_CACHE),
    isPrevious: query.isPlaceholderData,
    hasLoadMoreFailed: query.isFetchNextPageError && !query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

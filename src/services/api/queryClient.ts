import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import has from 'lodash/has';
import noop from 'lodash/noop';

import type { ApiError } from './apiError';
import type { DeviceStore } from '../storage/deviceStore';
import { writeCachedResponse, type CachePolicy } from '../storage/responseCache';

const STALE_TIME_MS = 30_000;
/** A query that starts from a saved copy validates each of its pages and fetches each again. */
const MAX_SAVED_PAGE_COUNT = 3;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { cachePolicy?: CachePolicy };
  }
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return has(data, 'pageParams');
}

function limitPageCount(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

/** Creates a client that saves the data of each query with a `cachePolicy` on the device. */
export function createQueryClient(store: DeviceStore): QueryClient {
  const queryClient = new QueryClient({
    // Offline, a request fails at once instead of pausing, so that its screen can say so.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // A copy read from the device has no update yet, and is always fetched again.
        staleTime: (query) => (query.state.dataUpdateCount === 0 ? 0 : STALE_TIME_MS),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { meta, queryHash, state } = event.query;
    if (!meta?.cachePolicy) return;
    const response = { data: limitPageCount(state.data), savedAt: state.dataUpdatedAt };
    // The server has this data, so a failed write loses only its offline copy.
    writeCachedResponse(store, meta.cachePolicy, queryHash, response).catch(noop);
  });
  return queryClient;
}

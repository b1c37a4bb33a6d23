import { QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';

import type { ApiError } from './apiError';
import type { DeviceStore } from '../storage/deviceStore';
import { writeCachedResponse, type CachePolicy } from '../storage/responseCache';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { cachePolicy?: CachePolicy };
  }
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
    const response = { data: state.data, savedAt: state.dataUpdatedAt };
    // The server has this data, so a failed write loses only its offline copy.
    writeCachedResponse(store, meta.cachePolicy, queryHash, response).catch(noop);
  });
  return queryClient;
}

import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import once from 'lodash/once';
import type { z } from 'zod';

import { useRuntime } from '@/providers/RuntimeProvider';
import type { ApiError } from '@/services/api/apiError';
import { isExpired, readCachedResponse, type CachePolicy } from '@/services/storage/responseCache';

import { useApi } from './useApi';
import { useCurrentTime } from './useCurrentTime';
import { useIsOnline } from './useIsOnline';

/** Server data as a screen needs it. With neither `data` nor `error`, it is loading. */
export interface Resource<Data> {
  data: Data | undefined;
  error: ApiError | null;
  /** When `data` was fetched, if it cannot be refreshed now. Null while it is live. */
  savedAt: number | null;
  refetch(): Promise<unknown>;
}

interface CacheOptions<Data> {
  queryKey: QueryKey;
  /** Validates the copy on the device before it is shown. */
  schema: z.ZodType<Data>;
  cachePolicy: CachePolicy;
}

interface CachedQueryOptions<Data> {
  queryKey: QueryKey;
  meta: { cachePolicy: CachePolicy };
  initialData: () => Data | undefined;
  initialDataUpdatedAt: () => number | undefined;
}

/** Returns the options that make a query start from its copy on the device and update that copy. */
export function useCachedQueryOptions<Data>(options: CacheOptions<Data>): CachedQueryOptions<Data> {
  const { queryKey, schema, cachePolicy } = options;
  const { store } = useRuntime();
  const readCopy = once(() => readCachedResponse(store, cachePolicy, hashKey(queryKey), schema));
  return {
    queryKey,
    meta: { cachePolicy },
    initialData: () => readCopy()?.data,
    initialDataUpdatedAt: () => readCopy()?.savedAt,
  };
}

/** Converts a query's result. Data that has expired, or that the server no longer has, is withheld. */
export function useQueryResource<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt' | 'isPlaceholderData'> &
    Pick<Resource<Data>, 'refetch'>,
  cachePolicy: CachePolicy,
): Resource<Data> {
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  const { error, dataUpdatedAt, isPlaceholderData, refetch } = query;
  if (isPlaceholderData) return { data: query.data, error, savedAt: null, refetch };

  const isWithheld = error?.code === 'not_found' || isExpired(cachePolicy, dataUpdatedAt, nowMs);
  const data = isWithheld ? undefined : query.data;
  const isSavedCopy = data !== undefined && (error !== null || !isOnline);
  return { data, error, savedAt: isSavedCopy ? dataUpdatedAt : null, refetch };
}

interface ResourceOptions<Data>
  extends
    CacheOptions<Data>,
    Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'refetchOnMount'> {
  path: string;
  params?: object;
  /** Shows the data of the previous key while that of a new key loads. */
  keepsPreviousData?: boolean;
}

/** Reads `GET path`, with a copy on the device for when the call fails. */
export function useResource<Data>(options: ResourceOptions<Data>): Resource<Data> {
  const { path, params, enabled, refetchInterval, refetchOnMount, cachePolicy } = options;
  const api = useApi();
  const query = useQuery({
    ...useCachedQueryOptions(options),
    queryFn: async ({ signal }) => (await api.get<Data>(path, { params, signal })).data,
    enabled,
    refetchInterval,
    refetchOnMount,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
  return useQueryResource(query, cachePolicy);
}

import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createListSchema } from '@/core/schemas/common';
import {
  quoteDetailSchema,
  quoteSchema,
  type Quote,
  type QuoteDetail,
} from '@/core/schemas/quotes';
import type { ApiError } from '@/services/api/apiError';
import { replaceItem, updateCachedList } from '@/services/api/listUpdates';
import { QUOTES_KEY } from '@/services/quotes/submission';
import { RECORD_CACHE } from '@/services/storage/responseCache';

import { useApi } from './useApi';
import { useResource, type Resource } from './useResource';

const VISIBLE_POLL_INTERVAL_MS = 5000;
const HIDDEN_POLL_INTERVAL_MS = 30_000;

const quoteListSchema = createListSchema(quoteSchema);

function getQuoteKey(quoteId: string): string[] {
  return [...QUOTES_KEY, quoteId];
}

function getQuotePath(quoteId: string): string {
  return `/quotes/${encodeURIComponent(quoteId)}`;
}

function isOpen(quote: Quote): boolean {
  return quote.status !== 'closed';
}

/** Returns the sent requests. While any is open it polls for replies, faster when `isVisible`. */
export function useQuotes(isVisible = false): Resource<{ items: Quote[] }> {
  const intervalMs = isVisible ? VISIBLE_POLL_INTERVAL_MS : HIDDEN_POLL_INTERVAL_MS;
  return useResource({
    queryKey: QUOTES_KEY,
    path: '/quotes',
    schema: quoteListSchema,
    cachePolicy: RECORD_CACHE,
    refetchInterval: ({ state }) => (state.data?.items.some(isOpen) ? intervalMs : false),
  });
}

export function useQuote(quoteId: string): Resource<QuoteDetail> {
  return useResource({
    queryKey: getQuoteKey(quoteId),
    path: getQuotePath(quoteId),
    schema: quoteDetailSchema,
    cachePolicy: RECORD_CACHE,
    refetchInterval: ({ state }) =>
      state.data && isOpen(state.data) ? VISIBLE_POLL_INTERVAL_MS : false,
    refetchOnMount: 'always',
  });
}

/** Saves the latest replies of `quotes` on the device, so that they can be opened offline. */
export function useReplyPrefetch(quotes: Quote[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id, lastReplyAt } of quotes) {
      const queryKey = getQuoteKey(id);
      if (queryClient.getQueryData<QuoteDetail>(queryKey)?.lastReplyAt === lastReplyAt) continue;
      void queryClient.prefetchQuery({
        queryKey,
        queryFn: async ({ signal }) => (await api.get(getQuotePath(id), { signal })).data,
        meta: { cachePolicy: RECORD_CACHE },
        staleTime: 0,
      });
    }
  }, [quotes, api, queryClient]);
}

export function useCloseQuote(quoteId: string): UseMutationResult<QuoteDetail, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await api.post<QuoteDetail>(`${getQuotePath(quoteId)}/close`)).data,
    onSuccess(quote) {
      queryClient.setQueryData(getQuoteKey(quoteId), quote);
      updateCachedList<Quote>(queryClient, QUOTES_KEY, (quotes) => replaceItem(quotes, quote));
    },
  });
}

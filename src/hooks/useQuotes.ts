import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createListSchema } from '@/core/schemas/common';
import {
  quoteDetailSchema,
  quoteSchema,
  type Quote,
  type QuoteDetail,
} from '@/core/schemas/quotes';
import type { ApiError } from '@/services/api/apiError';
import { QUOTES_KEY } from '@/services/quotes/submission';
import { RECORD_CACHE } from '@/services/storage/responseCache';

import { useApi } from './useApi';
import { useResource, type Resource } from './useResource';

const VISIBLE_POLL_INTERVAL_MS = 5000;
const HIDDEN_POLL_INTERVAL_MS = 30_000;

const quoteListSchema = createListSchema(quoteSchema);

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
    queryKey: [...QUOTES_KEY, quoteId],
    path: `/quotes/${encodeURIComponent(quoteId)}`,
    schema: quoteDetailSchema,
    cachePolicy: RECORD_CACHE,
    refetchInterval: ({ state }) =>
      state.data && isOpen(state.data) ? VISIBLE_POLL_INTERVAL_MS : false,
    refetchOnMount: 'always',
  });
}

export function useCloseQuote(quoteId: string): UseMutationResult<unknown, ApiError, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/quotes/${quoteId}/close`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUOTES_KEY }),
  });
}

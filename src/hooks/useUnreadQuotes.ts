import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import type { Quote } from '@/core/schemas/quotes';
import type { StoredValue } from '@/services/storage/storedValue';

import { useQuotes, useReplyPrefetch } from './useQuotes';
import { useSetStoredValue, useStoredValue } from './useStoredValue';

/** The `lastReplyAt` that the user has seen, by quote id. */
const READ_REPLY_TIMES: StoredValue<Record<string, string>> = {
  key: 'session.readReplyTimes',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

/** Returns the ids of the requests that have unread replies, and prefetches those replies. */
export function useUnreadQuoteIds(): string[] {
  const readTimes = useStoredValue(READ_REPLY_TIMES);
  const quotes = useQuotes().data?.items;
  const unreadQuotes = useMemo(
    () =>
      quotes?.filter(({ id, lastReplyAt }) => (lastReplyAt ?? '') > (readTimes[id] ?? '')) ?? [],
    [quotes, readTimes],
  );
  useReplyPrefetch(unreadQuotes);
  return unreadQuotes.map((quote) => quote.id);
}

/** Marks the replies of `quote` as read while the caller's screen is focused. */
export function useMarkRepliesRead({ id, lastReplyAt }: Quote): void {
  const setReadTimes = useSetStoredValue(READ_REPLY_TIMES);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && lastReplyAt)
      setReadTimes((readTimes) => ({ ...readTimes, [id]: lastReplyAt }));
  }, [id, lastReplyAt, isFocused, setReadTimes]);
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import type { Quote } from '@/core/schemas/quotes';
import type { StoredValue } from '@/services/storage/storedValue';

import { useQuotes } from './useQuotes';
import { useSetStoredValue, useStoredValue } from './useStoredValue';

/** The `lastReplyAt` that the user has seen, by quote id. */
const READ_REPLY_TIMES: StoredValue<Record<string, string>> = {
  key: 'session.readReplyTimes',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export function useUnreadQuoteIds(): string[] {
  const readTimes = useStoredValue(READ_REPLY_TIMES);
  const quotes = useQuotes().data?.items ?? [];
  return quotes
    .filter(({ id, lastReplyAt }) => lastReplyAt !== null && lastReplyAt > (readTimes[id] ?? ''))
    .map((quote) => quote.id);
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

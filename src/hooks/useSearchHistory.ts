import { useCallback } from 'react';
import { z } from 'zod';

import { addHistoryEntry, historyEntrySchema, type HistoryEntry } from '@/core/searchHistory';
import type { SearchInput } from '@/core/searchInput';
import type { StoredValue } from '@/services/storage/storedValue';

import { useSetStoredValue, useStoredValue } from './useStoredValue';

const SEARCH_HISTORY: StoredValue<HistoryEntry[]> = {
  key: 'device.searchHistory',
  schema: z.array(historyEntrySchema),
  defaultValue: [],
};

export function useSearchHistory(): { entries: HistoryEntry[]; clearHistory(): void } {
  const setEntries = useSetStoredValue(SEARCH_HISTORY);
  return { entries: useStoredValue(SEARCH_HISTORY), clearHistory: () => setEntries([]) };
}

/** Returns a function to call when the user submits a search or opens one of its results. */
export function useRecordSearch(): (input: Pick<SearchInput, 'text' | 'mode'>) => void {
  const setEntries = useSetStoredValue(SEARCH_HISTORY);
  return useCallback(
    ({ text, mode }) => {
      const entry = { query: text.trim(), mode, at: new Date().toISOString() };
      setEntries((entries) => addHistoryEntry(entries, entry));
    },
    [setEntries],
  );
}

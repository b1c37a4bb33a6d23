import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { timestampSchema } from './schemas/common';
import { searchModeSchema } from './schemas/search';
import { getSearchTerms, normalizeQuery } from './searchInput';

const MAX_HISTORY_LENGTH = 20;

export const historyEntrySchema = z.object({
  query: z.string(),
  mode: searchModeSchema,
  at: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Two entries with the same key are the same search, however each was spelled. */
export function getHistoryKey({ query, mode }: HistoryEntry): string {
  return `${mode}:${normalizeQuery(query, mode)}`;
}

/** Returns `entries` with `entry` first. A query that cannot be searched is not added. */
export function addHistoryEntry(entries: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  if (!getSearchTerms({ text: entry.query, mode: entry.mode, category: null })) return entries;
  return uniqBy([entry, ...entries], getHistoryKey).slice(0, MAX_HISTORY_LENGTH);
}

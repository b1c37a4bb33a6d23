import { z } from 'zod';

import { getBarcodeError, normalizePartNumber } from './partNumber';
import { categorySchema } from './schemas/parts';
import { searchModeSchema } from './schemas/search';
import { normalizeText } from './text';

export const searchInputSchema = z.object({
  text: z.string(),
  mode: searchModeSchema,
  /** The category tile that is open. Text in the query box takes precedence over it. */
  category: categorySchema.nullable(),
});
export type SearchInput = z.infer<typeof searchInputSchema>;

export const EMPTY_SEARCH: SearchInput = { text: '', mode: 'name', category: null };

export type SearchTerms =
  { q: string; mode: SearchInput['mode'] } | { category: NonNullable<SearchInput['category']> };

export function normalizeQuery(text: string, mode: SearchInput['mode']): string {
  return mode === 'name' ? normalizeText(text) : normalizePartNumber(text);
}

/** Returns the parameters of `GET /parts` for `input`, or null when there is nothing to search. */
export function getSearchTerms({ text, mode, category }: SearchInput): SearchTerms | null {
  const q = normalizeQuery(text, mode);
  if (q === '') return category ? { category } : null;
  return mode === 'barcode' && getBarcodeError(q) ? null : { q, mode };
}

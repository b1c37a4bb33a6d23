import type { Database } from '../db/database';
import { getNumberKey } from '../search/analysis/numberKeys';

/** Returns the stored key that differs from `key` only in case, or else `key`. */
type SpellingResolver = (key: string) => string;

/** The query reads the whole table, and both tables are small. */
export function createIdSpellingResolver(
  { $client }: Database,
  tableName: 'stores' | 'branches',
): SpellingResolver {
  const query = $client
    .prepare<[string], string>(`SELECT id FROM ${tableName} WHERE id = ? COLLATE NOCASE`)
    .pluck();
  return (id) => query.get(id) ?? id;
}

/** The search index narrows the parts to compare. A SKU that it lacks keeps its first spelling. */
export function createSkuSpellingResolver({ $client }: Database): SpellingResolver {
  const query = $client
    .prepare<[string, string], string>(
      `SELECT sku FROM search_numbers JOIN parts ON row_id = part_row_id
      WHERE key = ? AND sku = ? COLLATE NOCASE`,
    )
    .pluck();
  const spellings = new Map<string, string>();

  return (sku) => {
    const spelling = spellings.get(sku.toUpperCase()) ?? query.get(getNumberKey(sku), sku) ?? sku;
    spellings.set(sku.toUpperCase(), spelling);
    return spelling;
  };
}

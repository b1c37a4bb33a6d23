import orderBy from 'lodash/orderBy';
import type { z } from 'zod';

import { DAY_MS } from '@/core/time';

import type { DeviceStore, StorageKey } from './deviceStore';
import { parseStoredText } from './storedValue';

const MEGABYTE = 1024 * 1024;
/** Android cannot read an AsyncStorage row of more than about 2 MB. */
const MAX_ROW_BYTES = MEGABYTE;

export interface CachePolicy {
  keyPrefix: StorageKey;
  maxAgeMs: number;
  maxBytes: number;
}

/** Searches, parts, cities, makes and store counts. */
export const CATALOGUE_CACHE: CachePolicy = {
  keyPrefix: 'session.catalogue.',
  maxAgeMs: DAY_MS,
  maxBytes: 4 * MEGABYTE,
};

/** The guest's own records. They have their own budget, so that searches never evict them. */
export const RECORD_CACHE: CachePolicy = {
  keyPrefix: 'session.records.',
  maxAgeMs: Infinity,
  maxBytes: MEGABYTE,
};

interface CachedResponse<Data> {
  data: Data;
  savedAt: number;
}

// A row is "<savedAt> <JSON>", so that eviction reads its time without parsing the JSON.
function splitRow(row: string): { savedAt: number; json: string } {
  const separatorIndex = row.indexOf(' ');
  return { savedAt: Number(row.slice(0, separatorIndex)) || 0, json: row.slice(separatorIndex) };
}

/** The UTF-16 size, which for Arabic and Latin text is no less than the UTF-8 size on disk. */
function getByteCount(row: string): number {
  return row.length * 2;
}

export function isExpired(policy: CachePolicy, savedAt: number, nowMs: number): boolean {
  return nowMs - savedAt > policy.maxAgeMs;
}

/** Returns undefined when the response is absent, expired or corrupt. */
export function readCachedResponse<Data>(
  store: DeviceStore,
  policy: CachePolicy,
  cacheKey: string,
  schema: z.ZodType<Data>,
): CachedResponse<Data> | undefined {
  const row = store.getText(`${policy.keyPrefix}${cacheKey}`);
  if (row === undefined) return undefined;
  const { savedAt, json } = splitRow(row);
  if (isExpired(policy, savedAt, Date.now())) return undefined;
  const data = parseStoredText<Data | undefined>(json, { schema, defaultValue: undefined });
  return data === undefined ? undefined : { data, savedAt };
}

/** Removes the expired responses, and the oldest ones past `policy.maxBytes`. */
export function evictCachedResponses(store: DeviceStore, policy: CachePolicy): Promise<void> {
  const entries = store.listKeys(policy.keyPrefix).map((key) => {
    const row = store.getText(key) ?? '';
    return { key, savedAt: splitRow(row).savedAt, byteCount: getByteCount(row) };
  });
  const evictedKeys: StorageKey[] = [];
  let totalByteCount = 0;
  for (const { key, savedAt, byteCount } of orderBy(entries, 'savedAt', 'desc')) {
    totalByteCount += byteCount;
    if (totalByteCount > policy.maxBytes || isExpired(policy, savedAt, Date.now())) {
      evictedKeys.push(key);
    }
  }
  return store.removeKeys(evictedKeys);
}

export async function writeCachedResponse(
  store: DeviceStore,
  policy: CachePolicy,
  cacheKey: string,
  { data, savedAt }: CachedResponse<unknown>,
): Promise<void> {
  const row = `${savedAt} ${JSON.stringify(data)}`;
  if (getByteCount(row) > MAX_ROW_BYTES) return;
  await Promise.all([
    store.setText(`${policy.keyPrefix}${cacheKey}`, row),
    evictCachedResponses(store, policy),
  ]);
}

import { z } from 'zod';

import { HOUR_MS } from '@/core/time';

import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { openDeviceStore } from '../deviceStore';
import {
  CATALOGUE_CACHE,
  readCachedResponse,
  RECORD_CACHE,
  writeCachedResponse,
} from '../responseCache';

/** Holds two of the 40-character responses below. */
const SMALL_CACHE = { ...CATALOGUE_CACHE, maxBytes: 250 };
const TEXT = 'x'.repeat(40);

let rows;
let store;

beforeEach(async () => {
  rows = new Map();
  store = await openDeviceStore(createMemoryStorage(rows));
});

function writeResponse(key, { policy = SMALL_CACHE, data = TEXT, ageMs = 0 } = {}) {
  return writeCachedResponse(store, policy, key, { data, savedAt: Date.now() - ageMs });
}

function readResponse(key, policy = SMALL_CACHE) {
  return readCachedResponse(store, policy, key, z.string())?.data;
}

it.each([
  [23, TEXT],
  [25, undefined],
])('a response that is %d hours old reads as %j', async (ageHours, expected) => {
  await writeResponse('key', {
    policy: { ...SMALL_CACHE, maxAgeMs: Infinity },
    ageMs: ageHours * HOUR_MS,
  });

  expect(readResponse('key')).toBe(expected);
});

it('evicts the oldest response past maxBytes', async () => {
  await writeResponse('middle', { ageMs: 1000 });
  await writeResponse('oldest', { ageMs: 2000 });

  await writeResponse('newest');

  expect([...rows.keys()]).toEqual(['session.catalogue.middle', 'session.catalogue.newest']);
});

it('never evicts a record for searches', async () => {
  await writeResponse('vehicles', { policy: RECORD_CACHE, ageMs: 100 * HOUR_MS });

  for (const key of ['first', 'second', 'third']) await writeResponse(key);

  expect(readResponse('vehicles', RECORD_CACHE)).toBe(TEXT);
});

it('stores no row that Android could not read back', async () => {
  await writeResponse('key', { policy: CATALOGUE_CACHE, data: 'x'.repeat(1_100_000) });

  expect(rows.size).toBe(0);
});

it.each(['', 'garbage', `${Date.now()} {"cut`, `${Date.now()} 42`])(
  'ignores the corrupt row %#',
  async (row) => {
    await store.setText('session.catalogue.key', row);

    expect(readResponse('key')).toBeUndefined();
  },
);

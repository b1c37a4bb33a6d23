import { setTimeout as delay } from 'node:timers/promises';

import type { Database } from '../db/database';

const CHECKPOINT_RETRY_DELAY_MS = 100;
/** VACUUM blocks the event loop. A pause of 9 times its duration caps it at 10% of the time. */
const PAUSE_FACTOR = 9;

/** Returns false, without waiting, while another connection such as a backup reads from the log. */
function tryTruncateLog({ $client: client }: Database): boolean {
  const busyTimeoutMs = client.pragma('busy_timeout', { simple: true });
  client.pragma('busy_timeout = 0');
  try {
    const isBusy = client.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
    return !isBusy;
  } finally {
    client.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}

/**
 * Returns a function that resolves once the files of `database` hold no byte of what was deleted
 * or overwritten before the call. Calls that wait together share one VACUUM.
 *
 * `secure_delete` is not enough: it misses the stale copies that SQLite leaves in a page's unused
 * space when it moves rows between pages.
 */
export function createCompactor(database: Database): () => Promise<void> {
  let scheduledVacuum: Promise<void> | undefined;
  let earliestStartTime = 0;

  async function vacuumAfterPause(): Promise<void> {
    await delay(Math.max(0, earliestStartTime - performance.now()));
    scheduledVacuum = undefined;
    const startTime = performance.now();
    database.$client.exec('VACUUM');
    const endTime = performance.now();
    earliestStartTime = endTime + (endTime - startTime) * PAUSE_FACTOR;
  }

  return async () => {
    scheduledVacuum ??= vacuumAfterPause();
    await scheduledVacuum;
    while (!tryTruncateLog(database)) await delay(CHECKPOINT_RETRY_DELAY_MS);
  };
}

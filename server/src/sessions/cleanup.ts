import { HOUR_MS } from '@/core/time';

import { createCompactor } from './compaction';
import type { Dependencies } from '../dependencies';
import { createMediaRepository } from '../media/repository';

const CLEANUP_INTERVAL_MS = HOUR_MS;

/**
 * Removes expired uploads and finishes interrupted deletions, now and then every hour. Resolves
 * after the first run. A failed run is logged, and the next one repeats its work.
 */
export async function startGuestDataCleanup(dependencies: Dependencies): Promise<void> {
  const mediaRepository = createMediaRepository(dependencies);
  const compactDatabase = createCompactor(dependencies.guests);

  async function runCleanup(): Promise<void> {
    try {
      mediaRepository.removeExpiredUploads();
      await mediaRepository.removeOrphanFiles();
      await compactDatabase();
    } catch (error) {
      dependencies.logger.error(error, 'guest data cleanup failed');
    }
  }

  await runCleanup();
  setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
}

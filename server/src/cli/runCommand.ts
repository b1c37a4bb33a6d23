import { readConfig } from '../config';
import type { Database } from '../db/database';
import { getStorageFailure } from '../db/storageFailure';
import { closeDependencies, openDependencies, type Dependencies } from '../dependencies';

const LOCK_TIMEOUT_MS = 3000;

/** Runs `command` on the databases that the environment selects, and closes them afterwards. */
export async function runCommand(
  command: (dependencies: Dependencies) => void | Promise<void>,
): Promise<void> {
  const dependencies = openDependencies(readConfig(process.env));
  // Unlike the server, a command has nothing else to do while another process writes.
  dependencies.catalogue.$client.pragma(`busy_timeout = ${LOCK_TIMEOUT_MS}`);
  try {
    await command(dependencies);
  } finally {
    truncateLog(dependencies.catalogue);
    closeDependencies(dependencies);
  }
}

/** The write-ahead log of an import, even a failed one, stays on disk while the server runs. */
function truncateLog(database: Database): void {
  try {
    database.$client.pragma('wal_checkpoint(TRUNCATE)');
  } catch (error) {
    // On a full disk, what was committed stays safe in the log.
    if (!getStorageFailure(error as Error)) throw error;
  }
}

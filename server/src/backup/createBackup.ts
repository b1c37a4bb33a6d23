import { chmodSync, existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import difference from 'lodash/difference';

import { writeManifest } from './manifest';
import { version } from '../../package.json';
import { getDatabasePath, runOnDatabaseFile, type DatabaseName } from '../db/database';
import { createMediaFiles } from '../media/files';

interface PhotoCounts {
  photoCount: number;
  /** Photos that the database lists, but whose files were not in the data directory. */
  missingPhotoCount: number;
}

/**
 * Copies the databases and photos of a data directory, which may be in use, into an empty or new
 * `backupDirectory`. It applies no migration, so a new release can back up before its upgrade.
 */
export function createBackup(dataDirectory: string, backupDirectory: string): PhotoCounts {
  if (!existsSync(getDatabasePath(dataDirectory, 'guests'))) {
    throw new Error(`DATA_DIRECTORY must hold Samoola's databases, received ${dataDirectory}`);
  }
  mkdirSync(backupDirectory, { recursive: true });
  if (readdirSync(backupDirectory).length > 0) {
    throw new Error(`The backup directory must be empty or new, received ${backupDirectory}`);
  }
  chmodSync(backupDirectory, 0o700);
  try {
    const photoCounts = copyGuestData(dataDirectory, backupDirectory);
    // Replies refer to branches, which are never deleted, so the later copy holds all of them.
    copyDatabase(dataDirectory, backupDirectory, 'catalogue');
    const createdAt = new Date().toISOString();
    writeManifest(backupDirectory, { createdAt, version, photoCount: photoCounts.photoCount });
    return photoCounts;
  } catch (error) {
    for (const name of readdirSync(backupDirectory)) {
      rmSync(join(backupDirectory, name), { recursive: true });
    }
    throw error;
  }
}

/** VACUUM INTO reads one snapshot and blocks no writer. */
function copyDatabase(dataDirectory: string, backupDirectory: string, name: DatabaseName): void {
  const copyPath = getDatabasePath(backupDirectory, name);
  rmSync(copyPath, { force: true });
  runOnDatabaseFile(dataDirectory, name, (client) => client.prepare('VACUUM INTO ?').run(copyPath));
}

function listPhotoKeys(directory: string): string[] {
  return runOnDatabaseFile(directory, 'guests', (client) =>
    client.prepare<[], string>('SELECT key FROM media').pluck().all(),
  );
}

/** Copies the guests' database with exactly the photos that the copy lists. */
function copyGuestData(dataDirectory: string, backupDirectory: string): PhotoCounts {
  const liveFiles = createMediaFiles(dataDirectory);
  const backupFiles = createMediaFiles(backupDirectory);
  let copiedKeys: string[] = [];
  let missingKeys: string[];

  // A guest can delete a photo between the two copies. The database is then copied again.
  do {
    copyDatabase(dataDirectory, backupDirectory, 'guests');
    const keys = listPhotoKeys(backupDirectory);
    for (const key of difference(copiedKeys, keys)) backupFiles.removePhoto(key);
    missingKeys = [];
    for (const key of difference(keys, copiedKeys)) {
      const full = liveFiles.readPhoto(key, 'full');
      const thumbnail = liveFiles.readPhoto(key, 'thumbnail');
      if (full && thumbnail) backupFiles.writePhoto(key, { full, thumbnail });
      else missingKeys.push(key);
    }
    copiedKeys = difference(keys, missingKeys);
  } while (difference(missingKeys, listPhotoKeys(dataDirectory)).length > 0);

  return { photoCount: copiedKeys.length, missingPhotoCount: missingKeys.length };
}

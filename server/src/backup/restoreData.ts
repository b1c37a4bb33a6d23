import { cpSync, existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import type Sqlite from 'better-sqlite3';

import { readManifest, type BackupManifest } from './manifest';
import {
  assertKnownSchema,
  DATABASE_NAMES,
  getDatabasePath,
  runOnDatabaseFile,
  type DatabaseName,
} from '../db/database';
import { getStorageFailure } from '../db/storageFailure';
import { MEDIA_DIRECTORY_NAME } from '../media/files';
import { PHOTO_SIZES } from '../media/photoEncoder';

const STAGING_DIRECTORY_NAME = 'restore.tmp';
const ENTRY_NAMES = [
  MEDIA_DIRECTORY_NAME,
  ...DATABASE_NAMES.map((name) => getDatabasePath('', name)),
];

/** Copies and checks the whole backup before it replaces anything in `dataDirectory`. */
export function restoreData(
  backupDirectory: string,
  dataDirectory: string,
  { overwrite = false }: { overwrite?: boolean } = {},
): BackupManifest {
  const manifest = readManifest(backupDirectory);
  if (!overwrite && ENTRY_NAMES.some((name) => existsSync(join(dataDirectory, name)))) {
    throw new Error(`${dataDirectory} already holds data. Pass --overwrite to replace it.`);
  }
  const stagingDirectory = join(dataDirectory, STAGING_DIRECTORY_NAME);
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory, { recursive: true, mode: 0o700 });
  try {
    for (const name of ENTRY_NAMES) {
      cpSync(join(backupDirectory, name), join(stagingDirectory, name), { recursive: true });
    }
    assertAllPhotos(stagingDirectory, manifest);
    for (const name of DATABASE_NAMES) {
      assertUsableDatabase(stagingDirectory, name);
      assertClosedDatabase(dataDirectory, name);
    }
    for (const name of ENTRY_NAMES) {
      replaceEntry(join(stagingDirectory, name), join(dataDirectory, name));
    }
  } finally {
    rmSync(stagingDirectory, { recursive: true });
  }
  return manifest;
}

function assertAllPhotos(directory: string, { photoCount }: BackupManifest): void {
  const expectedCount = photoCount * PHOTO_SIZES.length;
  const fileCount = readdirSync(join(directory, MEDIA_DIRECTORY_NAME)).length;
  if (fileCount < expectedCount) {
    throw new Error(`The backup must hold ${expectedCount} photo files, found ${fileCount}`);
  }
}

function assertUsableDatabase(directory: string, name: DatabaseName): void {
  runOnDatabaseFile(directory, name, (client) => {
    if (!isIntact(client)) throw new Error(`The backup's ${name} database is damaged`);
    assertKnownSchema(client, name);
  });
}

function isIntact(client: Sqlite.Database): boolean {
  try {
    // SQLite reads an empty file as a valid database.
    const isEmpty = client.pragma('page_count', { simple: true }) === 0;
    return !isEmpty && client.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    return false;
  }
}

/** Each connection in WAL mode holds a shared lock until it closes, even while it is idle. */
function assertClosedDatabase(dataDirectory: string, name: DatabaseName): void {
  try {
    runOnDatabaseFile(dataDirectory, name, (client) =>
      client.exec('PRAGMA busy_timeout = 0; PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE'),
    );
  } catch (error) {
    // Any other error is a missing or damaged database, which is what a restore replaces.
    if (getStorageFailure(error as Error)?.code === 'database_busy') {
      throw new Error(`${dataDirectory} is in use. Stop the server and any import first.`);
    }
  }
}

function replaceEntry(sourcePath: string, targetPath: string): void {
  // SQLite would apply a leftover write-ahead log to the restored database.
  for (const suffix of ['', '-wal', '-shm']) {
    rmSync(targetPath + suffix, { recursive: true, force: true });
  }
  renameSync(sourcePath, targetPath);
}

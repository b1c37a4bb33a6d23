import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = join(__dirname, '..', '..', 'migrations');
/** A large import grows the write-ahead log, which SQLite later truncates to this size. */
const WAL_SIZE_LIMIT_BYTES = 16 * 1024 * 1024;

/** An import holds the catalogue's write lock for long, so guests' data has a file of its own. */
export const DATABASE_NAMES = ['catalogue', 'guests'] as const;
export type DatabaseName = (typeof DATABASE_NAMES)[number];
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export function getDatabasePath(dataDirectory: string, name: DatabaseName): string {
  return join(dataDirectory, `${name}.sqlite`);
}

/** Opens `<dataDirectory>/<name>.sqlite`, creating it if needed, and applies its migrations. */
export function openDatabase(dataDirectory: string, name: DatabaseName): Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const client = new Sqlite(getDatabasePath(dataDirectory, name));
  assertKnownSchema(client, name);
  client.pragma('journal_mode = WAL');
  client.pragma(`journal_size_limit = ${WAL_SIZE_LIMIT_BYTES}`);
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');
  // Overwrites deleted and replaced rows with zeros, so that no personal data stays in free space.
  if (name === 'guests') client.pragma('secure_delete = ON');
  const database = drizzle({ client, casing: 'snake_case' });
  migrate(database, { migrationsFolder: join(MIGRATIONS_DIRECTORY, name) });
  // Waiting for an import's lock would block the event loop, so a write fails at once instead.
  if (name === 'catalogue') client.pragma('busy_timeout = 0');
  return database;
}

/** Runs `action` on a connection of its own to an existing database, without migrating it. */
export function runOnDatabaseFile<Result>(
  directory: string,
  name: DatabaseName,
  action: (client: Sqlite.Database) => Result,
): Result {
  const client = new Sqlite(getDatabasePath(directory, name), { fileMustExist: true });
  try {
    return action(client);
  } finally {
    client.close();
  }
}

/** Throws when the database has a migration that is later than all of this release's. */
export function assertKnownSchema(client: Sqlite.Database, name: DatabaseName): void {
  if (!client.prepare("SELECT 1 FROM sqlite_schema WHERE name = '__drizzle_migrations'").get()) {
    return;
  }
  const migrations = readMigrationFiles({ migrationsFolder: join(MIGRATIONS_DIRECTORY, name) });
  const latestTime = Math.max(...migrations.map((migration) => migration.folderMillis));
  if (client.prepare('SELECT 1 FROM __drizzle_migrations WHERE created_at > ?').get(latestTime)) {
    throw new Error(
      `The ${name} database was written by a newer release of Samoola. ` +
        'Run that release, or restore a backup from before the upgrade.',
    );
  }
}

import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

const MIGRATIONS_DIRECTORY = join(__dirname, '..', '..', 'migrations');

/** An import holds the catalogue's write lock for long, so guests' data has a file of its own. */
export type DatabaseName = 'catalogue' | 'guests';
export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Opens `<dataDirectory>/<name>.sqlite`, creating it if needed, and applies its migrations. */
export function openDatabase(dataDirectory: string, name: DatabaseName): Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const client = new Sqlite(join(dataDirectory, `${name}.sqlite`));
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');
  // Overwrites deleted and replaced rows with zeros, so that no personal data stays in free space.
  if (name === 'guests') client.pragma('secure_delete = ON');
  const database = drizzle({ client, casing: 'snake_case' });
  migrate(database, { migrationsFolder: join(MIGRATIONS_DIRECTORY, name) });
  return database;
}

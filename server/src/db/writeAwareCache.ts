import type { Database } from './database';

/** Returns a function that calls `loadValue` again only after a write to `database`. */
export function cacheUntilWrite<Value>(database: Database, loadValue: () => Value): () => Value {
  // data_version counts other connections' commits, and total_changes() this connection's writes.
  const dataVersionQuery = database.$client.prepare('PRAGMA data_version').pluck();
  const changeCountQuery = database.$client.prepare('SELECT total_changes()').pluck();
  let entry: { version: string; value: Value } | undefined;

  return () => {
    const version = `${dataVersionQuery.get()}:${changeCountQuery.get()}`;
    if (entry?.version !== version) entry = { version, value: loadValue() };
    return entry.value;
  };
}

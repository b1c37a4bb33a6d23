import type { z } from 'zod';

import type { DeviceStore, StorageKey } from './deviceStore';

/** Describes one JSON value in the device storage. */
export interface StoredValue<Value> {
  key: StorageKey;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Returns `defaultValue` when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredText<Value>(
  text: string | undefined,
  { schema, defaultValue }: Omit<StoredValue<Value>, 'key'>,
): Value {
  if (text === undefined) return defaultValue;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return defaultValue;
  }
}

export function readValue<Value>(store: DeviceStore, storedValue: StoredValue<Value>): Value {
  return parseStoredText(store.getText(storedValue.key), storedValue);
}

export function writeValue<Value>(
  store: DeviceStore,
  storedValue: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return store.setText(storedValue.key, JSON.stringify(value));
}

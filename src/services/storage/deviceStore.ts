import { createEventChannel } from '../eventChannel';
import type { KeyValueStorage } from '../types';

/**
 * A key's prefix decides how long its value is kept:
 * - `session.` until the guest session ends, by log out, expiry or deletion
 * - `device.` until the user deletes the session data
 * - `app.` always
 */
export type StorageKey = `${'session' | 'device' | 'app'}.${string}`;

/** An in-memory copy of the device storage, so that screens read it synchronously. */
export interface DeviceStore {
  listKeys(prefix: StorageKey): StorageKey[];
  getText(key: StorageKey): string | undefined;
  /** Changes the copy at once. Rejects when the storage does. */
  setText(key: StorageKey, text: string): Promise<void>;
  removeKeys(keys: StorageKey[]): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export async function openDeviceStore(storage: KeyValueStorage): Promise<DeviceStore> {
  const texts = new Map<StorageKey, string>();
  const changes = createEventChannel();

  // Rows are read one by one: multiGet fails as a whole when one row is unreadable.
  const storedKeys = (await storage.getAllKeys()) as StorageKey[];
  await Promise.all(
    storedKeys.map(async (key) => {
      const text = await storage.getItem(key).catch(() => null);
      texts.set(key, text ?? '');
    }),
  );

  return {
    listKeys: (prefix) => [...texts.keys()].filter((key) => key.startsWith(prefix)),
    getText: (key) => texts.get(key),
    setText(key, text) {
      texts.set(key, text);
      changes.emit();
      return storage.setItem(key, text);
    },
    async removeKeys(keys) {
      if (keys.length === 0) return;
      for (const key of keys) texts.delete(key);
      changes.emit();
      await storage.multiRemove(keys).catch((error: unknown) => {
        // The keys stay listed, without their values, so that the next removal finds them.
        for (const key of keys) if (!texts.has(key)) texts.set(key, '');
        throw error;
      });
    },
    subscribe: changes.subscribe,
  };
}

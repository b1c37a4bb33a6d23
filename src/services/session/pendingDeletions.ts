import type { AxiosInstance } from 'axios';
import union from 'lodash/union';
import without from 'lodash/without';
import { z } from 'zod';

import { toApiError } from '../api/apiError';
import type { DeviceStore } from '../storage/deviceStore';
import { readValue, writeValue, type StoredValue } from '../storage/storedValue';

/** Tokens of the sessions whose deletion the server has not confirmed. They serve nothing else. */
export const PENDING_DELETIONS: StoredValue<string[]> = {
  key: 'app.pendingDeletions',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function addPendingDeletion(store: DeviceStore, token: string): Promise<void> {
  return writeValue(store, PENDING_DELETIONS, union(readValue(store, PENDING_DELETIONS), [token]));
}

function removePendingDeletion(store: DeviceStore, token: string): Promise<void> {
  const tokens = without(readValue(store, PENDING_DELETIONS), token);
  return tokens.length > 0
    ? writeValue(store, PENDING_DELETIONS, tokens)
    : store.removeKeys([PENDING_DELETIONS.key]);
}

async function requestDeletion(client: AxiosInstance, token: string): Promise<boolean> {
  try {
    const headers = { Authorization: `Bearer ${token}` };
    const { status } = await client.delete('/sessions/me', { headers });
    // A captive portal answers 200 to anything.
    return status === 204;
  } catch (error) {
    // The server no longer knows the token: an earlier request succeeded and its response was lost.
    return toApiError(error).code === 'unauthorized';
  }
}

/** Sends each pending deletion with its own token. Resolves with true when none remains. */
export async function sendPendingDeletions(
  store: DeviceStore,
  client: AxiosInstance,
): Promise<boolean> {
  for (const token of readValue(store, PENDING_DELETIONS)) {
    if (await requestDeletion(client, token)) await removePendingDeletion(store, token);
  }
  return readValue(store, PENDING_DELETIONS).length === 0;
}

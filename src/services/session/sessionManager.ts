import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import noop from 'lodash/noop';

import { createHttpClient } from '../api/apiClient';
import type { ApiError } from '../api/apiError';
import type { ConnectionMonitor } from '../api/connectionMonitor';
import { createEventChannel } from '../eventChannel';
import type { DeviceStore, StorageKey } from '../storage/deviceStore';
import { readValue } from '../storage/storedValue';
import type { Services } from '../types';
import { CREDENTIALS, openGuestSession } from './guestSession';
import { addPendingDeletion, PENDING_DELETIONS, sendPendingDeletions } from './pendingDeletions';

const DELETION_RETRY_INTERVAL_MS = 30_000;

export type SessionEvent =
  | 'expired'
  | 'loggedOut'
  | 'deviceErased'
  | 'deletionConfirmed'
  | 'deletionPending'
  | 'pendingDeletionConfirmed';

export interface SessionManager {
  /** Returns the client of the current session. Each session has its own. */
  getApi(): AxiosInstance;
  subscribe(listener: (event: SessionEvent) => void): () => void;
  /** A deletion that is resumed at launch can end before the first screen subscribes. */
  getLastEvent(): SessionEvent | undefined;
  /** Drops the token and the session's data on the device. The server keeps its records. */
  logOut(): Promise<void>;
  /** Erases the device at once, then asks the server. Rejects only when the device fails. */
  deleteSessionData(): Promise<void>;
  /** Continues a deletion that the server has not confirmed. Resolves with true if none remains. */
  resumeDeletion(): Promise<boolean>;
  dispose(): void;
}

interface SessionManagerOptions {
  services: Services;
  store: DeviceStore;
  queryClient: QueryClient;
  connectionMonitor: ConnectionMonitor;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { services, store, queryClient, connectionMonitor } = options;
  const events = createEventChannel<SessionEvent>();
  const deletionClient = createHttpClient(services.apiUrl);
  let session = openGuestSession(services, store, handleSettledRequest);
  let lastEvent: SessionEvent | undefined;
  // False from an expiry to the next success, or a proxy that drops every token would cause a loop.
  let canExpire = true;
  const retryTimer = setInterval(() => resumeDeletion().catch(noop), DELETION_RETRY_INTERVAL_MS);
  events.subscribe((event) => (lastEvent = event));

  function handleSettledRequest(error?: ApiError): void {
    connectionMonitor.reportOutcome(error);
    if (!error) canExpire = true;
    if (error?.code !== 'unauthorized' || !canExpire) return;
    canExpire = false;
    // If the token cannot be removed, it expires again at the next start.
    replaceSession('expired', ['session.']).catch(noop);
  }

  /** Nothing is awaited before the event, so no request or render sees half of the change. */
  async function replaceSession(event: SessionEvent, keyPrefixes: StorageKey[]): Promise<void> {
    session.close();
    queryClient.clear();
    const keyRemoval = store.removeKeys(keyPrefixes.flatMap(store.listKeys));
    session = openGuestSession(services, store, handleSettledRequest);
    events.emit(event);
    await Promise.all([keyRemoval, services.photos.clearImageCache()]);
  }

  function eraseDevice(): Promise<void> {
    services.photos.deleteAllPhotos();
    return replaceSession('deviceErased', ['device.', 'session.']);
  }

  async function deleteSessionData(): Promise<void> {
    const token = readValue(store, CREDENTIALS)?.token;
    // A full storage must not prevent the deletion: the in-memory copy has the token.
    if (token) await addPendingDeletion(store, token).catch(noop);
    await eraseDevice();
    if (await sendPendingDeletions(store, deletionClient)) return events.emit('deletionConfirmed');
    // If the storage was full, the erasure has freed space for the token.
    if (token) await addPendingDeletion(store, token);
    events.emit('deletionPending');
  }

  async function resumeDeletion(): Promise<boolean> {
    const pendingTokens = readValue(store, PENDING_DELETIONS);
    if (pendingTokens.length === 0) return true;
    const token = readValue(store, CREDENTIALS)?.token;
    // The app was killed after it recorded the deletion and before it erased the device.
    if (token && pendingTokens.includes(token)) await eraseDevice();
    const isConfirmed = await sendPendingDeletions(store, deletionClient);
    if (isConfirmed) events.emit('pendingDeletionConfirmed');
    return isConfirmed;
  }

  return {
    getApi: () => session.api,
    subscribe: events.subscribe,
    getLastEvent: () => lastEvent,
    logOut: () => replaceSession('loggedOut', ['session.']),
    deleteSessionData,
    resumeDeletion,
    dispose() {
      clearInterval(retryTimer);
      session.close();
    },
  };
}

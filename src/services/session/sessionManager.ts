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

export type SessionEvent =
  'expired' | 'loggedOut' | 'deviceErased' | 'deletionPending' | 'deletionConfirmed';

export interface SessionManager {
  /** Returns the client of the current session. Each session has its own. */
  getApi(): AxiosInstance;
  subscribe(listener: (event: SessionEvent) => void): () => void;
  /** Drops the token and the session's data on the device. The server keeps its records. */
  logOut(): Promise<void>;
  /** Erases the device at once, then asks the server. Rejects only when the device fails. */
  deleteSessionData(): Promise<void>;
  /** Continues a deletion that the server has not confirmed, if there is one. */
  resumeDeletion(): Promise<void>;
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

  function handleSettledRequest(error?: ApiError): void {
    connectionMonitor.reportOutcome(error);
    // If the token cannot be removed, it expires again at the next start.
    if (error?.code === 'unauthorized') replaceSession('expired', ['session.']).catch(noop);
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

  async function deleteSessionData(): Promise<void> {
    const credentials = readValue(store, CREDENTIALS);
    if (credentials) await addPendingDeletion(store, credentials.token);
    services.photos.deleteAllPhotos();
    await replaceSession('deviceErased', ['device.', 'session.']);
    const isConfirmed = await sendPendingDeletions(store, deletionClient);
    events.emit(isConfirmed ? 'deletionConfirmed' : 'deletionPending');
  }

  async function resumeDeletion(): Promise<void> {
    const pendingTokens = readValue(store, PENDING_DELETIONS);
    if (pendingTokens.length === 0) return;
    const credentials = readValue(store, CREDENTIALS);
    // The app was killed after it recorded the deletion and before it erased the device.
    if (credentials && pendingTokens.includes(credentials.token)) return deleteSessionData();
    if (await sendPendingDeletions(store, deletionClient)) events.emit('deletionConfirmed');
  }

  return {
    getApi: () => session.api,
    subscribe: events.subscribe,
    logOut: () => replaceSession('loggedOut', ['session.']),
    deleteSessionData,
    resumeDeletion,
    dispose: () => session.close(),
  };
}

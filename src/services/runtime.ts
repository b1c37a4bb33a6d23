import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { AppState } from 'react-native';

import { createConnectionMonitor } from './api/connectionMonitor';
import { createQueryClient } from './api/queryClient';
import { createSessionManager, type SessionManager } from './session/sessionManager';
import { openDeviceStore, type DeviceStore } from './storage/deviceStore';
import { CATALOGUE_CACHE, evictCachedResponses } from './storage/responseCache';
import type { Services } from './types';

/** The objects that live as long as the app, built on the services that the entry point supplies. */
export interface Runtime {
  store: DeviceStore;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  dispose(): void;
}

/** Waits for the device storage only, never for the network. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const store = await openDeviceStore(services.storage);
  const queryClient = createQueryClient(store);
  const connectionMonitor = createConnectionMonitor(services);
  const sessionManager = createSessionManager({ services, store, queryClient, connectionMonitor });

  // A failure here is retried at the next start, reconnection or return to the foreground.
  function runMaintenance(): void {
    sessionManager.resumeDeletion().catch(noop);
    evictCachedResponses(store, CATALOGUE_CACHE).catch(noop);
  }

  runMaintenance();
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
    if (isOnline) runMaintenance();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') runMaintenance();
  });

  function disposeRuntime(): void {
    unsubscribeOnline();
    appStateSubscription.remove();
    sessionManager.dispose();
    connectionMonitor.dispose();
    queryClient.clear();
  }

  return { store, queryClient, sessionManager, dispose: disposeRuntime };
}

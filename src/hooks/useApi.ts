import type { AxiosInstance } from 'axios';
import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/providers/RuntimeProvider';

/**
 * Returns the client of the current session. A new session re-renders the caller, whose query then
 * finds the cache empty and fetches again.
 */
export function useApi(): AxiosInstance {
  const { sessionManager } = useRuntime();
  return useSyncExternalStore(sessionManager.subscribe, sessionManager.getApi);
}

import { onlineManager } from '@tanstack/react-query';

import type { Services } from '../types';
import { createHttpClient } from './apiClient';
import { toApiError, type ApiError } from './apiError';

const HEALTH_CHECK_TIMEOUT_MS = 5000;
const HEALTH_CHECK_INTERVAL_MS = 5000;

export interface ConnectionMonitor {
  /** Checks the connection when a request's outcome contradicts the current state. */
  reportOutcome(error?: ApiError): void;
  dispose(): void;
}

/**
 * Keeps TanStack Query's `onlineManager` true exactly while the API answers. Going online
 * refetches the stale queries, which is how the screens recover.
 */
export function createConnectionMonitor({ apiUrl, network }: Services): ConnectionMonitor {
  const client = createHttpClient(apiUrl);
  let healthRequest: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCheck(): void {
    clearTimeout(retryTimer);
    healthRequest?.abort();
    healthRequest = undefined;
  }

  function setOnline(isOnline: boolean): void {
    cancelCheck();
    onlineManager.setOnline(isOnline);
    if (!isOnline) retryTimer = setTimeout(checkHealth, HEALTH_CHECK_INTERVAL_MS);
  }

  async function checkHealth(): Promise<void> {
    if (healthRequest) return;
    healthRequest = new AbortController();
    const { signal } = healthRequest;
    const errorCode = await client
      .get('/health', { signal, timeout: HEALTH_CHECK_TIMEOUT_MS })
      .then(
        () => null,
        (error: unknown) => toApiError(error).code,
      );
    if (!signal.aborted) setOnline(errorCode !== 'unreachable');
  }

  function reportOutcome(error?: ApiError): void {
    const isReachable = error?.code !== 'unreachable';
    if (isReachable !== onlineManager.isOnline()) void checkHealth();
  }

  setOnline(true);
  const unsubscribe = network.subscribe((isConnected) =>
    isConnected ? reportOutcome() : setOnline(false),
  );

  return {
    reportOutcome,
    dispose() {
      unsubscribe();
      cancelCheck();
    },
  };
}

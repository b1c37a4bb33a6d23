import type { AxiosInstance } from 'axios';
import noop from 'lodash/noop';

import { credentialsSchema, type Credentials } from '@/core/schemas/sessions';

import { createHttpClient, createSessionClient } from '../api/apiClient';
import type { ApiError } from '../api/apiError';
import { readLanguage } from '../language';
import type { DeviceStore } from '../storage/deviceStore';
import { readValue, writeValue, type StoredValue } from '../storage/storedValue';
import type { Services } from '../types';

export const CREDENTIALS: StoredValue<Credentials | null> = {
  key: 'session.credentials',
  schema: credentialsSchema,
  defaultValue: null,
};

interface GuestSession {
  api: AxiosInstance;
  close(): void;
}

/** Continues the stored session. Without one, the first request that reaches the API creates it. */
export function openGuestSession(
  { apiUrl, locale }: Services,
  store: DeviceStore,
  onSettled: (error?: ApiError) => void,
): GuestSession {
  const controller = new AbortController();
  let pendingToken: Promise<string> | undefined;

  async function createSession(): Promise<string> {
    const { data } = await createHttpClient(apiUrl).post(
      '/sessions',
      { language: readLanguage(store, locale) },
      { signal: controller.signal },
    );
    const credentials = credentialsSchema.parse(data);
    // With a full storage the in-memory copy still serves searches until the app closes.
    await writeValue(store, CREDENTIALS, credentials).catch(noop);
    return credentials.token;
  }

  async function getToken(): Promise<string> {
    const credentials = readValue(store, CREDENTIALS);
    if (credentials) return credentials.token;
    // Concurrent requests share one POST /sessions.
    pendingToken ??= createSession().finally(() => (pendingToken = undefined));
    return pendingToken;
  }

  return {
    api: createSessionClient({ apiUrl, sessionSignal: controller.signal, getToken, onSettled }),
    close: () => controller.abort(),
  };
}

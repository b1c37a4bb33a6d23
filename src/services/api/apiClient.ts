import { create, type AxiosInstance } from 'axios';

import { ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Creates a client without a token. Its requests reject with `ApiError`. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats a parameter (a=1&a=2) instead of adding brackets to its name.
    paramsSerializer: { indexes: null },
  });
  client.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  return client;
}

interface SessionClientOptions {
  apiUrl: string;
  /** Aborted when the session ends. */
  sessionSignal: AbortSignal;
  getToken: () => Promise<string>;
  /** Called after each request of a live session, with its error if it failed. */
  onSettled: (error?: ApiError) => void;
}

/**
 * Creates the client of one guest session. Once that session has ended, the client sends nothing
 * and discards the responses still in flight. An old write therefore never gets the next session's
 * token, and an old response never reaches the cache.
 */
export function createSessionClient(options: SessionClientOptions): AxiosInstance {
  const client = createHttpClient(options.apiUrl);

  function assertSessionLive(): void {
    if (options.sessionSignal.aborted) throw new ApiError('unauthorized');
  }

  client.interceptors.request.use(async (config) => {
    assertSessionLive();
    config.headers.setAuthorization(`Bearer ${await options.getToken()}`);
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      assertSessionLive();
      options.onSettled();
      return response;
    },
    (error: ApiError) => {
      assertSessionLive();
      options.onSettled(error);
      throw error;
    },
  );
  return client;
}

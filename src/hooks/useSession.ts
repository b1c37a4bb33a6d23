import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sessionSchema, type Session, type SessionChanges } from '@/core/schemas/sessions';
import { useLanguage } from '@/providers/LanguageProvider';
import type { ApiError } from '@/services/api/apiError';
import { RECORD_CACHE } from '@/services/storage/responseCache';

import { useApi } from './useApi';
import { useResource, type Resource } from './useResource';

const SESSION_KEY = ['session'];

export function useSession(): Resource<Session> {
  return useResource({
    queryKey: SESSION_KEY,
    path: '/sessions/me',
    schema: sessionSchema,
    cachePolicy: RECORD_CACHE,
  });
}

export function useUpdateSession(): UseMutationResult<Session, ApiError, SessionChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await api.patch<Session>('/sessions/me', changes)).data,
    onSuccess(session) {
      // A read that started before the write would otherwise overwrite its result.
      void queryClient.cancelQueries({ queryKey: SESSION_KEY });
      queryClient.setQueryData(SESSION_KEY, session);
    },
    // If only the response was lost, the server holds values that the cache does not.
    onError: () => void queryClient.invalidateQueries({ queryKey: SESSION_KEY }),
  });
}

/** Creates the guest session at launch, and keeps its language equal to the app's. */
export function useSessionLanguageSync(): void {
  const language = useLanguage();
  const sessionLanguage = useSession().data?.language;
  const { mutate: updateSession } = useUpdateSession();
  useEffect(() => {
    if (sessionLanguage && sessionLanguage !== language) updateSession({ language });
  }, [language, sessionLanguage, updateSession]);
}

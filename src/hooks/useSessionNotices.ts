import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_SEARCH } from '@/core/searchInput';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useSearchController } from '@/providers/SearchProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';

import { useSessionEvent } from './useSessionEvent';

/** Tells the user when the session changes. After a log out or a deletion it returns to Search. */
export function useSessionNotices(): void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { changeInput } = useSearchController();
  const { sessionManager } = useRuntime();

  useEffect(() => {
    const missedEvent = sessionManager.getLastEvent();
    if (missedEvent) showSnackbar({ text: t(`settings.events.${missedEvent}`) });
  }, [sessionManager, showSnackbar, t]);

  useSessionEvent((event) => {
    if (event === 'deviceErased') changeInput(EMPTY_SEARCH);
    if (event === 'deviceErased' || event === 'loggedOut') router.dismissTo('/');
    showSnackbar({ text: t(`settings.events.${event}`) });
  });
}

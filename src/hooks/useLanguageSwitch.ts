import { useNavigationContainerRef } from 'expo-router';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditedFormIds } from '@/providers/EditedFormsProvider';
import { useLanguage } from '@/providers/LanguageProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useSearchController } from '@/providers/SearchProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { CHOSEN_LANGUAGE, getDirection } from '@/services/language';
import { RELOAD_STATE } from '@/services/reloadState';
import { readValue, writeValue } from '@/services/storage/storedValue';

import { useConfirmDiscard } from './useDiscardPrompt';

/** Returns a function that switches the language. Native views change direction only on reload. */
export function useLanguageSwitch(): () => Promise<void> {
  const { t } = useTranslation();
  const { layoutDirection } = useServices();
  const { store } = useRuntime();
  const nextLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const { input: search } = useSearchController();
  const navigationRef = useNavigationContainerRef();
  const editedFormIds = useEditedFormIds();
  const confirmDiscard = useConfirmDiscard();
  const showSnackbar = useShowSnackbar();

  return async () => {
    if (editedFormIds.size > 0 && !(await confirmDiscard())) return;
    try {
      await writeValue(store, CHOSEN_LANGUAGE, nextLanguage);
      await writeValue(store, RELOAD_STATE, { navigation: navigationRef.getRootState(), search });
    } catch {
      return showSnackbar({ text: t('errors.deviceStorage') });
    }
    layoutDirection.setNativeDirection(getDirection(nextLanguage));
    await layoutDirection.reloadApp();
  };
}

/** Reopens the screens that were open when the language was switched. */
export function useNavigationRestore(): void {
  const { store } = useRuntime();
  const navigationRef = useNavigationContainerRef();

  useEffect(() => {
    const reloadState = readValue(store, RELOAD_STATE);
    if (!reloadState) return;
    store.removeKeys([RELOAD_STATE.key]).catch(noop);
    navigationRef.resetRoot(reloadState.navigation);
  }, [store, navigationRef]);
}

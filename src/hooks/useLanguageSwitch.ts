import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useEditedFormIds } from '@/providers/EditedFormsProvider';
import { useLanguage } from '@/providers/LanguageProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useSearchController } from '@/providers/SearchProvider';
import { useServices } from '@/providers/ServicesProvider';
import { CHOSEN_LANGUAGE, getDirection } from '@/services/language';
import { listStackRoutes, RELOAD_STATE } from '@/services/reloadState';
import { readValue, writeValue } from '@/services/storage/storedValue';

import { useConfirmDiscard } from './useDiscardPrompt';
import { useReportStorageFailure } from './useStoredValue';

/** Returns a function that switches the language. Native views change direction only on reload. */
export function useLanguageSwitch(): () => Promise<void> {
  const { layoutDirection } = useServices();
  const { store } = useRuntime();
  const nextLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const { input: search } = useSearchController();
  const navigationRef = useNavigationContainerRef();
  const editedFormIds = useEditedFormIds();
  const confirmDiscard = useConfirmDiscard();
  const reportStorageFailure = useReportStorageFailure();

  return async () => {
    if (editedFormIds.size > 0 && !(await confirmDiscard())) return;
    const routes = listStackRoutes(navigationRef.getRootState());
    try {
      await writeValue(store, CHOSEN_LANGUAGE, nextLanguage);
      await writeValue(store, RELOAD_STATE, { routes, search });
    } catch {
      return reportStorageFailure();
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
    // A reset would unmount the tabs, whose cleanup then writes the earlier stack back.
    for (const [index, { name, params }] of reloadState.routes.entries()) {
      const createAction = index === 0 ? StackActions.popTo : StackActions.push;
      navigationRef.dispatch(createAction(name, params));
    }
  }, [store, navigationRef]);
}

import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';

interface VehicleFormState {
  hasEdits: boolean;
  isSaved: boolean;
}

/** Closes a vehicle form once it is saved. Until then, closing it with edits asks first. */
export function useVehicleFormExit({ hasEdits, isSaved }: VehicleFormState): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  useDiscardPrompt(hasEdits && !isSaved);
  // Settings can be opened over the form during a save, and router.back() would close that.
  const shouldClose = useIsFocused() && isSaved;

  useEffect(() => {
    if (!shouldClose) return;
    haptics.playSuccess();
    showSnackbar({ text: t('garage.form.saved') });
    router.back();
  }, [shouldClose, haptics, showSnackbar, t]);
}

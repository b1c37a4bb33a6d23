import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditedFormIds } from '@/providers/EditedFormsProvider';

import { useConfirmAction } from './useConfirmAction';

/** Returns a function that asks whether to discard unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirmAction();

  return () =>
    confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      cancelLabel: t('common.discard.cancel'),
      confirmLabel: t('common.discard.confirm'),
    });
}

/**
 * While `hasEdits`, asks before the screen closes and before a language switch reloads the app.
 * To close after a save, pass false first and navigate from an effect.
 */
export function useDiscardPrompt(hasEdits: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const editedFormIds = useEditedFormIds();
  const formId = useId();

  usePreventRemove(hasEdits, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (hasEdits) editedFormIds.add(formId);
    return () => void editedFormIds.delete(formId);
  }, [hasEdits, editedFormIds, formId]);
}

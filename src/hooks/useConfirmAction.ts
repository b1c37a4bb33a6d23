import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action, and resolves with the decision. */
export function useConfirmAction(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return async ({ title, message, confirmLabel, cancelLabel = t('common.cancel') }) => {
    const actions = [{ id: 'confirm', label: confirmLabel, isDestructive: true }];
    return (await dialogs.showDialog({ title, message, cancelLabel, actions })) !== null;
  };
}

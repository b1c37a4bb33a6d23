import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredValue } from '@/hooks/useStoredValue';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';
import { PENDING_DELETIONS } from '@/services/session/pendingDeletions';

import { Notice } from '../components/Notice';

export function PendingDeletionNotice(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const showSnackbar = useShowSnackbar();

  async function retryDeletion(): Promise<void> {
    const isConfirmed = await sessionManager.resumeDeletion().catch(() => false);
    if (!isConfirmed) showSnackbar({ text: t('settings.deletion.stillPending') });
  }

  if (useStoredValue(PENDING_DELETIONS).length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('settings.deletion.pending')}
      message={t('settings.events.deletionPending')}
      action={{ label: t('common.retry'), onPress: retryDeletion }}
    />
  );
}

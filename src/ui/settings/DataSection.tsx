import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportStorageFailure } from '@/hooks/useStoredValue';
import { useRuntime } from '@/providers/RuntimeProvider';
import { useServices } from '@/providers/ServicesProvider';

import { CardList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { SectionTitle } from '../components/SectionTitle';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { sessionManager } = useRuntime();
  const reportStorageFailure = useReportStorageFailure();

  async function confirmLogOut(): Promise<void> {
    const actionId = await dialogs.showDialog({
      title: t('settings.logOut.question'),
      message: t('settings.logOut.warning'),
      cancelLabel: t('common.cancel'),
      actions: [
        { id: 'delete', label: t('settings.logOut.deleteInstead') },
        { id: 'logOut', label: t('settings.logOut.title'), isDestructive: true },
      ],
    });
    if (actionId === 'delete') router.navigate('/settings/delete');
    if (actionId === 'logOut') await sessionManager.logOut().catch(reportStorageFailure);
  }

  return (
    <>
      <SectionTitle title={t('settings.data')} />
      <CardList>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          hasChevron
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          icon={LogOut}
          title={t('settings.logOut.title')}
          subtitle={t('settings.logOut.hint')}
          onPress={confirmLogOut}
        />
        <ListRow
          icon={Trash2}
          title={t('settings.deletion.entry')}
          subtitle={t('settings.deletion.hint')}
          isDestructive
          onPress={() => router.navigate('/settings/delete')}
        />
      </CardList>
    </>
  );
}

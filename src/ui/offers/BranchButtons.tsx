import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/core/contactInput';
import type { Branch, Store } from '@/core/schemas/stores';
import { isolateLtr } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useShowSnackbar } from '@/providers/SnackbarProvider';

import { Button } from '../components/Button';

/** The Call and Directions buttons. The parent lays them out. */
export function BranchButtons({ store, branch }: { store: Store; branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const showSnackbar = useShowSnackbar();
  const name = useFormatter().formatBranch(store, branch);

  async function callStore(): Promise<void> {
    if (await links.openDialer(store.phone)) return;
    showSnackbar({ text: t('offers.noDialer', { phone: isolateLtr(formatPhone(store.phone)) }) });
  }

  async function openDirections(): Promise<void> {
    if (!(await links.openDirections(branch, name))) showSnackbar({ text: t('offers.noMapsApp') });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Phone}
        label={t('offers.call')}
        spokenLabel={t('offers.callStore', { name })}
        onPress={callStore}
        isCompact
        isFlexible
      />
      <Button
        variant="secondary"
        icon={Navigation}
        label={t('offers.directions')}
        spokenLabel={t('offers.directionsTo', { name })}
        onPress={openDirections}
        isCompact
        isFlexible
      />
    </>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/ui/components/Card';
import { Hint } from '@/ui/components/Hint';
import { ListRow } from '@/ui/components/ListRow';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { useLocationName } from '@/ui/location/useLocationName';
import { ContactSection } from '@/ui/settings/ContactSection';
import { DataSection } from '@/ui/settings/DataSection';
import { PendingDeletionNotice } from '@/ui/settings/PendingDeletionNotice';
import { SaveContactButton } from '@/ui/settings/SaveContactButton';
import { useContactForm } from '@/ui/settings/useContactForm';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm();
  return (
    <StackScreen
      title={t('settings.title')}
      hasSettingsButton={false}
      footer={form.hasEdits && <SaveContactButton form={form} />}
    >
      <ScrollContent>
        <PendingDeletionNotice />
        <ContactSection form={form} />
        <CardList>
          <ListRow
            icon={MapPin}
            title={t('settings.defaultLocation')}
            value={useLocationName() ?? t('settings.noLocation')}
            hasChevron
            onPress={() => router.push('/location')}
          />
        </CardList>
        <DataSection />
        <Hint text={t('settings.credits', { version: Constants.expoConfig?.version })} isCentered />
      </ScrollContent>
    </StackScreen>
  );
}

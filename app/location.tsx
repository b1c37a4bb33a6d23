import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetLocation, type LocationPreference } from '@/hooks/useLocation';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { CitySearch } from '@/ui/location/CitySearch';
import { PositionOptions } from '@/ui/location/PositionOptions';

export default function LocationRoute(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setLocation = useSetLocation();

  function selectLocation(location: LocationPreference | null): void {
    setLocation(location);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen title={t('location.title')}>
      <ScrollContent>
        <PositionOptions onSelect={selectLocation} />
        <CitySearch onSelect={selectLocation} />
      </ScrollContent>
    </StackScreen>
  );
}

import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationName } from './useLocationName';
import { Chip } from '../components/Chip';

export function LocationChip(): ReactNode {
  const { t } = useTranslation();
  const name = useLocationName();
  return (
    <Chip
      icon={MapPin}
      label={name ?? t('location.set')}
      spokenLabel={name ? t('location.change', { name }) : undefined}
      onPress={() => router.navigate('/location')}
    />
  );
}

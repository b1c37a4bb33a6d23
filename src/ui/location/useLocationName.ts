import { useTranslation } from 'react-i18next';

import { useLocation } from '@/hooks/useLocation';
import { useFormatter } from '@/providers/LanguageProvider';

/** Returns "Near me" or the chosen city's name, or null without a location. */
export function useLocationName(): string | null {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const location = useLocation();
  if (!location) return null;
  return location.mode === 'gps' ? t('location.nearMe') : getName(location.manualLocation);
}

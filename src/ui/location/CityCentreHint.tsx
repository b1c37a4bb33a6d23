import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '@/hooks/useLocation';
import { useFormatter } from '@/providers/LanguageProvider';

import { Hint } from '../components/Hint';

/** With a city chosen, says that distances are from its centre. */
export function CityCentreHint(): ReactNode {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const location = useLocation();
  if (location?.mode !== 'manual') return null;
  const city = getName(location.manualLocation);
  return <Hint icon={MapPin} text={t('location.fromCentre', { city })} />;
}

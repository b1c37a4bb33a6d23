import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Compatibility } from '@/core/schemas/parts';
import { useActiveVehicle } from '@/hooks/useVehicles';
import { useLanguage } from '@/providers/LanguageProvider';

import { Notice } from '../components/Notice';

export function CompatibilityNotice(props: { compatibility: Compatibility | null }): ReactNode {
  const { compatibility } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const activeVehicle = useActiveVehicle();
  if (!compatibility || !activeVehicle) return null;
  const vehicle = `${activeVehicle.modelName[language]} ${activeVehicle.year}`;

  if (!compatibility.isConfirmed) {
    return (
      <Notice
        icon={CircleQuestionMark}
        title={t('parts.notConfirmedFor', { vehicle })}
        message={t('parts.notConfirmedReason')}
      />
    );
  }
  const { source, yearFrom, yearTo } = compatibility;
  return (
    <Notice
      tone="success"
      title={t('parts.confirmedFor', { vehicle })}
      message={t(yearFrom === yearTo ? 'parts.confirmedYear' : 'parts.confirmedYears', {
        source: t(`parts.sources.${source}`),
        yearFrom,
        yearTo,
      })}
    />
  );
}

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetFilters } from '@/hooks/useFilters';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StatePicture } from '../components/StatePicture';

export function HiddenByFiltersState(): ReactNode {
  const { t } = useTranslation();
  const setFilters = useSetFilters();
  useAnnouncement(t('filters.hidden.title'));
  return (
    <EmptyState
      picture={<StatePicture category="filters" icon={SlidersHorizontal} />}
      title={t('filters.hidden.title')}
      message={t('filters.hidden.message')}
    >
      <Button label={t('filters.hidden.action')} onPress={() => setFilters({})} />
    </EmptyState>
  );
}

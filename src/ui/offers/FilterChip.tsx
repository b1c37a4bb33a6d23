import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '@/core/offerFilters';
import { useFilters } from '@/hooks/useFilters';

import { Chip } from '../components/Chip';

interface FilterChipProps {
  renderSheet: (onClose: () => void) => ReactNode;
}

export function FilterChip({ renderSheet }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const total = countActiveFilters(useFilters());

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={total > 0 ? t('filters.chipWithTotal', { total }) : t('filters.title')}
        isSelected={total > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

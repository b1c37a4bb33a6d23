import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '@/core/offerFilters';
import { getReferenceCurrency } from '@/core/offerPrices';
import type { Offer } from '@/core/schemas/parts';
import type { Store } from '@/core/schemas/stores';
import { useFilters } from '@/hooks/useFilters';

import { FilterSheet } from './FilterSheet';
import { Chip } from '../components/Chip';

interface FilterChipProps {
  /** The choices of the shop filter. */
  stores: Store[];
  /** The offers on screen, which decide the currency of the price filter. */
  offers: Offer[];
}

export function FilterChip({ stores, offers }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filters = useFilters();
  const total = countActiveFilters(filters);

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={total > 0 ? t('filters.chipWithTotal', { total }) : t('filters.title')}
        isSelected={total > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          stores={stores}
          currency={filters.currency ?? getReferenceCurrency(offers) ?? undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

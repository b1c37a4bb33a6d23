import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferFilters } from '@/core/offerFilters';
import { parsePriceRange, type PriceTexts } from '@/core/priceRange';
import type { Store } from '@/core/schemas/stores';
import { useFilters, useSetFilters } from '@/hooks/useFilters';

import { FilterChoices, type ChoiceFilters } from './FilterChoices';
import { PriceRangeFields } from './PriceRangeFields';
import { Button } from '../components/Button';
import { Row } from '../components/Flex';
import { ModalSheet } from '../components/ModalSheet';

interface FilterSheetProps {
  stores: Store[];
  currency: string | undefined;
  onClose: () => void;
}

export function FilterSheet({ stores, currency, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { minPrice, maxPrice, maxDistanceKm, inStock, conditions, storeIds } = useFilters();
  const setFilters = useSetFilters();
  const [choices, setChoices] = useState<ChoiceFilters>({
    maxDistanceKm,
    inStock,
    conditions,
    storeIds,
  });
  const [priceTexts, setPriceTexts] = useState<PriceTexts>({
    minPrice: String(minPrice ?? ''),
    maxPrice: String(maxPrice ?? ''),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const priceResult = parsePriceRange(priceTexts, currency);

  function saveFilters(filters: OfferFilters): void {
    setFilters(filters);
    onClose();
  }

  function applyFilters(): void {
    setIsSubmitted(true);
    if ('range' in priceResult) saveFilters({ ...choices, ...priceResult.range });
  }

  return (
    <ModalSheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <Row isWrapping>
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={() => saveFilters({})}
            isFlexible
          />
          <Button label={t('filters.apply')} onPress={applyFilters} isFlexible />
        </Row>
      }
    >
      <PriceRangeFields
        texts={priceTexts}
        currency={currency}
        error={isSubmitted && 'error' in priceResult ? priceResult.error : undefined}
        onChange={setPriceTexts}
      />
      <FilterChoices
        choices={choices}
        stores={stores}
        onChange={(changes) => setChoices({ ...choices, ...changes })}
      />
    </ModalSheet>
  );
}

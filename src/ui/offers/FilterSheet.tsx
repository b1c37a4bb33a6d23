import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferFilters } from '@/core/offerFilters';
import { getReferenceCurrency } from '@/core/offerPrices';
import { parsePriceRange, type PriceTexts } from '@/core/priceRange';
import type { Offer } from '@/core/schemas/parts';
import type { Store } from '@/core/schemas/stores';
import { useFilters, useSetFilters } from '@/hooks/useFilters';

import { FilterChoices, type ChoiceFilters } from './FilterChoices';
import { PriceRangeFields } from './PriceRangeFields';
import { Button } from '../components/Button';
import { Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { ModalSheet } from '../components/ModalSheet';

interface FilterSheetProps {
  /** The choices of the store filter. */
  stores: Store[];
  /** The offers before filters, which decide the currency of a new price range. */
  offers: Offer[];
  onClose: () => void;
}

export function FilterSheet({ stores, offers, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { minPrice, maxPrice, currency: savedCurrency, ...savedChoices } = useFilters();
  const setFilters = useSetFilters();
  const [choices, setChoices] = useState<ChoiceFilters>(savedChoices);
  const [priceTexts, setPriceTexts] = useState<PriceTexts>({
    minPrice: String(minPrice ?? ''),
    maxPrice: String(maxPrice ?? ''),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A saved range keeps its currency in another country, until the user chooses the local one.
  const currencies = uniq(compact([savedCurrency, getReferenceCurrency(offers)]));
  const [currency = currencies[0], setCurrency] = useState<string>();
  const priceResult = parsePriceRange(priceTexts, currency);
  const priceError = isSubmitted && 'error' in priceResult ? priceResult.error : undefined;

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
        <>
          {priceError && <Hint text={t('filters.checkPrice')} isCentered />}
          <Row isWrapping>
            <Button
              variant="secondary"
              label={t('filters.reset')}
              onPress={() => saveFilters({})}
              isFlexible
            />
            <Button label={t('filters.apply')} onPress={applyFilters} isFlexible />
          </Row>
        </>
      }
    >
      <PriceRangeFields
        texts={priceTexts}
        currency={currency}
        currencies={currencies}
        error={priceError}
        onChange={setPriceTexts}
        onSelectCurrency={setCurrency}
      />
      <FilterChoices
        choices={choices}
        stores={stores}
        onChange={(changes) => setChoices({ ...choices, ...changes })}
      />
    </ModalSheet>
  );
}

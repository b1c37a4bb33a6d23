import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferFilters } from '@/core/offerFilters';
import { conditionSchema } from '@/core/schemas/common';
import type { Store } from '@/core/schemas/stores';
import { useLocation } from '@/hooks/useLocation';
import { useFormatter } from '@/providers/LanguageProvider';

import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { SectionTitle } from '../components/SectionTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';

const MAX_DISTANCES_KM = [5, 10, 25, 50];

export type ChoiceFilters = Omit<OfferFilters, 'minPrice' | 'maxPrice' | 'currency'>;

interface FilterChoicesProps {
  choices: ChoiceFilters;
  stores: Store[];
  onChange: (changes: ChoiceFilters) => void;
}

/** The filters that are tapped rather than typed. */
export function FilterChoices({ choices, stores, onChange }: FilterChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { getName, formatDistance } = useFormatter();
  const hasLocation = useLocation() !== null;
  const { maxDistanceKm, inStock = false, conditions = [], storeIds = [] } = choices;
  const [listedStoreIds, otherStoreIds] = partition(storeIds, (storeId) =>
    stores.some((store) => store.id === storeId),
  );
  const distanceOptions = MAX_DISTANCES_KM.map((value) => ({
    value,
    label: String(value),
    spokenLabel: formatDistance(value),
  }));

  return (
    <>
      <Column gap="sm">
        <SectionTitle title={t('filters.maxDistance')} />
        <SegmentedControl<number | undefined>
          label={t('filters.maxDistance')}
          options={[...distanceOptions, { value: undefined, label: t('filters.anyDistance') }]}
          value={maxDistanceKm}
          onChange={(value) => onChange({ maxDistanceKm: value })}
          isDisabled={!hasLocation}
        />
        {!hasLocation && <Hint text={t('location.required')} />}
      </Column>
      <SwitchRow
        label={t('filters.inStock')}
        isOn={inStock}
        onChange={(isOn) => onChange({ inStock: isOn || undefined })}
      />
      <Column gap="sm">
        <SectionTitle title={t('offers.fields.condition')} />
        <Row isWrapping>
          {conditionSchema.options.map((condition) => (
            <Chip
              key={condition}
              role="checkbox"
              label={t(`offers.conditions.${condition}`)}
              isSelected={conditions.includes(condition)}
              onPress={() => onChange({ conditions: xor(conditions, [condition]) })}
            />
          ))}
        </Row>
      </Column>
      {stores.length + otherStoreIds.length > 0 && (
        <Column gap="sm">
          <SectionTitle title={t('filters.stores')} />
          <Row isWrapping>
            {sortBy(stores, getName).map((store) => (
              <Chip
                key={store.id}
                role="checkbox"
                label={getName(store)}
                isSelected={storeIds.includes(store.id)}
                onPress={() => onChange({ storeIds: xor(storeIds, [store.id]) })}
              />
            ))}
            {otherStoreIds.length > 0 && (
              <Chip
                role="checkbox"
                label={t('filters.otherStores', { total: otherStoreIds.length })}
                isSelected
                onPress={() => onChange({ storeIds: listedStoreIds })}
              />
            )}
          </Row>
        </Column>
      )}
    </>
  );
}

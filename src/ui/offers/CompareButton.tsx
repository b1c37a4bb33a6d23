import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_COMPARED_COUNT, type OfferSelection } from './useOfferSelection';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { Notice } from '../components/Notice';

interface CompareButtonProps {
  partId: string;
  selection: OfferSelection;
}

export function CompareButton({ partId, selection }: CompareButtonProps): ReactNode {
  const { t } = useTranslation();
  const count = selection.selectedIds.length;
  const canCompare = count >= MIN_COMPARED_COUNT;
  // The router would join an array with commas, which an id may contain.
  const offerParams = selection.selectedIds.map((offerId, index) => [`offer${index}`, offerId]);
  const params = { id: partId, ...Object.fromEntries(offerParams) };

  return (
    <>
      {selection.isLimitExceeded && <Notice tone="warning" message={t('offers.compare.limit')} />}
      {!canCompare && <Hint text={t('offers.compare.selectMore')} isCentered />}
      <Button
        label={canCompare ? t('offers.compare.action', { count }) : t('offers.compare.title')}
        isDisabled={!canCompare}
        onPress={() => router.navigate({ pathname: '/parts/[id]/compare', params })}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '@/core/schemas/parts';
import { useSetFilters } from '@/hooks/useFilters';

import { Notice } from '../components/Notice';

/** Says why the offer that a link or a favourite pointed to is not in the list. */
export function MissingOfferNotice({ part, offerId }: { part: Part; offerId: string }): ReactNode {
  const { t } = useTranslation();
  const setFilters = useSetFilters();
  return part.offers.some((offer) => offer.id === offerId) ? (
    <Notice
      tone="warning"
      message={t('offers.pinnedHidden')}
      action={{ label: t('filters.hidden.action'), onPress: () => setFilters({}) }}
    />
  ) : (
    <Notice tone="warning" message={t('offers.pinnedUnlisted')} />
  );
}

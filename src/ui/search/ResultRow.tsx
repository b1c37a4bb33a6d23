import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchResult } from '@/core/schemas/search';
import { isolateLtr } from '@/i18n/text';
import { useFormatter, useIsRtl } from '@/providers/LanguageProvider';

import { HighlightedName } from './HighlightedName';
import type { BadgeProps } from '../components/Badge';
import { getCompatibilityBadge } from '../parts/compatibilityBadge';
import { PartRow } from '../parts/PartRow';

function listBadges(t: TFunction, { matchedNumber, compatibility }: SearchResult): BadgeProps[] {
  const badges = compatibility ? [getCompatibilityBadge(t, compatibility)] : [];
  if (!matchedNumber) return badges;
  const { kind, value, isPartial } = matchedNumber;
  if (kind !== 'oe') badges.push({ label: `${t(`search.modes.${kind}`)} ${isolateLtr(value)}` });
  if (isPartial) badges.push({ tone: 'warning', label: t('search.partialMatch') });
  return badges;
}

interface ResultRowProps {
  result: SearchResult;
  onOpen: (partId: string) => void;
}

export const ResultRow = memo(function ResultRow({ result, onOpen }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const nameField = useIsRtl() ? 'nameAr' : 'nameEn';
  const { matchedNumber, offerCount } = result;
  const distanceKm = result.offers[0]?.distanceKm ?? null;

  return (
    <PartRow
      part={result}
      oeNumber={matchedNumber?.kind === 'oe' ? matchedNumber.value : result.oeNumbers[0]}
      badges={listBadges(t, result)}
      details={[
        t('offers.count', { count: offerCount }),
        distanceKm !== null && formatDistance(distanceKm),
      ]}
      price={result.lowestPrice}
      isStartingPrice={offerCount > 1}
      onPress={() => onOpen(result.id)}
    >
      <HighlightedName name={result[nameField]} ranges={result.highlights?.[nameField] ?? []} />
    </PartRow>
  );
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPrice } from '@/core/offerPrices';
import type { Offer } from '@/core/schemas/parts';
import { useBranchCityName } from '@/hooks/useCities';
import { joinDetails } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { Price } from './Price';
import { Badge } from '../components/Badge';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';

interface OfferHeadingProps {
  /** An offer or a quote reply. */
  offer: Pick<Offer, 'store' | 'branch' | 'price' | 'currency' | 'condition' | 'distanceKm'>;
  isLowest: boolean;
}

export function OfferHeading({ offer, isLowest }: OfferHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { getName, formatDistance } = useFormatter();
  const cityName = useBranchCityName(offer.distanceKm === null ? offer.branch.city : null);
  return (
    <Column>
      <Row isTopAligned>
        <Column isFlexible>
          <Text variant="name">{getName(offer.store)}</Text>
        </Column>
        <Price money={getPrice(offer)} />
      </Row>
      <Row isSpread>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            getName(offer.branch),
            cityName ?? formatDistance(offer.distanceKm),
            t(`offers.conditions.${offer.condition}`),
          ])}
        </Text>
        {isLowest && <Badge tone="success" label={t('offers.lowest')} />}
      </Row>
    </Column>
  );
}

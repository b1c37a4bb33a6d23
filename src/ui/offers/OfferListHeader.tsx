import uniqBy from 'lodash/uniqBy';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Part } from '@/core/schemas/parts';
import { useLocation } from '@/hooks/useLocation';

import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { CityCentreHint } from '../location/CityCentreHint';
import { LocationChip } from '../location/LocationChip';
import { CompatibilityNotice } from '../parts/CompatibilityNotice';
import { PartSummary } from '../parts/PartSummary';
import { SPACING } from '../tokens';
import { FilterChip } from './FilterChip';
import { FilterSheet } from './FilterSheet';
import { MissingOfferNotice } from './MissingOfferNotice';
import { SortChip } from './SortChip';
import type { OfferOrder } from './useVisibleOffers';

interface OfferListHeaderProps {
  part: Part;
  visibleCount: number;
  /** The pinned offer, when the list shows other offers but not that one. */
  missingOfferId: string | undefined;
  order: OfferOrder;
  onSelectOrder: (order: OfferOrder) => void;
}

/** Everything on Part Detail above the offers. */
export const OfferListHeader = memo(function OfferListHeader(
  props: OfferListHeaderProps,
): ReactNode {
  const { part, visibleCount, missingOfferId, order, onSelectOrder } = props;
  const { t } = useTranslation();
  const hasLocation = useLocation() !== null;
  const stores = uniqBy(part.offers, (offer) => offer.store.id).map((offer) => offer.store);

  return (
    <Column gap="sm" style={styles.header}>
      <PartSummary part={part} />
      <CompatibilityNotice compatibility={part.compatibility} />
      <Notice message={t('parts.checkWithStore')} />
      {part.offers.length > 0 && (
        <>
          <Row isSpread isWrapping style={styles.toolbar}>
            <Text role="heading" variant="heading">
              {t('offers.count', { count: visibleCount })}
            </Text>
            <Row isWrapping style={styles.chips}>
              <SortChip selectedOrder={order} onSelect={onSelectOrder} />
              <FilterChip
                renderSheet={(onClose) => (
                  <FilterSheet stores={stores} offers={part.offers} onClose={onClose} />
                )}
              />
            </Row>
          </Row>
          <CityCentreHint />
          {!hasLocation && (
            <Row>
              <Column isFlexible>
                <Hint text={t('location.required')} />
              </Column>
              <LocationChip />
            </Row>
          )}
        </>
      )}
      {missingOfferId !== undefined && <MissingOfferNotice part={part} offerId={missingOfferId} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  toolbar: { paddingTop: SPACING.xs },
  chips: { flexShrink: 1 },
});

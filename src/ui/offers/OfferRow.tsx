import Pin from 'lucide-react-native/icons/pin';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createFavourite } from '@/core/favourites';
import type { Offer, Part } from '@/core/schemas/parts';
import { useToggleFavourite } from '@/hooks/useFavourites';
import { useSharePart } from '@/hooks/useSharePart';
import { useFormatter } from '@/providers/LanguageProvider';

import { Checkbox } from '../components/Checkbox';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { IconButton } from '../components/IconButton';
import { SPACING } from '../tokens';
import { BranchButtons } from './BranchButtons';
import { OfferHeading } from './OfferHeading';
import { StockLine } from './StockLine';

interface OfferRowProps {
  part: Part;
  offer: Offer;
  nowMs: number;
  isLowest: boolean;
  /** True for the offer that a link or a favourite pointed to. */
  isPinned: boolean;
  isSaved: boolean;
  isSelected: boolean;
  onToggleSelection: (offerId: string) => void;
}

export const OfferRow = memo(function OfferRow(props: OfferRowProps): ReactNode {
  const { part, offer, isSaved } = props;
  const { t } = useTranslation();
  const toggleFavourite = useToggleFavourite();
  const sharePart = useSharePart();
  const name = useFormatter().formatBranch(offer.store, offer.branch);

  return (
    <Column gap="sm" style={styles.row}>
      {props.isPinned && <Hint icon={Pin} text={t('offers.pinned')} />}
      <Row gap="md" isTopAligned>
        <Checkbox
          label={t('offers.select', { name })}
          isChecked={props.isSelected}
          onPress={() => props.onToggleSelection(offer.id)}
        />
        <Column accessible gap="xs" isFlexible>
          <OfferHeading offer={offer} isLowest={props.isLowest} />
          <StockLine offer={offer} nowMs={props.nowMs} />
        </Column>
      </Row>
      <Row isWrapping>
        <BranchButtons store={offer.store} branch={offer.branch} />
        <Row style={styles.iconButtons}>
          <IconButton
            icon={Star}
            isFilled={isSaved}
            label={t(isSaved ? 'favourites.removeOffer' : 'favourites.saveOffer', { name })}
            onPress={() => toggleFavourite(createFavourite(part, offer, new Date()))}
          />
          <IconButton
            icon={Share2}
            label={t('offers.share', { name })}
            onPress={() => sharePart(part, offer)}
          />
        </Row>
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  iconButtons: { marginHorizontal: -SPACING.sm },
});

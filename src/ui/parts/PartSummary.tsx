import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createFavourite } from '@/core/favourites';
import type { Part } from '@/core/schemas/parts';
import { useFavourites, useToggleFavourite } from '@/hooks/useFavourites';
import { useSharePart } from '@/hooks/useSharePart';
import { isolateLtr, isolateText, joinSpokenParts, MISSING_VALUE, toSpokenCode } from '@/i18n/text';
import { useIsRtl } from '@/providers/LanguageProvider';

import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { LabelledValue } from '../components/LabelledValue';
import { TableRow } from '../components/TableRow';
import { Text } from '../components/Text';
import { SPACING } from '../tokens';
import { PartGallery } from './PartGallery';

/** A longer name, at the default text size, goes below the image and takes the card's width. */
const MAX_INLINE_NAME_LENGTH = 60;

function CodeList({ label, codes }: { label: string; codes: (string | null)[] }): ReactNode {
  const knownCodes = codes.filter((code) => code !== null);
  return (
    <LabelledValue
      label={label}
      script="latin"
      value={knownCodes.map(isolateLtr).join('  ·  ') || MISSING_VALUE}
      spokenLabel={joinSpokenParts([label, ...knownCodes.map(toSpokenCode)])}
    />
  );
}

export function PartSummary({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const [name, otherName] = useIsRtl() ? [part.nameAr, part.nameEn] : [part.nameEn, part.nameAr];
  const isSaved = useFavourites().some((item) => item.partId === part.id && item.offerId === null);
  const toggleFavourite = useToggleFavourite();
  const sharePart = useSharePart();
  const [oeNumber, ...otherOeNumbers] = part.oeNumbers;
  const isStacked = name.length * useWindowDimensions().fontScale > MAX_INLINE_NAME_LENGTH;

  return (
    <CardList>
      <Row gap="md" isTopAligned style={[styles.header, isStacked && styles.stacked]}>
        <PartGallery part={part} />
        <Column gap="xs" isFlexible={!isStacked}>
          <Column>
            {part.brand !== null && (
              <Text variant="caption" weight="semibold" color="textMuted">
                {part.brand}
              </Text>
            )}
            <Text role="heading" variant="heading">
              {name}
            </Text>
            {otherName !== name && <Text color="textMuted">{isolateText(otherName)}</Text>}
          </Column>
          {oeNumber !== undefined && (
            <Row>
              <CodeTag code={oeNumber} isLarge />
            </Row>
          )}
          <Row gap="lg" isWrapping style={styles.actions}>
            <Button
              variant="plain"
              icon={Star}
              isIconFilled={isSaved}
              label={t(isSaved ? 'favourites.saved' : 'favourites.save')}
              onPress={() => toggleFavourite(createFavourite(part, null, new Date()))}
            />
            <Button
              variant="plain"
              icon={Share2}
              label={t('parts.share')}
              onPress={() => sharePart(part, null)}
            />
          </Row>
        </Column>
      </Row>
      <TableRow>
        <CodeList label={t('search.modes.sku')} codes={[part.sku]} />
        <CodeList label={t('search.modes.barcode')} codes={[part.barcode]} />
      </TableRow>
      {otherOeNumbers.length > 0 && (
        <TableRow>
          <CodeList label={t('parts.otherOeNumbers')} codes={otherOeNumbers} />
        </TableRow>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  actions: { rowGap: 0, marginBottom: -SPACING.sm },
});

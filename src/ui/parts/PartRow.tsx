import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Money } from '@/core/schemas/common';
import type { Part } from '@/core/schemas/parts';
import {
  isolateText,
  joinDetails,
  joinSpokenParts,
  toSpokenCode,
  type OptionalText,
} from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { Badge, type BadgeProps } from '../components/Badge';
import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Price } from '../offers/Price';
import { SPACING } from '../tokens';
import { getScript, MAX_COMPACT_FONT_SCALE } from '../typography';
import { PartImage, usePartImageSize } from './PartImage';

interface PartRowProps {
  part: Pick<Part, 'nameAr' | 'nameEn' | 'imageUrls' | 'category'> & { brand?: string | null };
  /** The part's name. */
  children: ReactNode;
  oeNumber: string | undefined;
  badges: BadgeProps[];
  details: OptionalText[];
  price: Money | null;
  /** True when `price` is the lowest of several. */
  isStartingPrice: boolean;
  onPress: () => void;
}

/** A part in the search results or the favourites, spoken as one label. */
export function PartRow(props: PartRowProps): ReactNode {
  const { part, children, oeNumber, badges, details, price, onPress } = props;
  const { t } = useTranslation();
  const { getName, formatMoney } = useFormatter();
  const pricePrefix = props.isStartingPrice ? t('offers.from') : undefined;
  const spokenLabel = joinSpokenParts([
    getName(part),
    part.brand,
    oeNumber && toSpokenCode(oeNumber),
    ...badges.map((badge) => badge.label),
    ...details,
    price && [pricePrefix, formatMoney(price)].join(' ').trim(),
  ]);

  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.row}>
      <Column style={{ width: usePartImageSize() }}>
        <PartImage part={part} />
        {part.brand ? (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            numberOfLines={1}
            // The ellipsis must replace the end of a Latin brand in Arabic too.
            style={{ writingDirection: getScript(part.brand, false) === 'latin' ? 'ltr' : 'rtl' }}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {isolateText(part.brand)}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs" isFlexible style={styles.content}>
        {children}
        <Row isWrapping style={styles.tags}>
          {oeNumber !== undefined && <CodeTag code={oeNumber} />}
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
        <Row gap="xs" isWrapping style={styles.footer}>
          <Text variant="caption" color="textMuted" style={styles.details}>
            {joinDetails(details)}
          </Text>
          <Price money={price} prefix={pricePrefix} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  content: { justifyContent: 'space-between' },
  tags: { rowGap: SPACING.xs },
  footer: { justifyContent: 'flex-end', rowGap: 0 },
  details: { flexGrow: 1 },
});

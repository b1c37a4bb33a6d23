import range from 'lodash/range';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';
import { CardList } from './Card';
import { Column, Row } from './Flex';

/** A response that arrives within this time never shows a skeleton. */
const APPEARANCE_DELAY_MS = 150;
const LINE_WIDTHS = ['75%', '50%', '62%'] as const;

interface SkeletonProps {
  rowCount: number;
  lineCount?: number;
  /** The size of the picture at the start of each row, if the rows have one. */
  pictureSize?: number;
}

/** Stands in for a list while it loads. */
export function Skeleton({ rowCount, lineCount = 3, pictureSize }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1))), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <CardList>
        {range(rowCount).map((index) => (
          <Row key={index} gap="md" style={styles.row}>
            {pictureSize !== undefined && (
              <View style={[styles.block, { width: pictureSize, height: pictureSize }]} />
            )}
            <Column gap="md" isFlexible>
              {LINE_WIDTHS.slice(0, lineCount).map((width) => (
                <View key={width} style={[styles.block, { width }]} />
              ))}
            </Column>
          </Row>
        ))}
      </CardList>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { padding: SPACING.md },
  block: { height: 14, borderRadius: RADII.button, opacity: 0.6, backgroundColor: colors.border },
}));

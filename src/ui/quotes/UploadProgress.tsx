import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme';
import { RADII } from '../tokens';

export function UploadProgress({ percent }: { percent: number | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (percent === null) return null;
  const label = t('quotes.photos.uploading');

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
    >
      <Row isSpread>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="caption" script="latin">{`${percent}%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 6, backgroundColor: colors.primary },
}));

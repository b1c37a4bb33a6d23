import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Category } from '@/core/schemas/parts';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { createThemedStyles } from '../theme';
import { RADII } from '../tokens';

interface PictureProps {
  source: ImageSource | undefined;
  label: string;
  size: DimensionValue;
  contentFit?: ImageContentFit;
  /** Selects the illustration that replaces a missing or broken image. */
  category?: Category;
}

export function Picture(props: PictureProps): ReactNode {
  const { source, label, size, contentFit = 'contain', category = 'other' } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  // The connection is part of an attempt, so that an image that failed offline loads on reconnection.
  const attemptKey = `${useIsOnline()} ${source?.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const isMissing = !source || failedAttemptKey === attemptKey;

  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? t('common.images.missing') : label}
      style={[styles.frame, { width: size, height: size }]}
    >
      {isMissing ? (
        <CategoryIllustration category={category} size="62%" isMuted />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit={contentFit}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.imageSurface,
  },
}));

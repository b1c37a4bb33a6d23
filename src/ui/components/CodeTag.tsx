import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toSpokenCode } from '@/i18n/text';

import { createThemedStyles } from '../theme';
import { RADII } from '../tokens';
import { Text } from './Text';

interface CodeTagProps {
  /** An OE number or the end of a VIN. */
  code: string;
  isLarge?: boolean;
}

export function CodeTag({ code, isLarge }: CodeTagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text
        aria-label={toSpokenCode(code)}
        selectable={isLarge}
        variant={isLarge ? 'label' : 'caption'}
        weight="bold"
        script="latin"
        color="onAccent"
        style={styles.code}
      >
        {code}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.tag,
    backgroundColor: colors.accent,
  },
  code: { letterSpacing: 0.5, writingDirection: 'ltr' },
}));

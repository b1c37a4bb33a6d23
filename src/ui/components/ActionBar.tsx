import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Column } from './Flex';

/** Holds the main button of a screen or sheet, above the home indicator. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + SPACING.md }]}>
      <Column gap="sm" style={CONTENT_COLUMN_STYLE}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShowSnackbar, useSnackbarMessage } from '@/providers/SnackbarProvider';

import { createThemedStyles } from '../theme';
import { RADII, SIZES, SPACING } from '../tokens';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the current message at the bottom of its parent, on the focused screen only. */
export function Snackbar({ bottomInset }: { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const message = useSnackbarMessage();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) return null;
  const { text, action } = message;

  return (
    <View style={[styles.overlay, { bottom: bottomInset + SPACING.md }]}>
      <View style={CONTENT_COLUMN_STYLE}>
        <Row isSpread style={styles.snackbar}>
          <Text role="status" color="onPrimary" style={styles.text}>
            {text}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                showSnackbar(null);
                action.onPress();
              }}
            >
              <Text weight="bold" color="onPrimary" style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  snackbar: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.primary,
  },
  text: { paddingVertical: SPACING.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';
import { RADII, SIZES, SPACING } from '../tokens';

interface FieldState {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** Returns the box that text, search and select fields share. */
export function useFieldFrameStyle({ isFocused, isInvalid }: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.frame, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));

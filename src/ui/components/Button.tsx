import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useColors } from '../theme';
import { COMPACT_HIT_SLOP, RADII, SIZES, SPACING, type ColorName } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  plain: 'text',
};

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface ButtonProps extends Action {
  /** The spoken label, when `label` alone does not say what the button acts on. */
  spokenLabel?: string;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', isCompact = variant === 'plain', isBusy } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled || isBusy}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : 0}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        props.isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={18} color={color} isFilled={props.isIconFilled} />
      )}
      <Text variant={isCompact ? 'body' : 'label'} weight="semibold" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: {
    gap: 6,
    minWidth: SIZES.compactControl,
    minHeight: SIZES.compactControl,
    paddingHorizontal: SPACING.md,
  },
  flexible: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  plain: { paddingHorizontal: 0 },
}));

import type { ReactNode } from 'react';

import { createThemedStyles } from '../theme';
import { COMPACT_HIT_SLOP, RADII, SIZES, SPACING } from '../tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  spokenLabel?: string;
  role?: 'button' | 'checkbox';
  isSelected?: boolean;
  isCompact?: boolean;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, spokenLabel, icon, onPress, role = 'button', isSelected = false } = props;
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      hitSlop={COMPACT_HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="control" color={color} isCompact={props.isCompact}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.compactControl,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

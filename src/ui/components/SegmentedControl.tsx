import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { COMPACT_HIT_SLOP, RADII, SIZES, SPACING } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: COMPACT_HIT_SLOP, bottom: COMPACT_HIT_SLOP };

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; spokenLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange, isDisabled } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} hitSlop={HIT_SLOP} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.spokenLabel ?? option.label}
          aria-checked={option.value === value}
          disabled={isDisabled}
          hitSlop={HIT_SLOP}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text weight={option.value === value ? 'bold' : 'semibold'} isCompact>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.field,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.compactControl,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
  },
  selected: { backgroundColor: colors.surface },
}));

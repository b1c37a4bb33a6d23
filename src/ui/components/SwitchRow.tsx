import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { COMPACT_HIT_SLOP, RADII, SIZES, SPACING } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row, label included, is its touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={COMPACT_HIT_SLOP}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text variant="label" weight="bold">
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZES.compactControl,
  },
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
}));

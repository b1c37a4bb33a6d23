import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADII, TONE_COLORS, type Tone } from '../tokens';
import { Icon } from './Icon';

export function IconCircle({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={30} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
  },
});

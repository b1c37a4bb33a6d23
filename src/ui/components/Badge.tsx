import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { RADII, SPACING, TONE_COLORS, type Tone } from '../tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.card,
  },
});

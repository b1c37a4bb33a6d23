import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { createThemedStyles, useColors } from '../theme';
import { RADII, SPACING, TONE_COLORS, type Tone } from '../tokens';
import { Button, type Action } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  success: CircleCheck,
  warning: Info,
  danger: TriangleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A screen reader announces a 'warning' or 'danger' notice when it appears. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[TONE_COLORS[tone].background];
  const color = tone === 'neutral' ? 'text' : TONE_COLORS[tone].foreground;
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <Row
      gap="md"
      style={[styles.notice, tone === 'neutral' ? styles.neutral : { backgroundColor }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={color} />
      <Column gap="sm" isFlexible>
        <Column accessible role={isAlert ? 'alert' : undefined}>
          {title !== undefined && (
            <Text weight="bold" color={color}>
              {title}
            </Text>
          )}
          <Text variant={isAlert ? 'control' : 'caption'} weight="medium" color={color}>
            {message}
          </Text>
        </Column>
        {action && (
          <Row>
            <Button {...action} variant="secondary" isCompact />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADII.card },
  neutral: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));

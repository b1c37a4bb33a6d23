import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { joinSpokenParts } from '@/i18n/text';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A picture in the position of `icon`. */
  picture?: ReactNode;
  value?: string;
  onPress?: () => void;
  /** When defined, the row is one of several exclusive options. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, value, onPress, isSelected, isBusy } = props;
  const colors = useColors();
  const color = props.isDestructive ? 'danger' : 'text';
  const spokenLabel = joinSpokenParts([title, subtitle, value]);

  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : props.picture}
      <Column isFlexible>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text color={onPress ? 'textMuted' : 'text'} weight="semibold" style={styles.value}>
          {value}
        </Text>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
      {isSelected && <Icon icon={Check} />}
      {props.hasChevron && !isBusy && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={spokenLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={props.isDisabled || isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});

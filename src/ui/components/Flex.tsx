import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '../tokens';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'none', isFlexible, style, ...rest }: ColumnProps): ReactNode {
  return <View {...rest} style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />;
}

interface RowProps extends ColumnProps {
  /** Moves the first and the last child to the row's ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
  isTopAligned?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const { gap = 'sm', isSpread, isWrapping, isTopAligned, style, ...rest } = props;
  return (
    <Column
      {...rest}
      gap={gap}
      style={[
        styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});

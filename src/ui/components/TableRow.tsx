import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { SPACING } from '../tokens';

interface TableRowProps {
  children: ReactNode;
  isHeader?: boolean;
}

/** A row of a `CardList` whose children are cells of equal width. */
export function TableRow({ children, isHeader }: TableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isHeader && styles.header]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, index > 0 && styles.laterCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.surfaceMuted },
  cell: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  laterCell: { borderStartWidth: 1, borderColor: colors.border },
}));

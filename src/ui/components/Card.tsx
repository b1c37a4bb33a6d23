import { Children, Fragment, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';
import { RADII, SPACING } from '../tokens';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A bordered surface with padding. */
export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.first, styles.last, styles.padded, style]}>{children}</View>
  );
}

/** A bordered surface with a divider between its children, which bring their own padding. */
export function CardList({ children, style }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.first, styles.last, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardRowProps extends CardProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Together the rows look like a `CardList`. */
export function CardRow({ children, isFirst, isLast, style }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { gap: SPACING.md, padding: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../tokens';
import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Column gap="lg" style={styles.content}>
        {picture}
        <Column gap="sm" style={styles.text}>
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text variant="label" weight="medium" color="textMuted" isCentered>
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingTop: 28 },
  content: { alignItems: 'center', paddingBottom: SPACING.sm },
  text: { alignSelf: 'stretch' },
});

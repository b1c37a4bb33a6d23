import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  isOptional?: boolean;
  /** False for the label of a single field. */
  isHeading?: boolean;
  /** Shown at the row's end. */
  children?: ReactNode;
}

export function SectionTitle(props: SectionTitleProps): ReactNode {
  const { title, isOptional, isHeading = true, children } = props;
  const { t } = useTranslation();
  return (
    <Row isSpread isWrapping>
      <Row gap="xs" isWrapping style={styles.title}>
        <Text
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'label' : 'body'}
          weight="bold"
        >
          {title}
        </Text>
        {isOptional && <Text color="textMuted">{t('common.optional')}</Text>}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

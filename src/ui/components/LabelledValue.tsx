import type { ReactNode } from 'react';

import type { Script } from '../typography';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value?: string;
  script?: Script;
  /** Replaces everything that a screen reader would say. */
  spokenLabel?: string;
  /** Shown after `value`. */
  children?: ReactNode;
}

export function LabelledValue(props: LabelledValueProps): ReactNode {
  const { label, value, script, spokenLabel, children } = props;
  return (
    <Column accessible role="group" aria-label={spokenLabel}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row gap="xs" isWrapping>
        {value !== undefined && (
          <Text selectable weight="semibold" script={script}>
            {value}
          </Text>
        )}
        {children}
      </Row>
    </Column>
  );
}

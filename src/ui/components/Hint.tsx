import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface HintProps {
  text: string;
  icon?: LucideIcon;
  isCentered?: boolean;
}

/** A muted line that explains the control or list beside it. */
export function Hint({ text, icon, isCentered }: HintProps): ReactNode {
  return (
    <Row>
      {icon && <Icon icon={icon} size={16} color="textMuted" />}
      <Column isFlexible>
        <Text variant="caption" color="textMuted" isCentered={isCentered}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Part } from '@/core/schemas/parts';
import { useFormatter } from '@/providers/LanguageProvider';

import { getCompatibilityBadge } from './compatibilityBadge';
import { PartImage } from './PartImage';
import { Badge } from '../components/Badge';
import { CodeTag } from '../components/CodeTag';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';

export function PartHeading({ part }: { part: Part }): ReactNode {
  const { t } = useTranslation();
  const [oeNumber] = part.oeNumbers;
  return (
    <Row gap="md">
      <PartImage part={part} />
      <Column gap="xs" isFlexible>
        <Text variant="name">{useFormatter().getName(part)}</Text>
        <Row isWrapping>
          {oeNumber !== undefined && <CodeTag code={oeNumber} />}
          {part.compatibility && <Badge {...getCompatibilityBadge(t, part.compatibility)} />}
        </Row>
      </Column>
    </Row>
  );
}

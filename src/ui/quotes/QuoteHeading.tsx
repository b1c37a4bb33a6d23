import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '@/i18n/text';

import { Badge, type BadgeProps } from '../components/Badge';
import { Column, Row } from '../components/Flex';
import { Hint } from '../components/Hint';
import { Text } from '../components/Text';

const STATUS_BADGES = {
  draft: { icon: FilePen },
  sending: { icon: Send },
  failed: { icon: TriangleAlert, tone: 'danger' },
  sent: { icon: Check },
  answered: { icon: MessageSquareText, tone: 'success' },
  unread: { icon: MessageSquareDot, tone: 'success' },
  closed: { icon: Archive },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

interface QuoteHeadingProps {
  description: string;
  status: keyof typeof STATUS_BADGES;
  details: string;
  maxLineCount?: number;
}

export function QuoteHeading(props: QuoteHeadingProps): ReactNode {
  const { description, status, details, maxLineCount } = props;
  const { t } = useTranslation();
  return (
    <Column>
      <Row isTopAligned>
        <Column isFlexible>
          <Text variant="name" numberOfLines={maxLineCount}>
            {isolateText(description)}
          </Text>
        </Column>
        <Badge {...STATUS_BADGES[status]} label={t(`quotes.status.${status}`)} />
      </Row>
      <Hint text={details} />
    </Column>
  );
}

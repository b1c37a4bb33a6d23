import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listCheapest } from '@/core/offerPrices';
import type { QuoteDetail } from '@/core/schemas/quotes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMarkRepliesRead } from '@/hooks/useUnreadQuotes';
import { isolateText } from '@/i18n/text';

import { CardList } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Column, Row } from '../components/Flex';
import { StatePicture } from '../components/StatePicture';
import { Text } from '../components/Text';
import { BranchButtons } from '../offers/BranchButtons';
import { OfferHeading } from '../offers/OfferHeading';
import { SPACING } from '../tokens';

export function QuoteReplies({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const { replies } = quote;
  const title = t('quotes.replyCount', { count: replies.length });
  useMarkRepliesRead(quote);
  useAnnouncement(title);

  if (replies.length === 0) {
    const isClosed = quote.status === 'closed';
    return (
      <EmptyState
        picture={<StatePicture category="steering" icon={isClosed ? Archive : Clock} />}
        title={isClosed ? title : t('quotes.detail.waitingTitle')}
        message={t(isClosed ? 'quotes.detail.closedMessage' : 'quotes.detail.waitingMessage')}
      />
    );
  }

  const cheapestReplies = listCheapest(replies);
  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <CardList>
        {replies.map((reply) => (
          <Column key={reply.id} gap="sm" style={styles.reply}>
            <Column accessible gap="xs">
              <OfferHeading offer={reply} isLowest={cheapestReplies.includes(reply)} />
              {reply.note !== null && <Text>{isolateText(reply.note)}</Text>}
            </Column>
            <Row isWrapping>
              <BranchButtons store={reply.store} branch={reply.branch} />
            </Row>
          </Column>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ reply: { padding: SPACING.md } });

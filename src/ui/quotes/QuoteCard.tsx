import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/core/schemas/quotes';
import { useMediaSources } from '@/hooks/useImageSources';
import { joinSpokenParts } from '@/i18n/text';
import { useFormatter } from '@/providers/LanguageProvider';

import { QuoteHeading } from './QuoteHeading';
import { Thumbnails } from './Thumbnails';
import { useQuoteDetails } from './useQuoteDetails';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Flex';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Price } from '../offers/Price';
import { createThemedStyles } from '../theme';

interface QuoteCardProps {
  quote: Quote;
  isUnread: boolean;
}

export const QuoteCard = memo(function QuoteCard({ quote, isUnread }: QuoteCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const details = useQuoteDetails(quote);
  const thumbnailSources = useMediaSources(quote.photoKeys, 'thumbnail');
  const { id, description, status, replyCount, lowestPrice } = quote;
  const progress =
    status === 'sent'
      ? t('quotes.waitingFor', { count: quote.storeCount })
      : t('quotes.replyCount', { count: replyCount });

  return (
    <Touchable
      aria-label={joinSpokenParts([
        description,
        t(`quotes.status.${status}`),
        isUnread && t('quotes.status.unread'),
        details,
        progress,
        lowestPrice && formatMoney(lowestPrice),
      ])}
      onPress={() => router.navigate({ pathname: '/quotes/[id]', params: { id } })}
    >
      <Card style={isUnread && styles.unread}>
        <QuoteHeading
          description={description}
          status={isUnread && status === 'answered' ? 'unread' : status}
          details={details}
          maxLineCount={2}
        />
        <Row isWrapping>
          {quote.photoKeys.length > 0 && <Thumbnails sources={thumbnailSources} />}
          <Column style={styles.progress}>
            <Text variant="caption" color="textMuted">
              {progress}
            </Text>
            {lowestPrice && (
              <Price money={lowestPrice} prefix={replyCount > 1 ? t('offers.from') : undefined} />
            )}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  unread: { borderColor: colors.success },
  progress: { flexShrink: 1, alignItems: 'flex-end', marginStart: 'auto' },
}));

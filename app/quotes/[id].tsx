import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuote, useQuotes } from '@/hooks/useQuotes';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { StackScreen } from '@/ui/components/Screen';
import { ScrollContent } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { CloseQuoteButton } from '@/ui/quotes/CloseQuoteButton';
import { QuoteReplies } from '@/ui/quotes/QuoteReplies';
import { QuoteSummary } from '@/ui/quotes/QuoteSummary';

export default function QuoteRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useQuote(id);
  const listedQuote = useQuotes().data?.items.find((item) => item.id === id);
  const quote = resource.data ?? listedQuote;

  return (
    <StackScreen
      title={t('quotes.detail.title')}
      savedAt={resource.savedAt}
      footer={quote && quote.status !== 'closed' && <CloseQuoteButton quoteId={quote.id} />}
    >
      <ScrollContent onRefresh={resource.refetch}>
        {quote && <QuoteSummary quote={quote} />}
        {resource.data ? (
          <QuoteReplies quote={resource.data} />
        ) : (
          <ResourceFallback resource={resource} subject="quote">
            <Skeleton rowCount={3} />
          </ResourceFallback>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

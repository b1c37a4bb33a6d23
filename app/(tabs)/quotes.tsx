import { useFocusEffect, useIsFocused } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useQuoteDrafts } from '@/hooks/useQuoteDrafts';
import { useQuotes } from '@/hooks/useQuotes';
import { useUnreadQuoteIds } from '@/hooks/useUnreadQuotes';
import { hasContent } from '@/services/quotes/draftStore';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { ResourceFallback } from '@/ui/components/ResourceFallback';
import { ScreenBody } from '@/ui/components/Screen';
import { useScrollProps } from '@/ui/components/ScrollContent';
import { Skeleton } from '@/ui/components/Skeleton';
import { StatePicture } from '@/ui/components/StatePicture';
import { DraftCard } from '@/ui/quotes/DraftCard';
import { openQuoteForm } from '@/ui/quotes/openQuoteForm';
import { QuoteCard } from '@/ui/quotes/QuoteCard';
import { SPACING } from '@/ui/tokens';

export default function QuotesRoute(): ReactNode {
  const { t } = useTranslation();
  const resource = useQuotes(useIsFocused());
  const { data, refetch } = resource;
  const unreadIds = useUnreadQuoteIds();
  const requests = [...useQuoteDrafts().filter(hasContent), ...(data?.items ?? [])];
  const isEmpty = data !== undefined && requests.length === 0;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const newQuoteButton = <Button icon={Plus} label={t('quotes.new')} onPress={openQuoteForm} />;
  return (
    <ScreenBody savedAt={resource.savedAt} footer={!isEmpty && newQuoteButton}>
      <FlatList
        {...useScrollProps(refetch)}
        data={requests}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {'status' in item ? (
              <QuoteCard quote={item} isUnread={unreadIds.includes(item.id)} />
            ) : (
              <DraftCard draft={item} />
            )}
          </View>
        )}
        ListFooterComponent={
          <>
            {!data && (
              <ResourceFallback resource={resource}>
                <Skeleton rowCount={3} />
              </ResourceFallback>
            )}
            {isEmpty && (
              <EmptyState
                picture={<StatePicture category="lighting" icon={MessageSquareText} />}
                title={t('quotes.empty.title')}
                message={t('quotes.empty.message')}
              >
                {newQuoteButton}
              </EmptyState>
            )}
          </>
        }
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });

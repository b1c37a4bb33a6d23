import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PartSearch } from '@/hooks/usePartSearch';

import { Notice } from '../components/Notice';
import { ResourceFallback } from '../components/ResourceFallback';
import { Skeleton } from '../components/Skeleton';
import { HiddenByFiltersState } from '../offers/HiddenByFiltersState';
import { PART_ROW_IMAGE_SIZE } from '../parts/PartImage';
import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { NoMatchesState } from './NoMatchesState';

/** What follows the results, or stands in their position when there are none. */
export function SearchStatus({ search }: { search: PartSearch }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const page = search.data;

  if (!page || (search.isPrevious && page.items.length === 0)) {
    return (
      <ResourceFallback resource={search}>
        <Skeleton rowCount={4} pictureSize={PART_ROW_IMAGE_SIZE} />
      </ResourceFallback>
    );
  }
  if (page.items.length === 0) {
    return page.isHiddenByFilters ? (
      <HiddenByFiltersState />
    ) : (
      <NoMatchesState suggestedMode={page.suggestedMode} />
    );
  }
  if (!page.nextCursor) return null;
  return (
    <View style={styles.nextPage}>
      {search.hasLoadMoreFailed ? (
        <Notice
          tone="warning"
          message={t('search.loadMoreFailed')}
          action={{ icon: RotateCw, label: t('common.retry'), onPress: search.loadMore }}
        />
      ) : (
        <ActivityIndicator aria-label={t('search.loadingMore')} color={colors.textMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ nextPage: { paddingTop: SPACING.lg } });

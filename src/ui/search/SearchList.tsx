import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, type ListRenderItemInfo } from 'react-native';

import type { SearchResult } from '@/core/schemas/search';
import type { SearchTerms } from '@/core/searchInput';
import type { PartSearch } from '@/hooks/usePartSearch';
import { useRecordSearch } from '@/hooks/useSearchHistory';
import { useActiveVehicle, useSetActiveVehicleId } from '@/hooks/useVehicles';
import { useSearchController } from '@/providers/SearchProvider';

import { CardRow } from '../components/Card';
import { useScrollProps } from '../components/ScrollContent';
import { VehicleChip } from '../garage/VehicleChip';
import { openPart } from '../parts/openPart';
import { OPACITIES } from '../tokens';
import { QueryBox } from './QueryBox';
import { ResultRow } from './ResultRow';
import { SearchControls } from './SearchControls';
import { SearchStart } from './SearchStart';
import { SearchStatus } from './SearchStatus';

/** The query box is a row of the list, because only a row can stay pinned while others scroll. */
type SearchRow = 'queryBox' | 'controls' | SearchResult;

/** Index 0 is the list's header, and index 1 its first row. */
const STICKY_INDICES = [1];

function getRowKey(row: SearchRow): string {
  return typeof row === 'string' ? row : `part:${row.id}`;
}

function ActiveVehicleChip(): ReactNode {
  return <VehicleChip vehicle={useActiveVehicle()} onSelect={useSetActiveVehicleId()} />;
}

interface SearchListProps {
  terms: SearchTerms | null;
  search: PartSearch;
}

export function SearchList({ terms, search }: SearchListProps): ReactNode {
  const listRef = useRef<FlatList<SearchRow>>(null);
  const { getInput } = useSearchController();
  const recordSearch = useRecordSearch();
  const results = search.data?.items;
  const rows = useMemo<SearchRow[]>(() => ['queryBox', 'controls', ...(results ?? [])], [results]);

  const termsKey = JSON.stringify(terms);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [termsKey]);

  const openResult = useCallback(
    (partId: string) => {
      Keyboard.dismiss();
      recordSearch(getInput());
      openPart(partId);
    },
    [recordSearch, getInput],
  );

  function renderRow({ item: row }: ListRenderItemInfo<SearchRow>): ReactElement {
    if (row === 'queryBox') return <QueryBox />;
    if (row === 'controls') return <SearchControls terms={terms} search={search} />;
    return (
      <CardRow
        isFirst={row === results?.[0]}
        isLast={row === results?.at(-1)}
        style={search.isPrevious && styles.previous}
      >
        <ResultRow result={row} onOpen={openResult} />
      </CardRow>
    );
  }

  return (
    <FlatList
      ref={listRef}
      {...useScrollProps(async () => terms && search.refetch())}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={ActiveVehicleChip}
      ListFooterComponent={terms ? <SearchStatus search={search} /> : <SearchStart />}
      stickyHeaderIndices={STICKY_INDICES}
      // On Android, clipping would detach the pinned query box and take its focus.
      removeClippedSubviews={false}
      windowSize={7}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={search.hasLoadMoreFailed ? undefined : search.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({ previous: { opacity: OPACITIES.pressed } });

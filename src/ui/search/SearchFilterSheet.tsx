import unionBy from 'lodash/unionBy';
import type { ReactNode } from 'react';

import type { SearchPage } from '@/core/schemas/search';
import type { SearchTerms } from '@/core/searchInput';
import { usePartSearch } from '@/hooks/usePartSearch';

import { FilterSheet } from '../offers/FilterSheet';

interface SearchFilterSheetProps {
  terms: SearchTerms;
  /** The results on screen. */
  page: SearchPage | undefined;
  onClose: () => void;
}

/** Offers the stores and the currency of the results that the current filters hide, too. */
export function SearchFilterSheet({ terms, page, onClose }: SearchFilterSheetProps): ReactNode {
  const unfilteredPage = usePartSearch(terms, {}).data ?? page;
  return (
    <FilterSheet
      stores={unionBy(page?.stores, unfilteredPage?.stores, 'id')}
      offers={unfilteredPage?.items.flatMap((result) => result.offers) ?? []}
      onClose={onClose}
    />
  );
}

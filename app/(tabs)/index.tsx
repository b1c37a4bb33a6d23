import type { ReactNode } from 'react';

import { getSearchTerms } from '@/core/searchInput';
import { useFilters } from '@/hooks/useFilters';
import { useAutomaticLocationPicker } from '@/hooks/useLocationPicker';
import { usePartSearch } from '@/hooks/usePartSearch';
import { useSearchController } from '@/providers/SearchProvider';
import { ScreenBody } from '@/ui/components/Screen';
import { SearchList } from '@/ui/search/SearchList';
import { useBackToStart } from '@/ui/search/useBackToStart';

export default function SearchRoute(): ReactNode {
  const terms = getSearchTerms(useSearchController().input);
  const search = usePartSearch(terms, useFilters());
  useAutomaticLocationPicker();
  useBackToStart();

  return (
    <ScreenBody savedAt={search.savedAt}>
      <SearchList terms={terms} search={search} />
    </ScreenBody>
  );
}

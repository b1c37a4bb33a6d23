import type { ReactNode } from 'react';

import { getSearchTerms } from '@/core/searchInput';
import { useAutomaticLocationPicker } from '@/hooks/useLocationPicker';
import { usePartSearch } from '@/hooks/usePartSearch';
import { useSearchController } from '@/providers/SearchProvider';
import { ScreenBody } from '@/ui/components/Screen';
import { SearchList } from '@/ui/search/SearchList';

export default function SearchRoute(): ReactNode {
  const terms = getSearchTerms(useSearchController().input);
  const search = usePartSearch(terms);
  useAutomaticLocationPicker();

  return (
    <ScreenBody savedAt={search.savedAt}>
      <SearchList terms={terms} search={search} />
    </ScreenBody>
  );
}

import { memo, type ReactNode } from 'react';

import { CategoryTiles } from './CategoryTiles';
import { RecentSearches } from './RecentSearches';
import { Column } from '../components/Flex';

/** What Search shows while there is nothing to search for. */
export const SearchStart = memo(function SearchStart(): ReactNode {
  return (
    <Column gap="lg">
      <RecentSearches />
      <CategoryTiles />
    </Column>
  );
});

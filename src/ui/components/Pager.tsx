import range from 'lodash/range';
import type { ReactNode } from 'react';
import { TabView } from 'react-native-tab-view';

import { useLanguage } from '@/providers/LanguageProvider';
import { getDirection } from '@/services/language';

interface PagerProps {
  pageCount: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

/** Fills its parent with pages that are swiped in the reading direction. */
export function Pager({ pageCount, index, onIndexChange, renderPage }: PagerProps): ReactNode {
  const routes = range(pageCount).map((pageIndex) => ({ key: String(pageIndex), pageIndex }));
  return (
    <TabView
      direction={getDirection(useLanguage())}
      navigationState={{ index, routes }}
      onIndexChange={onIndexChange}
      renderScene={({ route }) => renderPage(route.pageIndex)}
      renderTabBar={() => null}
    />
  );
}

import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { Column } from './Flex';

type Refresh = () => Promise<unknown>;
type SharedScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Returns the props of a screen's scroll view or list. `onRefresh` adds pull to refresh. */
export function useScrollProps(onRefresh?: Refresh): SharedScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    contentContainerStyle: [
      CONTENT_COLUMN_STYLE,
      { paddingTop: SPACING.md, paddingBottom: insets.bottom + SPACING.xl },
    ],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.textMuted}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: Refresh;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps): ReactNode {
  return (
    <ScrollView ref={ref} {...useScrollProps(onRefresh)}>
      <Column gap="md">{children}</Column>
    </ScrollView>
  );
}

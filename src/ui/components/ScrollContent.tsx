import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { CONTENT_COLUMN_STYLE } from './contentColumn';
import { useFocusedInputScroll } from './useFocusedInputScroll';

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
  ref?: RefObject<ScrollView | null>;
}

export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps): ReactNode {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  return (
    <ScrollView
      ref={scrollRef}
      {...useScrollProps(onRefresh)}
      {...useFocusedInputScroll(scrollRef, contentRef)}
    >
      <View ref={contentRef} style={{ gap: SPACING.md }}>
        {children}
      </View>
    </ScrollView>
  );
}

import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../tokens';

/**
 * Returns the props that keep the focused input inside `contentRef` in view when the keyboard or a
 * footer shortens the scroll view. A UIScrollView keeps its offset when its frame changes.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  const offsetRef = useRef(0);
  // Leaves room for the input's error message.
  const bottomMargin = useSafeAreaInsets().bottom + SIZES.touchTarget;

  return {
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      if (!contentRef.current) return;
      const viewportHeight = nativeEvent.layout.height;
      // measureLayout does not call back for an input of another screen or of a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + bottomMargin - viewportHeight);
          if (y > offsetRef.current) scrollRef.current?.scrollTo({ y });
        },
      );
    },
  };
}

import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '../tokens';

/** The centred column, with its side margins, in which all content lies. */
export const CONTENT_COLUMN_STYLE: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  paddingHorizontal: SPACING.lg,
};

/** Returns the width of that column between its margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SPACING.lg;
}

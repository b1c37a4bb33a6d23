import { Children, type ReactNode } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsRtl } from '@/providers/LanguageProvider';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import {
  getScript,
  getTypeStyle,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type Script,
  type TypeVariant,
  type Weight,
} from '../typography';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  weight?: Weight;
  color?: ColorName;
  /** Defaults to the script of the app's language, or of the text if that is Arabic. */
  script?: Script;
  isCentered?: boolean;
  /** Keeps the text on one line, and shrinks it to fit. */
  isCompact?: boolean;
}

const COMPACT_PROPS: NativeTextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

/** Allows more lines for larger text, so that as many words are shown. One line stays one line. */
function scaleLineCount(lineCount: number | undefined): number | undefined {
  if (lineCount === undefined || lineCount === 1) return lineCount;
  return Math.ceil(lineCount * Math.max(1, PixelRatio.getFontScale()));
}

export function Text(props: TextProps): ReactNode {
  const {
    variant = 'body',
    weight,
    color = 'text',
    script,
    isCentered,
    isCompact,
    numberOfLines,
    ...rest
  } = props;
  const colors = useColors();
  const isRtl = useIsRtl();
  const plainText = Children.toArray(rest.children).join('');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={scaleLineCount(numberOfLines)}
      {...(isCompact && COMPACT_PROPS)}
      {...rest}
      style={[
        getTypeStyle(variant, script ?? getScript(plainText, isRtl), weight),
        { flexShrink: 1, color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        // adjustsFontSizeToFit does not scale a line height. If rounding leaves the frame shorter
        // than the line, no font size fits and the text shrinks to 4 pt.
        isCompact && { lineHeight: undefined },
        rest.style,
      ]}
    />
  );
}

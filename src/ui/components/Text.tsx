import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

export function Text(props: TextProps): ReactNode {
  const {
    variant = 'body',
    weight,
    color = 'text',
    script,
    isCentered,
    isCompact,
    ...rest
  } = props;
  const colors = useColors();
  const isRtl = useIsRtl();
  const plainText = Children.toArray(rest.children).join('');

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isCompact && COMPACT_PROPS)}
      {...rest}
      style={[
        getTypeStyle(variant, script ?? getScript(plainText, isRtl), weight),
        { flexShrink: 1, color: colors[color], writingDirection: isRtl ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        rest.style,
      ]}
    />
  );
}

import {
  createContext,
  createElement,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useIsRtl } from '@/providers/LanguageProvider';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { getScript, getTypeStyle, MAX_FONT_SCALE, type Weight } from '../typography';

/** A bottom sheet supplies its own input component, through which it follows the keyboard. */
export const InputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** A Latin keyboard in upper case and without suggestions, for a VIN or a part number. */
export const CODE_KEYBOARD_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
};

export interface InputProps extends TextInputProps {
  /** For codes, numbers and addresses, which read left to right in both languages. */
  isLtr?: boolean;
  weight?: Weight;
}

/** A text input without a frame. */
export function Input({ isLtr, weight, style, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  const isRtl = useIsRtl();
  const script = isLtr && rest.value ? 'latin' : getScript(rest.value ?? '', isRtl);
  // A line height would move the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTypeStyle('input', script, weight);

  return createElement(useContext(InputComponentContext), {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.text,
    ...rest,
    style: [
      styles.input,
      rest.multiline && styles.multiline,
      { fontFamily, fontSize, color: colors.text },
      // Unlike that of Text, the alignment of TextInput is not mirrored.
      { textAlign: isRtl ? 'right' : 'left', writingDirection: isRtl && !isLtr ? 'rtl' : 'ltr' },
      style,
    ],
  });
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  multiline: { minHeight: 88, maxHeight: 200, paddingVertical: SPACING.md, verticalAlign: 'top' },
});

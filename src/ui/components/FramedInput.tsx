import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Input, type InputProps } from './Input';
import { useFieldFrameStyle } from './useFieldFrameStyle';

export interface FramedInputProps extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  prefix?: ReactNode;
  suffix?: ReactNode;
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function FramedInput(props: FramedInputProps): ReactNode {
  const { prefix, suffix, isInvalid, frameStyle, ...rest } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldFrameStyle({ isFocused, isInvalid }), frameStyle]}>
      {prefix}
      <Input {...rest} onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)} />
      {suffix}
    </View>
  );
}

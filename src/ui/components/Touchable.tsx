import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITIES } from '../tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and a disabled look. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITIES.pressed },
        rest.disabled && { opacity: OPACITIES.disabled },
      ]}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, type ColorName } from '../tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 40;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, color, isFilled, style } = props;
  return (
    <Touchable
      aria-label={label}
      hitSlop={(SIZES.touchTarget - BUTTON_SIZE) / 2}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.pill,
  },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { createThemedStyles } from '../theme';
import { SIZES } from '../tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function Checkbox({ label, isChecked, onPress }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={(SIZES.touchTarget - BOX_SIZE) / 2}
      onPress={onPress}
      style={[styles.box, isChecked && styles.checked]}
    >
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Category } from '@/core/schemas/parts';

import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { createThemedStyles } from '../theme';
import { RADII } from '../tokens';
import { Icon } from './Icon';

/** In a shorter window the picture shrinks, so that the button below it stays in view. */
const MIN_FULL_SIZE_HEIGHT = 700;

interface StatePictureProps {
  category: Category;
  icon: LucideIcon;
}

/** The picture of an empty or failed state: a part, with an icon that says what happened. */
export function StatePicture({ category, icon }: StatePictureProps): ReactNode {
  const styles = useStyles();
  const size = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT ? 48 : 84;
  return (
    <View style={[styles.circle, { padding: size / 4 }]}>
      <CategoryIllustration category={category} size={size} />
      <View style={[styles.icon, { padding: size / 8 }]}>
        <Icon icon={icon} size={20} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: RADII.pill, backgroundColor: colors.imageSurface },
  icon: {
    position: 'absolute',
    end: -12,
    bottom: -4,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

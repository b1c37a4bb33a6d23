import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@/core/schemas/parts';

import { CategoryIllustration } from '../illustrations/CategoryIllustration';
import { createThemedStyles } from '../theme';
import { RADII } from '../tokens';
import { Icon } from './Icon';

interface StatePictureProps {
  category: Category;
  icon: LucideIcon;
}

/** The picture of an empty or failed state: a part, with an icon that says what happened. */
export function StatePicture({ category, icon }: StatePictureProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <CategoryIllustration category={category} size={84} />
      <View style={styles.icon}>
        <Icon icon={icon} size={22} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.imageSurface },
  icon: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    padding: 10,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

import type { Category } from '@/core/schemas/parts';

const SOURCES: Record<Category, number> = {
  brakes: require('../../../assets/illustrations/brake-disc.svg'),
  filters: require('../../../assets/illustrations/oil-filter.svg'),
  ignition: require('../../../assets/illustrations/spark-plug.svg'),
  suspension: require('../../../assets/illustrations/shock-absorber.svg'),
  electrical: require('../../../assets/illustrations/battery.svg'),
  cooling: require('../../../assets/illustrations/radiator.svg'),
  lighting: require('../../../assets/illustrations/headlight.svg'),
  engine: require('../../../assets/illustrations/drive-belt.svg'),
  steering: require('../../../assets/illustrations/steering-wheel.svg'),
  transmission: require('../../../assets/illustrations/gearbox.svg'),
  climate: require('../../../assets/illustrations/ac-compressor.svg'),
  body: require('../../../assets/illustrations/side-mirror.svg'),
  other: require('../../../assets/illustrations/hex-nut.svg'),
};

interface CategoryIllustrationProps {
  category: Category;
  size: DimensionValue;
  /** Fades the picture, so that nobody takes it for a photo of the part. */
  isMuted?: boolean;
}

export function CategoryIllustration(props: CategoryIllustrationProps): ReactNode {
  const { category, size, isMuted } = props;
  return (
    <Image
      source={SOURCES[category]}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size, opacity: isMuted ? 0.3 : 1 }}
    />
  );
}

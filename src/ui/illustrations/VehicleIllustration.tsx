import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BodyType } from '@/core/schemas/vehicles';
import { useIsRtl } from '@/providers/LanguageProvider';

import { MIRRORED_STYLE } from '../components/Icon';

const HEIGHT_RATIO = 90 / 240;

const SOURCES: Record<BodyType, number> = {
  sedan: require('../../../assets/illustrations/vehicle-sedan.svg'),
  hatchback: require('../../../assets/illustrations/vehicle-hatchback.svg'),
  suv: require('../../../assets/illustrations/vehicle-suv.svg'),
  pickup: require('../../../assets/illustrations/vehicle-pickup.svg'),
  van: require('../../../assets/illustrations/vehicle-van.svg'),
};

interface VehicleIllustrationProps {
  /** Null, for an unlisted model, is drawn as a sedan. */
  bodyType: BodyType | null;
  width: number;
}

/** A vehicle that faces the reading direction. */
export function VehicleIllustration({ bodyType, width }: VehicleIllustrationProps): ReactNode {
  return (
    <Image
      source={SOURCES[bodyType ?? 'sedan']}
      accessibilityLabel=""
      contentFit="contain"
      style={[styles.image, { width, height: width * HEIGHT_RATIO }, useIsRtl() && MIRRORED_STYLE]}
    />
  );
}

const styles = StyleSheet.create({ image: { alignSelf: 'center', maxWidth: '100%' } });

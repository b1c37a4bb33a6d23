import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return (
    <Image
      source={require('../../../assets/illustrations/logo.svg')}
      accessibilityLabel=""
      style={{ width: 32, height: 32 }}
    />
  );
}

import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinates } from '@/core/schemas/common';

import type { LinkService } from '../types';

/** canOpenURL is not used: it answers false for any scheme that the manifest does not declare. */
function hasSucceeded(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    () => false,
  );
}

function buildDirectionsUrl({ lat, lng }: Coordinates, label: string): string {
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // A geo: URI ends its label at a parenthesis, which encodeURIComponent does not escape.
  return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

export const links: LinkService = {
  openDialer: (phone) => hasSucceeded(openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)),
  openDirections: (destination, label) =>
    hasSucceeded(openURL(buildDirectionsUrl(destination, label))),
  openAppSettings: () => hasSucceeded(openSettings()),
};

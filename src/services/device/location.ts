import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService, PositionResult } from '../types';
import { toPermissionState } from './permissions';

/** expo-location has no timeout option, and a request made indoors may never settle. */
const POSITION_TIMEOUT_MS = 12_000;

async function readPosition(isSilent: boolean): Promise<PositionResult> {
  try {
    if (!(await hasServicesEnabledAsync())) return { error: 'services_off' };
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: !isSilent,
    });
    return { coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { error: 'unavailable' };
  }
}

export const location: LocationService = {
  getPermission: async () => toPermissionState(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestForegroundPermissionsAsync()),

  getPosition: ({ isSilent = false } = {}) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ error: 'timeout' }), POSITION_TIMEOUT_MS);
      void readPosition(isSilent)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    }),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};

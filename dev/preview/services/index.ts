import { isolateLtr } from '@/i18n/text';
import type { NetworkService, Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import noop from 'lodash/noop';

import { readSettings } from '../settings';
import { getStrings } from '../strings';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { layoutDirection } from './layoutDirection';
import { createPermission, openSystemSettings } from './permissions';
import { photos } from './photos';

const RIYADH_POSITION = { lat: 24.7136, lng: 46.6753 };

const network: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function showExternalApp(title: string, message: string): Promise<boolean> {
  await dialogs.showDialog({ title, message, cancelLabel: getStrings().close, actions: [] });
  return true;
}

async function shareMessage(message: string): Promise<void> {
  const { share, close, copy } = getStrings();
  const actions = [{ id: 'copy', label: copy }];
  if (await dialogs.showDialog({ title: share, message, cancelLabel: close, actions })) {
    await navigator.clipboard.writeText(message);
  }
}

export function createPreviewServices(): Services {
  const apiUrl = readSettings().apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be the address of the API server');
  return {
    apiUrl,
    locale: getLocales()[0],
    storage: AsyncStorage,
    camera,
    photos,
    network,
    dialogs,
    layoutDirection,
    location: {
      ...createPermission('locationPermission'),
      async getPosition() {
        const error = readSettings().positionError;
        return error ? { error } : { coordinates: RIYADH_POSITION };
      },
      openLocationSettings: openSystemSettings,
    },
    links: {
      openDialer: (phone) => showExternalApp(getStrings().dialer, isolateLtr(phone)),
      openDirections: (_destination, label) => showExternalApp(getStrings().maps, label),
      openAppSettings: () => openSystemSettings().then(() => true),
    },
    share: { shareMessage },
    haptics: { playSuccess: noop, playSelection: noop },
    generateId: randomUUID,
  };
}

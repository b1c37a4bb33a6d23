import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Services } from '../types';
import { camera } from './camera';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { share } from './share';

export function createDeviceServices(apiUrl: string | undefined): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be the address of the API server');
  return {
    apiUrl,
    locale: getLocales()[0],
    storage: AsyncStorage,
    camera,
    photos,
    location,
    network,
    links,
    share,
    dialogs,
    haptics,
    layoutDirection,
    generateId: randomUUID,
  };
}

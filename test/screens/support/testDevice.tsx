import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { layoutDirection } from '@/services/device/layoutDirection';
import { createEventChannel } from '@/services/eventChannel';

import { createMemoryStorage } from '../../support/memoryStorage';

const PHOTO_BYTES = readFileSync(join(__dirname, '../../../assets/splash-icon.png'));

export const GPS_POSITION = { lat: 24.7136, lng: 46.6753 };

/** A request sets `permission` to `userChoice`, unless the permission is blocked. */
function createPermissionService(methods) {
  const service = {
    ...methods,
    permission: 'undetermined',
    userChoice: 'granted',
    getPermission: async () => service.permission,
    requestPermission: jest.fn(async () => {
      if (service.permission !== 'blocked') service.permission = service.userChoice;
      return service.permission;
    }),
  };
  return service;
}

/** Tests find it by its test id, and fire its 'barcodeScan' and 'error' events. */
function Viewfinder({ ref, onReady, ...props }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="viewfinder" {...props} />;
}

function createPhotoService(photoFiles) {
  return {
    pickFromGallery: jest.fn(async () => ['file:///cache/gallery.heic']),
    importPhoto: jest.fn(async () => {
      const fileName = `${randomUUID()}.jpg`;
      photoFiles.add(fileName);
      return fileName;
    }),
    getPhotoUri: (fileName) => `file:///documents/${fileName}`,
    createUploadPart: jest.fn(async () => new Blob([PHOTO_BYTES], { type: 'image/png' })),
    deletePhoto: (fileName) => void photoFiles.delete(fileName),
    deleteAllPhotos: () => photoFiles.clear(),
    clearImageCache: jest.fn(async () => {}),
  };
}

/** A phone whose storage and photos outlive the app, so that a test can restart the app on it. */
export function createTestDevice(apiUrl, storedTexts) {
  const storageRows = new Map(Object.entries(storedTexts));
  const photoFiles = new Set();
  const networkChanges = createEventChannel();
  let isConnected = true;

  const services = {
    apiUrl,
    locale: { languageCode: 'en', regionCode: 'SA' },
    storage: createMemoryStorage(storageRows),
    camera: createPermissionService({ Viewfinder }),
    photos: createPhotoService(photoFiles),
    location: createPermissionService({
      getPosition: jest.fn(async () => ({ coordinates: GPS_POSITION })),
      openLocationSettings: jest.fn(async () => {}),
    }),
    network: {
      subscribe(listener) {
        listener(isConnected);
        return networkChanges.subscribe(listener);
      },
    },
    links: {
      openDialer: jest.fn(async () => true),
      openDirections: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => true),
    },
    share: { shareMessage: jest.fn(async () => {}) },
    // A dialog is cancelled unless the test has queued an action id with mockResolvedValueOnce.
    dialogs: { showDialog: jest.fn(async () => null) },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    layoutDirection: {
      DirectionView: layoutDirection.DirectionView,
      setNativeDirection: jest.fn(),
      reloadApp: jest.fn(async () => {}),
    },
    generateId: randomUUID,
  };

  return {
    services,
    storageRows,
    photoFiles,
    readStoredValue: (key) => JSON.parse(storageRows.get(key) ?? 'null'),
    setConnected(value) {
      isConnected = value;
      networkChanges.emit(value);
    },
  };
}

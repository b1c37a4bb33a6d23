import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinates } from '@/core/schemas/common';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiRemove'
>;

/** 'denied' can be requested again. 'blocked' changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. */
  onBarcodeScan?: (barcode: string) => void;
  onReady?: () => void;
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the picture of the back camera. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Photos are addressed by file name, because iOS moves the app's directory at each update. */
export interface PhotoService {
  /** Resolves with the URIs of temporary files, or with none when the user cancels. */
  pickFromGallery(maxCount: number): Promise<string[]>;
  /** Stores an upright JPEG of at most PHOTO_LONG_EDGE_PX and resolves with its file name. */
  importPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  /** Resolves with the value to append to a FormData. */
  createUploadPart(fileName: string): Promise<Blob>;
  deletePhoto(fileName: string): void;
  /** Deletes the stored photos and the temporary files of the camera and the gallery. */
  deleteAllPhotos(): void;
  clearImageCache(): Promise<void>;
}

export type PositionError = 'services_off' | 'timeout' | 'unavailable';

export type PositionResult =
  | { coordinates: Coordinates; error?: undefined }
  | { coordinates?: undefined; error: PositionError };

export interface LocationService extends PermissionService {
  /** Needs a granted permission. Unless `isSilent`, Android may ask to improve the accuracy. */
  getPosition(options?: { isSilent?: boolean }): Promise<PositionResult>;
  /** Opens the system screen that is closest to the location services switch. */
  openLocationSettings(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and at each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Each method resolves with false when no app can handle the request. */
export interface LinkService {
  openDialer(phone: string): Promise<boolean>;
  openDirections(destination: Coordinates, label: string): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}

export interface ShareService {
  shareMessage(message: string): Promise<void>;
}

export interface DialogRequest<ActionId extends string = string> {
  title: string;
  message: string;
  cancelLabel: string;
  /** At most two: an Android dialog has three buttons. */
  actions: { id: ActionId; label: string; isDestructive?: boolean }[];
}

export interface DialogService {
  /** Resolves with the id of the chosen action, or with null when the user cancels. */
  showDialog<ActionId extends string>(request: DialogRequest<ActionId>): Promise<ActionId | null>;
}

export interface HapticService {
  playSuccess(): void;
  playSelection(): void;
}

export type Direction = 'ltr' | 'rtl';

export interface DirectionViewProps {
  direction: Direction;
  children: ReactNode;
}

export interface LayoutDirectionService {
  /** The root view, which lays out its children in `direction`. */
  DirectionView: ComponentType<DirectionViewProps>;
  /** Sets the direction of native views. It takes effect at the next start or reload. */
  setNativeDirection(direction: Direction): void;
  reloadApp(): Promise<void>;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Everything that the app needs from outside JavaScript. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  camera: CameraService;
  photos: PhotoService;
  location: LocationService;
  network: NetworkService;
  links: LinkService;
  share: ShareService;
  dialogs: DialogService;
  haptics: HapticService;
  layoutDirection: LayoutDirectionService;
  generateId(): string;
}

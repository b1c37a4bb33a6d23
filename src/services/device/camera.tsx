import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraService, ViewfinderProps } from '../types';
import { toPermissionState } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128'],
};

/** An iPhone cannot focus close up. Zoomed in, a barcode fills the frame from further away. */
const SCANNER_ZOOM = Platform.OS === 'ios' ? 0.1 : 0;

function Viewfinder({
  ref,
  isTorchOn,
  onBarcodeScan,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto needs a mounted CameraView');
      const picture = await cameraRef.current.takePictureAsync();
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={onBarcodeScan ? SCANNER_ZOOM : 0}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeScan && ((result) => onBarcodeScan(result.data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};

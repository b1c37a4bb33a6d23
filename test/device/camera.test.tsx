import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera } from '@/services/device/camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

/** Renders the viewfinder and returns the props of expo-camera's view. */
function renderViewfinder(props) {
  render(<camera.Viewfinder isTorchOn={false} {...props} />);
  return CameraView.mock.lastCall[0];
}

it('reads a refusal that cannot be asked again as blocked', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await camera.requestPermission()).toBe('blocked');
});

it('reports the text of a scanned barcode', () => {
  const onBarcodeScan = jest.fn();

  renderViewfinder({ onBarcodeScan }).onBarcodeScanned({ type: 'ean13', data: '2001234567893' });

  expect(onBarcodeScan).toHaveBeenCalledWith('2001234567893');
});

it('zooms the scanner in on an iPhone only', () => {
  const { zoom } = renderViewfinder({ onBarcodeScan: jest.fn() });

  expect(zoom > 0).toBe(Platform.OS === 'ios');
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();

  renderViewfinder({ onError }).onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalled();
});

it('resolves takePhoto with the file of the picture', async () => {
  const ref = createRef();
  renderViewfinder({ ref }).ref.current = {
    takePictureAsync: async () => ({ uri: 'file:///1.jpg' }),
  };

  expect(await ref.current.takePhoto()).toBe('file:///1.jpg');
});

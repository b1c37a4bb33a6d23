import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '../support/gestures';
import { launchApp } from '../support/launchApp';
import { BRAKE_PADS_ROW, findButton, findHeading } from '../support/searchSteps';

const BRAKE_PADS_BARCODE = '2001234567893';
const OIL_FILTER_BARCODE = '2001234567923';

async function openScanner(cameraState = { permission: 'granted' }) {
  const { services } = await launchApp();
  Object.assign(services.camera, cameraState);
  await pressButton('Scan barcode');
  return services;
}

async function scanFrames(...barcodes) {
  const { onBarcodeScan } = (await screen.findByTestId('viewfinder')).props;
  await act(async () => barcodes.forEach((barcode) => onBarcodeScan(barcode)));
}

it('explains the camera before the system asks', async () => {
  const { camera } = await openScanner({ permission: 'undetermined' });

  await findHeading('Use your camera');

  expect(camera.requestPermission).not.toHaveBeenCalled();
});

it('opens the camera once it is allowed', async () => {
  await openScanner({ permission: 'undetermined' });

  await pressButton('Continue');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

it('offers to ask again after a refusal', async () => {
  await openScanner({ userChoice: 'denied' });

  await pressButton('Continue');

  expect(await findButton('Allow camera')).toBeOnTheScreen();
});

it('leads to the system settings when the camera is blocked', async () => {
  const { links } = await openScanner({ permission: 'blocked' });

  await pressButton('Open phone settings');

  expect(links.openAppSettings).toHaveBeenCalled();
});

it('offers typing when the camera is blocked', async () => {
  await openScanner({ permission: 'blocked' });

  await pressButton('Type the digits instead');

  expect(await screen.findByRole('radio', { name: 'Barcode' })).toBeChecked();
});

it('says when the camera fails to start', async () => {
  await openScanner();

  await fireEventAsync(await screen.findByTestId('viewfinder'), 'error');

  expect(await findHeading('The camera did not start')).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await openScanner();

  await pressButton('Turn on the torch');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

it('plays one haptic for a barcode that is in many frames', async () => {
  const { haptics } = await openScanner();

  await scanFrames(BRAKE_PADS_BARCODE, BRAKE_PADS_BARCODE);

  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('searches for the first valid barcode only', async () => {
  await openScanner();

  await scanFrames('LOT-42', BRAKE_PADS_BARCODE, OIL_FILTER_BARCODE);

  expect(await findButton(BRAKE_PADS_ROW)).toBeOnTheScreen();
});

it('scans a second time', async () => {
  await openScanner();
  await scanFrames(BRAKE_PADS_BARCODE);

  await pressButton('Scan barcode');
  await scanFrames(OIL_FILTER_BARCODE);

  expect(await findButton(/^Oil filter/)).toBeOnTheScreen();
});

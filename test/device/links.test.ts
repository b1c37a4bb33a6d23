import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from '@/services/device/links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it('dials only the digits of a number', async () => {
  await links.openDialer('+966 50-000 0001#');

  expect(openURL).toHaveBeenLastCalledWith('tel:+966500000001');
});

it('opens directions in the maps app of the platform', async () => {
  await links.openDirections({ lat: 24.5, lng: 46.7 }, 'A&B (North)');

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=24.5,46.7',
      android: 'geo:24.5,46.7?q=24.5,46.7(A%26B%20North)',
    }),
  );
});

it('resolves with false when no app can open the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await links.openDialer('+966500000001')).toBe(false);
});

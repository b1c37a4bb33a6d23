import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { location } from '@/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission response %j as %s', async (response, expected) => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce(response);

  expect(await location.requestPermission()).toBe(expected);
});

it('returns the coordinates of a position', async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 24.7, longitude: 46.6 } });

  expect(await location.getPosition()).toEqual({ coordinates: { lat: 24.7, lng: 46.6 } });
});

it("keeps Android's accuracy dialog closed for a silent request", async () => {
  await location.getPosition({ isSilent: true });

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('reports that location services are off', async () => {
  hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.getPosition()).toEqual({ error: 'services_off' });
});

it('reports a rejected request as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Current location is unavailable'));

  expect(await location.getPosition()).toEqual({ error: 'unavailable' });
});

it('times out a request that never settles', async () => {
  jest.useFakeTimers({ doNotFake: [] });
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const result = location.getPosition();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ error: 'timeout' });
});

import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { I18nManager } from 'react-native';

import { ServicesProvider } from '@/providers/ServicesProvider';

import { createTestDevice } from './testDevice';
import { connectTestApi } from '../../api/client';
import { buildDeviceStorage } from '../../api/deviceStorage';

/**
 * Prepares a phone and its view of the API without starting the app. With `vehicles`, even an empty
 * list, the phone already has a guest session. The other options are those of `buildDeviceStorage`.
 */
export async function installApp({ vehicles, ...storageOptions } = {}) {
  const api = connectTestApi();
  const guest = vehicles && (await api.createGuest(vehicles));
  const device = createTestDevice(api.url, buildDeviceStorage({ guest, ...storageOptions }));

  function Wrapper({ children }) {
    return <ServicesProvider services={device.services}>{children}</ServicesProvider>;
  }

  async function startApp(url = '/') {
    // A phone starts in the direction that the app stored before its last reload.
    const language = device.readStoredValue('app.language') ?? device.services.locale.languageCode;
    jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: language === 'ar' });
    renderRouter('app', { initialUrl: url, wrapper: Wrapper });
    await screen.findAllByRole('heading');
  }

  return {
    ...device,
    api,
    guest,
    start: startApp,
    /** Kills the app and starts it again on the same storage. */
    async restart(url) {
      screen.unmount();
      await startApp(url);
    },
    async goOffline() {
      await api.addFault('unreachable');
      await act(async () => device.setConnected(false));
    },
    async goOnline() {
      await api.clearFaults();
      await act(async () => device.setConnected(true));
    },
  };
}

/** Installs the app and opens it at `url`. */
export async function launchApp({ url, ...options } = {}) {
  const app = await installApp(options);
  await app.start(url);
  return app;
}

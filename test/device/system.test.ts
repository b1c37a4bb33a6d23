import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Alert, I18nManager, Share } from 'react-native';

import { dialogs } from '@/services/device/dialogs';
import { layoutDirection } from '@/services/device/layoutDirection';
import { network } from '@/services/device/network';
import { share } from '@/services/device/share';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

describe('dialogs', () => {
  function showDialog() {
    const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
    const actions = [{ id: 'delete', label: 'Delete', isDestructive: true }];
    const result = dialogs.showDialog({
      title: 'Delete?',
      message: '',
      cancelLabel: 'Cancel',
      actions,
    });
    const [, , buttons, options] = alertSpy.mock.lastCall;
    return { result, buttons, options };
  }

  it.each([
    ['destructive', 'delete'],
    ['cancel', null],
  ])('resolves the %s button with %s', async (style, expected) => {
    const { result, buttons } = showDialog();

    buttons.find((button) => button.style === style).onPress();

    expect(await result).toBe(expected);
  });

  it('resolves a tap outside the dialog with null', async () => {
    const { result, options } = showDialog();

    options.onDismiss();

    expect(await result).toBeNull();
  });
});

describe('network', () => {
  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{}, true],
  ])('reads the first state %j as %s', async (state, expected) => {
    getNetworkStateAsync.mockResolvedValueOnce(state);

    expect(await new Promise(network.subscribe)).toBe(expected);
  });

  it('reports a change', () => {
    const listener = jest.fn();
    network.subscribe(listener);

    addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });
});

it.each([
  ['allowRTL', 'rtl', true],
  ['forceRTL', 'rtl', true],
  ['allowRTL', 'ltr', false],
  ['forceRTL', 'ltr', false],
])('I18nManager.%s for the direction %s receives %s', (methodName, direction, expected) => {
  const methodSpy = jest.spyOn(I18nManager, methodName);

  layoutDirection.setNativeDirection(direction);

  expect(methodSpy).toHaveBeenLastCalledWith(expected);
});

it('shares text through the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await share.shareMessage('Oil filter');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Oil filter' });
});

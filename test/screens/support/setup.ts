import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The five-minute timers of the query cache must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

// Responses from a real server arrive at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test helpers install this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// The real sheet never finishes its animation under Jest. This one keeps the portal and no motion.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});

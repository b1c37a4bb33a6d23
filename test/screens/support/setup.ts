import { globalAgent } from 'node:http';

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

// Nor must a request whose response the API stand-in still holds.
afterAll(() => globalAgent.destroy());

// Responses from a real server arrive at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The library's own mock, which expo-router's test helpers install, lacks useReducedMotion.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  default: { View: 'View', createAnimatedComponent: (component) => component },
  useReducedMotion: () => true,
  useSharedValue: () => ({ set: jest.fn() }),
  withDelay: jest.fn(),
  withTiming: jest.fn(),
}));

// Icons are decorative, and drawing their paths would take much of each test's time.
jest.mock('react-native-svg', () => {
  const names = ['Svg', 'Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  return Object.fromEntries(names.map((name) => [name, () => null]));
});

// The real sheet never finishes its animation under Jest. This one keeps the portal and no motion.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});

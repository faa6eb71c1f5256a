import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The library's own hook yields to the event loop before it unmounts, which lets a component's timer fire outside
// `act`. The `pure` entry does not register that hook, so this one runs first.
afterEach(cleanup);

// Reanimated subscribes to scroll events by native tag, and the preset's ScrollView has none.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// The cache's five-minute timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

// The native module reports the insets, and the provider renders nothing until it has.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, and renders no rows in a list of no size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

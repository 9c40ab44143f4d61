import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens load lazily, and a loaded machine needs more than the default second.
configure({ asyncUtilTimeout: 30_000 });

// Screen tests run sync, queries and navigation on real timers and wait for what appears, so
// updates outside act() are expected. The testing library sets this flag inside its own act().
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A query's five-minute garbage collection timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

// react-native-drawer-layout and react-native-dropdown-picker use these deprecated modules.
const LIBRARY_WARNING_PATTERN =
  /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) {
    printWarning(...values);
  }
};

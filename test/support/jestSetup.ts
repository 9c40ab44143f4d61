import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens load lazily, and a loaded machine needs more than the default second.
configure({ asyncUtilTimeout: 10_000 });

// A query notifies its components from a timer, which is outside every act() of a test.
notifyManager.setNotifyFunction(notify => act(notify));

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

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens load lazily, and a loaded machine needs more than the default second.
configure({ asyncUtilTimeout: 10_000 });

// A query's five-minute garbage collection timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

// react-native-drawer-layout triggers this deprecation warning when it is imported.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...values);
  }
};

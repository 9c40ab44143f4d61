import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const { configure, addEventListener } = jest.requireMock(
  '@react-native-community/netinfo',
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it("turns off the library's third-party reachability probe", () => {
  createNetworkStatus();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

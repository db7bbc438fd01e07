import NetInfo from '@react-native-community/netinfo';
import { subscribeToNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const addEventListener = NetInfo.addEventListener as jest.Mock;

test('turns the reachability request off', () => {
  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValueOnce(unsubscribe);
  expect(subscribeToNetwork(jest.fn())).toBe(unsubscribe);
});

import NetInfo from '@react-native-community/netinfo';

import { createFakeAppLifecycle } from '../../dev/fakes/fake-device-state';
import { createNativeConnectivity } from '../../src/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function setUpConnectivity() {
  jest.clearAllMocks();
  const appLifecycle = createFakeAppLifecycle();
  const connectivity = createNativeConnectivity('https://api.example.com', appLifecycle);
  return {
    appLifecycle,
    connectivity,
    configuration: NetInfo.configure.mock.lastCall[0],
    emitState: NetInfo.addEventListener.mock.lastCall[0],
  };
}

test('probes our own server', () => {
  expect(setUpConnectivity().configuration.reachabilityUrl).toBe('https://api.example.com/healthz');
});

test('takes a 502 from the server as proof of a connection', async () => {
  await expect(setUpConnectivity().configuration.reachabilityTest({ status: 502 })).resolves.toBe(true);
});

test('is online before the first report', () => {
  expect(setUpConnectivity().connectivity.isOnline()).toBe(true);
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
])('for %j, isOnline is %s', (state, expected) => {
  const { connectivity, emitState } = setUpConnectivity();

  emitState(state);

  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies a subscriber of changes only', () => {
  const { connectivity, emitState } = setUpConnectivity();
  const onChange = jest.fn();
  connectivity.subscribe(onChange);

  for (const isConnected of [true, false, false, true]) emitState({ isConnected });

  expect(onChange).toHaveBeenCalledTimes(2);
});

test('reads the network state again on return to the foreground', () => {
  const { appLifecycle } = setUpConnectivity();

  appLifecycle.setInForeground(false);
  appLifecycle.setInForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const NONE = { type: 'none', isConnected: false };
const UNKNOWN = { type: 'unknown', isConnected: false };

async function startWatcher(initialState: object) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const listener = jest.fn();
  createNetwork().watchOffline(listener);
  await jest.runOnlyPendingTimersAsync();
  return listener;
}

beforeAll(() => jest.useFakeTimers());

it('reports an initial state without a connection as offline', async () => {
  expect(await startWatcher(NONE)).toHaveBeenLastCalledWith(true);
});

it('does not report an unknown state as offline', async () => {
  expect(await startWatcher(UNKNOWN)).toHaveBeenLastCalledWith(false);
});

it('reports a reconnection', async () => {
  const listener = await startWatcher(NONE);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', WIFI);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));

  await startWatcher(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

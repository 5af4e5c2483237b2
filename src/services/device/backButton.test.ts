import { BackHandler, DeviceEventEmitter } from 'react-native';
import { backButton } from './backButton';

// Jest resolves the iOS module, which has no behaviour.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => exitApp.mockClear());

it('calls the listener instead of the default action', () => {
  const listener = jest.fn();
  const unsubscribe = backButton.interceptPress(listener);

  DeviceEventEmitter.emit('hardwareBackPress');
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(exitApp).not.toHaveBeenCalled();
});

it('restores the default action on unsubscribing', () => {
  const unsubscribe = backButton.interceptPress(jest.fn());

  unsubscribe();
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(exitApp).toHaveBeenCalledTimes(1);
});

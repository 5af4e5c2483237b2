import { NativeModules } from 'react-native';
import { iosPermissions } from './iosPermissions';
import { NativeLocationSettings } from './specs/NativeLocationSettings';

jest.mock('./specs/NativeLocationSettings', () => ({
  NativeLocationSettings: { isLocationEnabled: jest.fn() },
}));
jest.mock('react-native-permissions', () => {
  jest.requireActual('react-native').NativeModules.RNPermissions = {
    check: jest.fn(),
    checkLocationAccuracy: jest.fn(),
    request: jest.fn(),
  };
  return jest.requireActual('react-native-permissions');
});

const nativeModule = NativeModules.RNPermissions;
const { isLocationEnabled } = jest.mocked(NativeLocationSettings);

beforeEach(() => {
  jest.clearAllMocks();
  isLocationEnabled.mockResolvedValue(true);
  nativeModule.checkLocationAccuracy.mockResolvedValue('full');
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reads status %s as %s', async (status, access) => {
  nativeModule.check.mockResolvedValue(status);

  expect(await iosPermissions.checkLocationAccess()).toBe(access);
});

it('reports approximate when the prompt is accepted without Precise Location', async () => {
  nativeModule.request.mockResolvedValue('granted');
  nativeModule.checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await iosPermissions.requestLocationAccess()).toBe('approximate');
});

it('reports servicesOff instead of denied while the location switch is off', async () => {
  nativeModule.check.mockResolvedValue('blocked');
  isLocationEnabled.mockResolvedValue(false);

  expect(await iosPermissions.checkLocationAccess()).toBe('servicesOff');
});

it('requests only the when-in-use permission', async () => {
  nativeModule.request.mockResolvedValue('granted');

  await iosPermissions.requestLocationAccess();

  expect(nativeModule.request.mock.calls.flat()).toEqual([
    'ios.permission.LOCATION_WHEN_IN_USE',
  ]);
});

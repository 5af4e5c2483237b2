import { Linking, NativeModules } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';
import { createAndroidPermissions } from './androidPermissions';
import { NativeLocationSettings } from './specs/NativeLocationSettings';

jest.mock('./specs/NativeLocationSettings', () => ({
  NativeLocationSettings: { isLocationEnabled: jest.fn() },
}));
jest.mock('react-native-permissions', () => {
  jest.requireActual('react-native').NativeModules.RNPermissions = {
    check: jest.fn(),
    request: jest.fn(),
    openSettings: jest.fn(),
  };
  return jest.requireActual('react-native-permissions');
});

const nativeModule = NativeModules.RNPermissions;
const { isLocationEnabled } = jest.mocked(NativeLocationSettings);

function stubStatuses(
  method: 'check' | 'request',
  fine: PermissionStatus,
  coarse = fine,
) {
  nativeModule[method].mockImplementation(async (permission: string) =>
    permission.endsWith('FINE_LOCATION') ? fine : coarse,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  isLocationEnabled.mockResolvedValue(true);
  stubStatuses('check', 'denied');
  stubStatuses('request', 'denied');
});

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'undetermined'],
] as const)(
  'reads fine %s and coarse %s as %s',
  async (fine, coarse, access) => {
    stubStatuses('check', fine, coarse);

    expect(await createAndroidPermissions().checkLocationAccess()).toBe(access);
  },
);

it('reports servicesOff while the location switch is off', async () => {
  stubStatuses('check', 'granted');
  isLocationEnabled.mockResolvedValue(false);

  expect(await createAndroidPermissions().checkLocationAccess()).toBe(
    'servicesOff',
  );
});

it('requests only the foreground permissions', async () => {
  await createAndroidPermissions().requestLocationAccess();

  expect(nativeModule.request.mock.calls.flat()).toEqual([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

it.each(['denied', 'blocked'] as const)(
  'reports a %s request as denied',
  async status => {
    stubStatuses('request', status);

    expect(await createAndroidPermissions().requestLocationAccess()).toBe(
      'denied',
    );
  },
);

it('still reports denied on the check after a refusal', async () => {
  const permissions = createAndroidPermissions();
  await permissions.requestLocationAccess();

  expect(await permissions.checkLocationAccess()).toBe('denied');
});

it('allows another request after the app settings were opened', async () => {
  const permissions = createAndroidPermissions();
  await permissions.requestLocationAccess();

  await permissions.openSettings('denied');

  expect(await permissions.checkLocationAccess()).toBe('undetermined');
});

it('opens the app settings for approximate access', async () => {
  await createAndroidPermissions().openSettings('approximate');

  expect(nativeModule.openSettings).toHaveBeenCalledWith('application');
});

it('opens the location settings for servicesOff', async () => {
  await createAndroidPermissions().openSettings('servicesOff');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

import { tokenStorage } from './tokenStorage';

type Options = { service: string; accessible?: string; cloudSync?: boolean };

const mockItems = new Map<string, Options & { password: string }>();

jest.mock('react-native-keychain', () => {
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: async (
      options: Options,
      _username: string,
      password: string,
    ) => mockItems.set(options.service, { ...options, password }),
    getGenericPasswordForOptions: async ({ service }: Options) =>
      mockItems.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }: Options) =>
      mockItems.delete(service),
  };
  return jest.requireActual('react-native-keychain');
});

beforeEach(() => mockItems.clear());

it('reads the token that was written', async () => {
  await tokenStorage.writeToken('token');

  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await tokenStorage.writeToken('token');

  const [item] = mockItems.values();
  expect(item?.accessible).toMatch(/ThisDeviceOnly$/);
  expect(item?.cloudSync).toBeFalsy();
});

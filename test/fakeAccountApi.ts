import type { Entitlement } from '../src/domain/account/entitlement';
import type { AccountApi } from '../src/services/api/accountApi';
import { buildEntitlement, USER } from './accountBuilders';

export function createFakeAccountApi(server: {
  entitlement: Entitlement;
}): jest.Mocked<AccountApi> {
  return {
    setToken: jest.fn(),
    requestSignInCode: jest.fn().mockResolvedValue({ resendAfterS: 30 }),
    verifySignInCode: jest
      .fn()
      .mockResolvedValue({ ...USER, token: 'new-token' }),
    signOut: jest.fn().mockResolvedValue(undefined),
    deleteAccount: jest.fn().mockResolvedValue(undefined),
    getEntitlement: jest.fn(() => Promise.resolve(server.entitlement)),
    verifyReceipt: jest.fn().mockImplementation(() => {
      server.entitlement = buildEntitlement();
      return Promise.resolve(server.entitlement);
    }),
  };
}

import type { Entitlement } from '../src/domain/account/entitlement';
import type { AccountApi } from '../src/services/api/accountApi';
import { ApiError } from '../src/services/api/apiError';
import { buildEntitlement, USER } from './accountBuilders';

const SIGN_IN_CODE = '123456';

export function createFakeAccountApi(server: {
  entitlement: Entitlement;
}): jest.Mocked<AccountApi> {
  const validTokens = new Set(['stored-token']);
  let currentToken: string | null = null;

  function runAuthorized<Result>(getResult: () => Result): Promise<Result> {
    return currentToken !== null && validTokens.has(currentToken)
      ? Promise.resolve(getResult())
      : Promise.reject(new ApiError('unauthorized'));
  }

  return {
    setToken: jest.fn(token => {
      currentToken = token;
    }),
    requestSignInCode: jest.fn().mockResolvedValue({ resendAfterS: 30 }),
    verifySignInCode: jest.fn((_email, code) => {
      if (code !== SIGN_IN_CODE) {
        return Promise.reject(new ApiError('code_incorrect'));
      }
      validTokens.add('new-token');
      return Promise.resolve({ ...USER, token: 'new-token' });
    }),
    signOut: jest.fn(token => {
      validTokens.delete(token);
      return Promise.resolve();
    }),
    deleteAccount: jest.fn(() => runAuthorized(() => validTokens.clear())),
    getEntitlement: jest.fn(() => runAuthorized(() => server.entitlement)),
    verifyReceipt: jest.fn().mockImplementation(() =>
      runAuthorized(() => {
        server.entitlement = buildEntitlement();
        return server.entitlement;
      }),
    ),
  };
}

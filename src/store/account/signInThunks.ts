import { toIsoString } from '../../domain/time';
import type { AppThunk } from '../types';
import { codeRequested, signedIn } from './accountSlice';
import { reportAccountError, revokeSignedOutToken } from './sessionThunks';
import { syncAccount } from './subscriptionThunks';

/** Rejects if the request fails. Only the server validates `email`. */
export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const { resendAfterS } = await api.requestSignInCode(email);
    dispatch(recordCodeRequest(email, resendAfterS));
  };
}

export function recordCodeRequest(email: string, resendAfterS: number) {
  const requestedAt = toIsoString(Date.now());
  return codeRequested({ email, requestedAt, resendAfterS });
}

/**
 * Starts a session and requests its entitlement. Rejects if the server refuses
 * `code` or the token cannot be stored.
 */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, tokenStorage }) => {
    const { token, ...user } = await api.verifySignInCode(email, code);
    // The keychain holds one token, so the previous one cannot be revoked later.
    await dispatch(revokeSignedOutToken()).catch(error =>
      dispatch(reportAccountError(error, 'signOut')),
    );
    await tokenStorage.writeToken(token);
    dispatch(signedIn(user));
    await dispatch(syncAccount());
  };
}

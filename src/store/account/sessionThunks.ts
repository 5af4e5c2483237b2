import type { User } from '../../domain/account/account';
import { hasErrorCode } from '../../services/api/apiError';
import { noticeRaised } from '../noticeSlice';
import type { AppThunk } from '../types';
import { selectUser } from './accountSelectors';
import { signedOut, tokenRevoked } from './accountSlice';

export class SessionEndedError extends Error {
  constructor() {
    super('The session ended before the request completed');
  }
}

/**
 * Runs `request` for the current session, which a 401 ends. Rejects with `SessionEndedError`
 * if that session has ended or was replaced, so that a late result is never used.
 */
export function runInSession<Result>(
  request: (user: User) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) {
      throw new SessionEndedError();
    }
    const [result] = await Promise.allSettled([request(user)]);
    if (user !== selectUser(getState())) {
      throw new SessionEndedError();
    }
    if (result.status === 'fulfilled') {
      return result.value;
    }
    if (hasErrorCode(result.reason, 'unauthorized')) {
      // Deleting an account revokes its tokens, so the 401 confirms the deletion.
      const { isDeletionUnconfirmed } = getState().account;
      dispatch(
        endSession(isDeletionUnconfirmed ? 'accountDeleted' : 'sessionExpired'),
      );
      throw new SessionEndedError();
    }
    throw result.reason;
  };
}

/** Logs `error`, unless it only means that the server is unreachable or the session has ended. */
export function reportAccountError(
  error: unknown,
  operation: string,
): AppThunk {
  return (_dispatch, _getState, { reportError }) => {
    const isExpected =
      error instanceof SessionEndedError ||
      hasErrorCode(error, 'network_error');
    if (!isExpected) {
      reportError(error, operation);
    }
  };
}

/** Passes the stored token to the API client. Rejects if the keychain cannot be read. */
export function loadToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, tokenStorage }) => {
    const token = await dispatch(runInSession(() => tokenStorage.readToken()));
    if (token) {
      api.setToken(token);
    } else {
      // A backup restored to another device holds the account but not the token.
      dispatch(endSession('signInRequired'));
    }
  };
}

/** Ends a session that has no valid token, and raises the notice `kind`. */
export function endSession(
  kind: 'accountDeleted' | 'sessionExpired' | 'signInRequired',
): AppThunk {
  return (dispatch, _getState, { api, reportError, tokenStorage }) => {
    api.setToken(null);
    dispatch(signedOut({ hasUnrevokedToken: false }));
    dispatch(noticeRaised({ kind }));
    tokenStorage
      .deleteToken()
      .catch(error => reportError(error, 'deleteToken'));
  };
}

/** Signs out synchronously, also offline. `syncAccount` retries a failed revocation. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { api }) => {
    api.setToken(null);
    dispatch(signedOut({ hasUnrevokedToken: true }));
    dispatch(revokeSignedOutToken()).catch(error =>
      dispatch(reportAccountError(error, 'signOut')),
    );
  };
}

/** Revokes and then deletes the token that a sign-out left in the keychain, if any. */
export function revokeSignedOutToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, tokenStorage }) => {
    if (!getState().account.hasUnrevokedToken) {
      return;
    }
    const token = await tokenStorage.readToken();
    if (token) {
      await api.signOut(token);
    }
    // A sign-in during the request has replaced the token.
    if ((await tokenStorage.readToken()) === token) {
      await tokenStorage.deleteToken();
      dispatch(tokenRevoked());
    }
  };
}

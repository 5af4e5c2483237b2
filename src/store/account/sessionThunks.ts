import { hasErrorCode } from '../../services/api/apiError';
import { noticeRaised } from '../noticeSlice';
import type { AppThunk } from '../types';
import { selectUser } from './accountSelectors';
import { signedIn, signedOut } from './accountSlice';

/** Rejects if the server refuses `code` or the token cannot be stored. */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, tokenStorage }) => {
    const { token, ...user } = await api.verifySignInCode(email, code);
    await tokenStorage.writeToken(token);
    api.setToken(token);
    dispatch(signedIn(user));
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
      dispatch(expireSession());
    }
  };
}

/** Signs out at once, also offline. Revoking the token on the server is best effort. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { api }) => {
    api.signOut().catch(() => {});
    dispatch(clearSession());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(runInSession(() => api.deleteAccount()));
      dispatch(clearSession());
      dispatch(noticeRaised({ kind: 'accountDeleted' }));
    } catch {
      dispatch(noticeRaised({ kind: 'accountDeletionFailed' }));
    }
  };
}

/**
 * Runs `request` for the current session, which a 401 ends. Rejects if the
 * session ended or was replaced in the meantime, so that a late result is never used.
 */
export function runInSession<Result>(
  request: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    const isSessionCurrent = () =>
      user !== null && user === selectUser(getState());

    const result = await request().catch((error: unknown) => {
      if (hasErrorCode(error, 'unauthorized') && isSessionCurrent()) {
        dispatch(expireSession());
      }
      throw error;
    });
    if (!isSessionCurrent()) {
      throw new Error('The session ended before the request completed');
    }
    return result;
  };
}

function expireSession(): AppThunk {
  return dispatch => {
    dispatch(clearSession());
    dispatch(noticeRaised({ kind: 'sessionExpired' }));
  };
}

function clearSession(): AppThunk {
  return (dispatch, _getState, { api, tokenStorage }) => {
    api.setToken(null);
    dispatch(signedOut());
    tokenStorage
      .deleteToken()
      .catch(() => dispatch(noticeRaised({ kind: 'saveFailed' })));
  };
}

import { hasErrorCode } from '../../services/api/apiError';
import { selectIsOffline } from '../device/deviceSlice';
import { noticeRaised } from '../noticeSlice';
import type { AppThunk } from '../types';
import { deletionResponseLost } from './accountSlice';
import { endSession, reportAccountError, runInSession } from './sessionThunks';
import { syncAccount } from './subscriptionThunks';

/** Raises a notice with the result. Never rejects. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    // A request that fails offline cannot be distinguished from a lost response.
    if (selectIsOffline(getState())) {
      dispatch(noticeRaised({ kind: 'accountDeletionFailed' }));
      return;
    }
    try {
      await dispatch(runInSession(() => api.deleteAccount()));
      dispatch(endSession('accountDeleted'));
    } catch (error) {
      await dispatch(handleDeletionError(error));
    }
  };
}

function handleDeletionError(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(reportAccountError(error, 'deleteAccount'));
    if (hasErrorCode(error, 'network_error')) {
      // The server may have deleted the account. Its next response shows whether it did.
      dispatch(deletionResponseLost());
      await dispatch(syncAccount());
    }
    const { user, isDeletionUnconfirmed } = getState().account;
    if (user) {
      const kind = isDeletionUnconfirmed
        ? 'accountDeletionUnconfirmed'
        : 'accountDeletionFailed';
      dispatch(noticeRaised({ kind }));
    }
  };
}

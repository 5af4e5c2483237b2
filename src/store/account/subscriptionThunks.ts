import type { Entitlement } from '../../domain/account/entitlement';
import { toIsoString } from '../../domain/time';
import { hasErrorCode } from '../../services/api/apiError';
import type { StorePurchase } from '../../services/types';
import type { AppThunk } from '../types';
import { selectEntitlement, selectUser } from './accountSelectors';
import { entitlementReceived, pendingPurchaseChanged } from './accountSlice';
import {
  outcomeChanged,
  purchaseQueued,
  purchaseSettled,
  selectQueuedPurchases,
  selectSettledTransactionIds,
} from './billingSlice';
import {
  loadToken,
  reportAccountError,
  revokeSignedOutToken,
  runInSession,
} from './sessionThunks';

/** Synchronizes the account with the store and the server. Never rejects: a failure keeps the cached entitlement. */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      if (selectUser(getState())) {
        await dispatch(loadToken());
        await dispatch(checkSubscription());
      } else {
        await dispatch(revokeSignedOutToken());
      }
    } catch (error) {
      dispatch(reportAccountError(error, 'syncAccount'));
    }
  };
}

/** Verifies unfinished purchases and refreshes the entitlement. Rejects only if the refresh fails. */
export function checkSubscription(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(queueUnfinishedPurchases()).catch(error =>
      dispatch(reportAccountError(error, 'getUnfinishedPurchases')),
    );
    await dispatch(verifyQueuedPurchases());
    await dispatch(refreshEntitlement());
  };
}

function queueUnfinishedPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const purchases = await dispatch(
      runInSession(() => billing.getUnfinishedPurchases()),
    );
    const settledIds = selectSettledTransactionIds(getState());
    purchases
      .filter(({ transactionId }) => !settledIds.includes(transactionId))
      .forEach(purchase => dispatch(purchaseQueued(purchase)));
  };
}

/** Never rejects: a purchase whose verification fails stays queued. */
export function verifyQueuedPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const purchase of selectQueuedPurchases(getState())) {
      await dispatch(verifyPurchase(purchase)).catch(error =>
        dispatch(reportAccountError(error, 'verifyReceipt')),
      );
    }
  };
}

/**
 * Finishes `purchase` if the server accepts or refuses it, and rejects otherwise.
 * Restore still finds a finished purchase, so a refusal loses nothing.
 */
export function verifyPurchase(
  purchase: StorePurchase,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, billing, reportError }) => {
    try {
      const entitlement = await dispatch(
        runInSession(() => api.verifyReceipt(purchase)),
      );
      dispatch(cacheEntitlement(entitlement));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_receipt')) {
        dispatch(outcomeChanged('invalidReceipt'));
      } else if (hasErrorCode(error, 'subscription_bound_to_other_account')) {
        dispatch(outcomeChanged('boundToOtherAccount'));
      } else {
        throw error;
      }
    }
    dispatch(pendingPurchaseChanged({ pendingSince: null }));
    dispatch(purchaseSettled(purchase));
    await billing
      .finishPurchase(purchase)
      .catch(error => reportError(error, 'finishPurchase'));
  };
}

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const cached = selectEntitlement(getState());
    const entitlement = await dispatch(
      runInSession(() => api.getEntitlement()),
    );
    // A purchase that was verified in the meantime is newer than this response.
    if (selectEntitlement(getState()) === cached) {
      dispatch(cacheEntitlement(entitlement));
    }
  };
}

function cacheEntitlement(entitlement: Entitlement) {
  const checkedAt = toIsoString(Date.now());
  return entitlementReceived({ ...entitlement, checkedAt });
}

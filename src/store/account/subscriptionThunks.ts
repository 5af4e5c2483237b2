import type { Entitlement } from '../../domain/account/entitlement';
import { toIsoString } from '../../domain/time';
import { hasErrorCode } from '../../services/api/apiError';
import type { StorePurchase } from '../../services/types';
import type { AppThunk } from '../types';
import {
  selectEntitlement,
  selectIsPremium,
  selectUser,
} from './accountSelectors';
import { entitlementReceived } from './accountSlice';
import { loadToken, runInSession } from './sessionThunks';

export type BillingOutcome =
  | 'entitled'
  | 'canceled'
  | 'pending'
  | 'noSubscription'
  | 'boundToOtherAccount'
  | 'unverified'
  | 'storeFailed';

/**
 * Verifies unfinished purchases and refreshes the entitlement. After a failure
 * the cached entitlement stays until the next launch, resume or reconnect.
 */
export function syncAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (!selectUser(getState())) {
      return;
    }
    try {
      await dispatch(loadToken());
    } catch {
      return;
    }
    const purchases = await billing.getUnfinishedPurchases().catch(() => []);
    await Promise.allSettled(
      purchases.map(purchase => dispatch(verifyPurchase(purchase))),
    );
    await dispatch(refreshEntitlement()).catch(() => {});
  };
}

export function purchaseSubscription(
  userId: string,
): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { billing }) =>
    billing.purchase(userId).then(
      result =>
        result.status === 'purchased'
          ? dispatch(redeemPurchases([result.purchase]))
          : result.status,
      () => 'storeFailed',
    );
}

export function restoreSubscription(): AppThunk<Promise<BillingOutcome>> {
  return (dispatch, _getState, { billing }) =>
    billing.restore().then(
      purchases => dispatch(redeemPurchases(purchases)),
      () => 'storeFailed',
    );
}

function redeemPurchases(
  purchases: StorePurchase[],
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState) => {
    try {
      for (const purchase of purchases) {
        await dispatch(verifyPurchase(purchase));
      }
      if (purchases.length === 0) {
        // The account may have subscribed in the other platform's store.
        await dispatch(refreshEntitlement());
      }
    } catch (error) {
      return hasErrorCode(error, 'subscription_bound_to_other_account')
        ? 'boundToOtherAccount'
        : 'unverified';
    }
    return selectIsPremium(getState()) ? 'entitled' : 'noSubscription';
  };
}

/** A purchase stays unfinished, and is therefore retried, until the server has confirmed it. */
function verifyPurchase(purchase: StorePurchase): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, billing }) => {
    const entitlement = await dispatch(
      runInSession(() => api.verifyReceipt(purchase)),
    );
    dispatch(cacheEntitlement(entitlement));
    await billing.finishPurchase(purchase);
  };
}

function refreshEntitlement(): AppThunk<Promise<void>> {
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

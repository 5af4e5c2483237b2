import { canSubscribe } from '../../domain/account/planStatus';
import { toIsoString } from '../../domain/time';
import { ApiError } from '../../services/api/apiError';
import type { AppThunk } from '../types';
import { selectPlanStatus } from './accountSelectors';
import { pendingPurchaseChanged } from './accountSlice';
import {
  operationChanged,
  outcomeChanged,
  purchaseQueued,
  selectBillingOperation,
  selectBillingOutcome,
  type BillingOperation,
} from './billingSlice';
import {
  loadToken,
  reportAccountError,
  runInSession,
  SessionEndedError,
} from './sessionThunks';
import {
  checkSubscription,
  refreshEntitlement,
  verifyPurchase,
  verifyQueuedPurchases,
} from './subscriptionThunks';

const operationThunks = {
  purchase: purchaseSubscription,
  restore: restoreSubscription,
  check: checkSubscription,
};

/** Runs one operation at a time, and stores its outcome. Never rejects. */
export function runBillingOperation(
  operation: BillingOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectBillingOperation(getState())) {
      return;
    }
    dispatch(operationChanged(operation));
    dispatch(outcomeChanged(null));
    try {
      await dispatch(loadToken());
      await dispatch(operationThunks[operation]());
    } catch (error) {
      dispatch(reportAccountError(error, `${operation}Subscription`));
      if (!(error instanceof SessionEndedError)) {
        const outcome =
          error instanceof ApiError ? 'checkFailed' : 'storeFailed';
        dispatch(outcomeChanged(outcome));
      }
    }
    dispatch(operationChanged(null));
  };
}

/** Runs the operation that the user signed in for, unless the account may already have a subscription. */
export function resumeBillingOperation(
  operation: BillingOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (canSubscribe(selectPlanStatus(getState()))) {
      await dispatch(runBillingOperation(operation));
    }
  };
}

function purchaseSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await dispatch(
      runInSession(({ userId }) => billing.purchase(userId)),
    );
    if (result.status === 'purchased') {
      dispatch(purchaseQueued(result.purchase));
      await dispatch(verifyQueuedPurchases());
    } else if (result.status === 'pending') {
      dispatch(
        pendingPurchaseChanged({ pendingSince: toIsoString(Date.now()) }),
      );
    }
  };
}

function restoreSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const purchases = await dispatch(runInSession(() => billing.restore()));
    for (const purchase of purchases) {
      await dispatch(verifyPurchase(purchase));
    }
    if (purchases.length === 0) {
      // The store lists no subscription that is on hold or from the other platform.
      await dispatch(refreshEntitlement());
    }
    // A refused purchase has already set the outcome.
    if (selectBillingOutcome(getState()) === null) {
      dispatch(outcomeChanged('restoreCompleted'));
    }
  };
}

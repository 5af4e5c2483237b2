import { grantsPremium } from '../../domain/account/entitlement';
import {
  getEntitlementStatus,
  isPurchasePending,
  type PlanStatus,
} from '../../domain/account/planStatus';
import type { RootState } from '../types';
import { selectQueuedPurchases } from './billingSlice';

/** Each sign-in creates a new object, so its identity also identifies the session. */
export const selectUser = (state: RootState) => state.account.user;

export const selectEntitlement = (state: RootState) =>
  state.account.entitlement;

export const selectCodeRequest = (state: RootState) =>
  state.account.codeRequest;

export const selectIsPremium = ({ account, device }: RootState) =>
  account.entitlement !== null &&
  grantsPremium(account.entitlement, device.clockMs);

export function selectPlanStatus(state: RootState): PlanStatus {
  const { user, entitlement, purchasePendingSince } = state.account;
  const { clockMs } = state.device;
  if (!selectIsPremium(state)) {
    if (selectQueuedPurchases(state).length > 0) {
      return 'verifying';
    }
    if (isPurchasePending(purchasePendingSince, clockMs)) {
      return 'pending';
    }
  }
  if (entitlement) {
    return getEntitlementStatus(entitlement, clockMs);
  }
  return user ? 'unconfirmed' : 'free';
}

import {
  getPlanStatus,
  grantsPremium,
  type PlanStatus,
} from '../../domain/account/entitlement';
import type { RootState } from '../types';

/** Each sign-in creates a new object, so its identity also identifies the session. */
export const selectUser = (state: RootState) => state.account.user;

export const selectEntitlement = (state: RootState) =>
  state.account.entitlement;

export function selectPlanStatus({ account, device }: RootState): PlanStatus {
  if (account.entitlement) {
    return getPlanStatus(account.entitlement, device.clockMs);
  }
  // A user whose entitlement has not arrived may already pay, so is not offered a subscription.
  return account.user ? 'unconfirmed' : 'free';
}

export const selectIsPremium = (state: RootState) =>
  grantsPremium(selectPlanStatus(state));

import { getPlanStatus, grantsPremium } from '../../domain/entitlement';
import type { RootState } from '../types';

/** Each sign-in creates a new object, so its identity also identifies the session. */
export const selectUser = (state: RootState) => state.account.user;

export const selectEntitlement = (state: RootState) =>
  state.account.entitlement;

export const selectPlanStatus = (state: RootState) =>
  getPlanStatus(state.account.entitlement, state.device.clockMs);

export const selectIsPremium = (state: RootState) =>
  grantsPremium(selectPlanStatus(state));

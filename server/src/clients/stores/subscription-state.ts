import { ApiError } from '../../errors.js';
import { GRACE_PERIOD_MS, type SubscriptionState } from './types.js';

export const APP_STORE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

interface AppStoreDates {
  expiresDate: number;
  revocationDate?: number;
  gracePeriodExpiresDate?: number;
}

export function mapAppStoreState(
  status: number,
  {
    expiresDate,
    revocationDate = expiresDate,
    gracePeriodExpiresDate = expiresDate + GRACE_PERIOD_MS,
  }: AppStoreDates,
): SubscriptionState {
  switch (status) {
    case APP_STORE_STATUS.active:
      return { status: 'active', currentPeriodEnd: expiresDate };
    case APP_STORE_STATUS.gracePeriod:
      return {
        status: 'past_due',
        currentPeriodEnd: gracePeriodExpiresDate - GRACE_PERIOD_MS,
      };
    case APP_STORE_STATUS.billingRetry:
      return { status: 'past_due', currentPeriodEnd: expiresDate };
    case APP_STORE_STATUS.expired:
      return { status: 'canceled', currentPeriodEnd: expiresDate };
    case APP_STORE_STATUS.revoked:
      return { status: 'canceled', currentPeriodEnd: revocationDate };
    default:
      throw new ApiError(
        'upstream_failed',
        `App Store returned unknown subscription status ${status}`,
      );
  }
}

export function mapPlayStoreState(
  subscriptionState: string,
  expiresAt: number | undefined,
): SubscriptionState {
  const state = subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  if (state === 'PENDING' || state === 'PENDING_PURCHASE_CANCELED') {
    return { status: 'none', currentPeriodEnd: null };
  }
  if (expiresAt === undefined) {
    throw new ApiError(
      'upstream_failed',
      `Google Play returned state ${state} without expiryTime`,
    );
  }
  switch (state) {
    case 'ACTIVE':
      return { status: 'active', currentPeriodEnd: expiresAt };
    case 'CANCELED':
      // Renewal is off, but the period is paid for.
      return {
        status: expiresAt > Date.now() ? 'active' : 'canceled',
        currentPeriodEnd: expiresAt,
      };
    case 'IN_GRACE_PERIOD':
      // expiryTime includes the grace period, which the app adds itself.
      return {
        status: 'past_due',
        currentPeriodEnd: expiresAt - GRACE_PERIOD_MS,
      };
    case 'ON_HOLD':
      // Access must stop, so the app's grace period must have elapsed.
      return {
        status: 'past_due',
        currentPeriodEnd: Math.min(expiresAt, Date.now() - GRACE_PERIOD_MS),
      };
    case 'EXPIRED':
    case 'PAUSED':
      return { status: 'canceled', currentPeriodEnd: expiresAt };
    default:
      throw new ApiError(
        'upstream_failed',
        `Google Play returned unknown subscription state ${state}`,
      );
  }
}

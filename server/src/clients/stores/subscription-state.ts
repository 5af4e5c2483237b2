import { ApiError } from '../../errors.js';
import { DAY_MS } from '../../time.js';
import type { SubscriptionState } from './types.js';

/** How long Premium outlasts a failed payment. Both stores are configured to match. */
const GRACE_PERIOD_MS = 3 * DAY_MS;

const APP_STORE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};
const APP_STORE_AUTO_RENEW_ON = 1;

/** Fields of Apple's transaction and renewal info. Dates are epoch milliseconds. */
interface AppStoreFields {
  expiresDate: number;
  revocationDate?: number;
  gracePeriodExpiresDate?: number;
  autoRenewStatus?: number;
}

export const UNPAID_STATE: SubscriptionState = {
  status: 'none',
  periodEndMs: null,
  graceEndMs: null,
  willRenew: false,
};

export function createEndedState(
  periodEndMs: number | null,
): SubscriptionState {
  return {
    status: 'canceled',
    periodEndMs,
    graceEndMs: null,
    willRenew: false,
  };
}

export function mapAppStoreState(
  status: number,
  fields: AppStoreFields,
): SubscriptionState {
  const periodEndMs = fields.expiresDate;
  const willRenew = fields.autoRenewStatus === APP_STORE_AUTO_RENEW_ON;
  switch (status) {
    case APP_STORE_STATUS.active:
      return { status: 'active', periodEndMs, graceEndMs: null, willRenew };
    case APP_STORE_STATUS.gracePeriod:
    case APP_STORE_STATUS.billingRetry:
      return {
        status: 'past_due',
        periodEndMs,
        graceEndMs:
          fields.gracePeriodExpiresDate ?? periodEndMs + GRACE_PERIOD_MS,
        willRenew,
      };
    case APP_STORE_STATUS.expired:
      return createEndedState(periodEndMs);
    case APP_STORE_STATUS.revoked:
      return createEndedState(fields.revocationDate ?? periodEndMs);
    default:
      throw new ApiError(
        'upstream_failed',
        `App Store returned unknown subscription status ${status}`,
      );
  }
}

export function mapPlayStoreState(
  subscriptionState: string,
  expiresAtMs: number | undefined,
  willRenew: boolean,
): SubscriptionState {
  const state = subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  if (state === 'PENDING' || state === 'PENDING_PURCHASE_CANCELED') {
    return UNPAID_STATE;
  }
  if (expiresAtMs === undefined) {
    throw new ApiError(
      'upstream_failed',
      `Google Play returned state ${state} without expiryTime`,
    );
  }
  const period = { periodEndMs: expiresAtMs, graceEndMs: null };
  switch (state) {
    case 'ACTIVE':
      return { status: 'active', ...period, willRenew };
    case 'CANCELED':
      // Renewal is off, but the period is paid for.
      return expiresAtMs > Date.now()
        ? { status: 'active', ...period, willRenew: false }
        : createEndedState(expiresAtMs);
    case 'IN_GRACE_PERIOD':
      // Google moves expiryTime to the end of the grace period and omits the paid period's end.
      return {
        status: 'past_due',
        periodEndMs: expiresAtMs - GRACE_PERIOD_MS,
        graceEndMs: expiresAtMs,
        willRenew,
      };
    case 'ON_HOLD':
      return { status: 'past_due', ...period, willRenew };
    case 'EXPIRED':
    case 'PAUSED':
      return createEndedState(expiresAtMs);
    default:
      throw new ApiError(
        'upstream_failed',
        `Google Play returned unknown subscription state ${state}`,
      );
  }
}

import type { CachedEntitlement } from '../src/domain/account/entitlement';
import { DAY_MS, toIsoString } from '../src/domain/time';
import type { StorePurchase } from '../src/services/types';
import { NOW_MS } from './builders';

export const USER = { userId: 'user-1', email: 'user@example.com' };

export const PURCHASE: StorePurchase = {
  store: 'app_store',
  receipt: 'receipt-1',
  transactionId: 'transaction-1',
};

const getTimeInDays = (days: number) => toIsoString(NOW_MS + days * DAY_MS);

/** Typical fields of the server's response for each status. `past_due` is in its grace period. */
const FIELDS_BY_STATUS = {
  none: { currentPeriodEnd: null, premiumUntil: null, willRenew: false },
  active: {
    currentPeriodEnd: getTimeInDays(18),
    premiumUntil: getTimeInDays(25),
    willRenew: true,
  },
  past_due: {
    currentPeriodEnd: getTimeInDays(-1),
    premiumUntil: getTimeInDays(2),
    willRenew: true,
  },
  canceled: {
    currentPeriodEnd: getTimeInDays(-1),
    premiumUntil: null,
    willRenew: false,
  },
};

export function buildEntitlement({
  status = 'active',
  ...overrides
}: Partial<CachedEntitlement> = {}): CachedEntitlement {
  return {
    userId: USER.userId,
    status,
    ...FIELDS_BY_STATUS[status],
    checkedAt: toIsoString(NOW_MS),
    ...overrides,
  };
}

export const FREE_ENTITLEMENT = buildEntitlement({ status: 'none' });

export const ON_HOLD_ENTITLEMENT = buildEntitlement({
  status: 'past_due',
  premiumUntil: null,
});

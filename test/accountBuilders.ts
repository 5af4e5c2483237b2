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

export function buildEntitlement(
  overrides: Partial<CachedEntitlement> = {},
): CachedEntitlement {
  return {
    userId: USER.userId,
    status: 'active',
    currentPeriodEnd: toIsoString(NOW_MS + 18 * DAY_MS),
    checkedAt: toIsoString(NOW_MS),
    ...overrides,
  };
}

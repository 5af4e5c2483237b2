import type { FastifyBaseLogger } from 'fastify';
import type {
  Subscription,
  SubscriptionsRepository,
} from '../db/repositories/subscriptions.repository.js';
import type { Entitlement } from '../schemas/billing.schemas.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import type { BillingService } from './billing.service.js';
import { getPremiumUntilMs, toEntitlement } from './entitlement.js';

/**
 * Returns true if the state is assumed, or if the period has ended and the store
 * was not queried since, or not recently.
 */
function needsRefresh({
  status,
  periodEndMs,
  checkedAtMs,
}: Subscription): boolean {
  const intervalMs = status === 'canceled' ? DAY_MS : MINUTE_MS;
  const refreshAtMs =
    periodEndMs !== null && checkedAtMs < periodEndMs
      ? periodEndMs
      : checkedAtMs + intervalMs;
  return checkedAtMs === 0 || refreshAtMs <= Date.now();
}

export function createEntitlementService(
  subscriptions: SubscriptionsRepository,
  billingService: BillingService,
  log: FastifyBaseLogger,
) {
  function getStoredEntitlement(userId: string): Entitlement {
    return toEntitlement(userId, subscriptions.listSubscriptions(userId));
  }

  /** Keeps the stored state if the store is unavailable. */
  async function refreshSubscription({
    store,
    id,
  }: Subscription): Promise<void> {
    try {
      await billingService.syncSubscription(store, id);
    } catch (error) {
      log.error({ err: error, store }, 'Refreshing a subscription failed');
    }
  }

  return {
    getStoredEntitlement,

    /** Returns the ID of a subscription that grants `userId` Premium now. */
    findPremiumSubscriptionId(userId: string): string | undefined {
      return subscriptions
        .listSubscriptions(userId)
        .find(subscription => getPremiumUntilMs(subscription) !== null)?.id;
    },

    /** Reads ended periods from the store first, in case a notification was lost. */
    async refreshEntitlement(userId: string): Promise<Entitlement> {
      const owned = subscriptions.listSubscriptions(userId);
      const stale = owned.filter(needsRefresh);
      if (stale.length === 0) {
        return toEntitlement(userId, owned);
      }
      await Promise.all(stale.map(refreshSubscription));
      return getStoredEntitlement(userId);
    },
  };
}

import type { FastifyBaseLogger } from 'fastify';
import type {
  Subscription,
  SubscriptionsRepository,
} from '../db/repositories/subscriptions.repository.js';
import type {
  Entitlement,
  EntitlementStatus,
} from '../schemas/billing.schemas.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import type { BillingService } from './billing.service.js';

const STATUS_PRECEDENCE: EntitlementStatus[] = [
  'active',
  'past_due',
  'canceled',
  'none',
];

/** Sorts the subscription that grants the most access first. */
function compareAccess(a: Subscription, b: Subscription): number {
  return (
    STATUS_PRECEDENCE.indexOf(a.status) - STATUS_PRECEDENCE.indexOf(b.status) ||
    (b.currentPeriodEnd ?? 0) - (a.currentPeriodEnd ?? 0)
  );
}

/** Returns true if the period has ended and the store was not asked since, or not recently. */
function needsRefresh({
  status,
  currentPeriodEnd,
  checkedAt,
}: Subscription): boolean {
  const periodEnd = currentPeriodEnd ?? 0;
  const intervalMs = status === 'canceled' ? DAY_MS : MINUTE_MS;
  const refreshAt = checkedAt < periodEnd ? periodEnd : checkedAt + intervalMs;
  return refreshAt <= Date.now();
}

export function createEntitlementService(
  subscriptions: SubscriptionsRepository,
  billingService: BillingService,
  log: FastifyBaseLogger,
) {
  function toEntitlement(userId: string, owned: Subscription[]): Entitlement {
    const [best] = owned.toSorted(compareAccess);
    return {
      userId,
      status: best?.status ?? 'none',
      currentPeriodEnd: best?.currentPeriodEnd
        ? new Date(best.currentPeriodEnd).toISOString()
        : null,
    };
  }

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
      log.warn({ err: error, store }, 'Refreshing a subscription failed');
    }
  }

  return {
    getStoredEntitlement,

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

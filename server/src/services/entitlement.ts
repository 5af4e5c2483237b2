import { UNPAID_STATE } from '../clients/stores/subscription-state.js';
import type { SubscriptionState } from '../clients/stores/types.js';
import type {
  Entitlement,
  EntitlementStatus,
} from '../schemas/billing.schemas.js';
import { DAY_MS } from '../time.js';

/** How long a renewal is assumed while the phone or the store is unreachable. */
const RENEWAL_MARGIN_MS = 7 * DAY_MS;

const STATUS_PRECEDENCE: EntitlementStatus[] = [
  'active',
  'past_due',
  'canceled',
  'none',
];

function getAccessEndMs({
  status,
  periodEndMs,
  graceEndMs,
  willRenew,
}: SubscriptionState): number | null {
  if (status === 'active' && periodEndMs !== null) {
    return periodEndMs + (willRenew ? RENEWAL_MARGIN_MS : 0);
  }
  return status === 'past_due' ? graceEndMs : null;
}

/** Returns when `subscription` stops granting Premium, or null if it grants none now. */
export function getPremiumUntilMs(
  subscription: SubscriptionState,
): number | null {
  const endMs = getAccessEndMs(subscription);
  return endMs !== null && endMs > Date.now() ? endMs : null;
}

/** Sorts the subscription that grants the most access first. */
function compareAccess(a: SubscriptionState, b: SubscriptionState): number {
  return (
    (getPremiumUntilMs(b) ?? 0) - (getPremiumUntilMs(a) ?? 0) ||
    STATUS_PRECEDENCE.indexOf(a.status) - STATUS_PRECEDENCE.indexOf(b.status) ||
    (b.periodEndMs ?? 0) - (a.periodEndMs ?? 0)
  );
}

function toDateTime(timestampMs: number | null): string | null {
  return timestampMs === null ? null : new Date(timestampMs).toISOString();
}

export function toEntitlement(
  userId: string,
  subscriptions: SubscriptionState[],
): Entitlement {
  const [best = UNPAID_STATE] = subscriptions.toSorted(compareAccess);
  const premiumUntilMs = getPremiumUntilMs(best);
  // The stored status stays `active` for as long as the store is unreachable.
  const hasLapsed = best.status === 'active' && premiumUntilMs === null;
  return {
    userId,
    status: hasLapsed ? 'canceled' : best.status,
    currentPeriodEnd: toDateTime(best.periodEndMs),
    premiumUntil: toDateTime(premiumUntilMs),
    willRenew: best.willRenew && !hasLapsed,
  };
}

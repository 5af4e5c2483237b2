import { DAY_MS, getElapsedMs } from '../time';
import {
  grantsPremium,
  isCacheTrusted,
  type CachedEntitlement,
} from './entitlement';

/** The app is not notified when a pending purchase is declined or expires. */
const PENDING_PURCHASE_TIMEOUT_MS = 3 * DAY_MS;

type EntitlementStatus =
  | 'free'
  | 'active'
  /** A renewal payment failed, and premium still holds. */
  | 'grace'
  /** A renewal payment failed, and premium is locked. */
  | 'onHold'
  | 'ended'
  /** The entitlement is missing or outdated, so the user may or may not be paying. */
  | 'unconfirmed';

export type PlanStatus =
  | EntitlementStatus
  /** A purchase awaits approval or payment in the store. */
  | 'pending'
  /** A purchase is paid, and the server has not verified it yet. */
  | 'verifying';

export function getEntitlementStatus(
  entitlement: CachedEntitlement,
  nowMs: number,
): EntitlementStatus {
  const { status, willRenew } = entitlement;
  if (grantsPremium(entitlement, nowMs)) {
    return status === 'past_due' ? 'grace' : 'active';
  }
  if (status === 'none') {
    return 'free';
  }
  if (status === 'canceled') {
    return 'ended';
  }
  if (!isCacheTrusted(entitlement, nowMs)) {
    return 'unconfirmed';
  }
  if (status === 'past_due') {
    return 'onHold';
  }
  return willRenew === false ? 'ended' : 'unconfirmed';
}

export function isPurchasePending(
  pendingSince: string | null,
  nowMs: number,
): boolean {
  return (
    pendingSince !== null &&
    getElapsedMs(pendingSince, nowMs) <= PENDING_PURCHASE_TIMEOUT_MS
  );
}

/** Returns true if the user is known to have neither a subscription nor a purchase in progress. */
export function canSubscribe(status: PlanStatus): status is 'free' | 'ended' {
  return status === 'free' || status === 'ended';
}

interface PlanTerm {
  /** 'paid' applies if it is unknown whether the plan renews. */
  kind: 'renews' | 'ends' | 'paid';
  date: string;
}

/** Returns the next date on which the plan renews or ends, or null if the server knew none. */
export function getPlanTerm(entitlement: CachedEntitlement): PlanTerm | null {
  const { status, currentPeriodEnd, premiumUntil, willRenew, checkedAt } =
    entitlement;
  if (status === 'past_due') {
    return premiumUntil ? { kind: 'ends', date: premiumUntil } : null;
  }
  if (
    !currentPeriodEnd ||
    Date.parse(currentPeriodEnd) < Date.parse(checkedAt)
  ) {
    return null;
  }
  if (willRenew === null) {
    return { kind: 'paid', date: currentPeriodEnd };
  }
  return { kind: willRenew ? 'renews' : 'ends', date: currentPeriodEnd };
}

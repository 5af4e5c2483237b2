import { z } from 'zod';
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../time';

const GRACE_PERIOD_MS = 3 * DAY_MS;
const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const entitlementSchema = z.object({
  userId: z.string(),
  status: z.enum(['none', 'active', 'past_due', 'canceled']),
  currentPeriodEnd: z.iso.datetime({ offset: true }).nullable(),
});

export const cachedEntitlementSchema = entitlementSchema.extend({
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export type PlanStatus =
  'free' | 'active' | 'grace' | 'onHold' | 'ended' | 'unconfirmed';

export function getPlanStatus(
  entitlement: CachedEntitlement,
  nowMs: number,
): PlanStatus {
  const { status, currentPeriodEnd, checkedAt } = entitlement;
  if (status === 'none') {
    return 'free';
  }
  if (status === 'canceled') {
    return 'ended';
  }
  if (!isCacheTrusted(checkedAt, nowMs)) {
    return 'unconfirmed';
  }
  if (status === 'active') {
    return 'active';
  }
  const isInGracePeriod =
    currentPeriodEnd !== null &&
    getElapsedMs(currentPeriodEnd, nowMs) <= GRACE_PERIOD_MS;
  return isInGracePeriod ? 'grace' : 'onHold';
}

export function grantsPremium(status: PlanStatus): boolean {
  return status === 'active' || status === 'grace';
}

/** A `checkedAt` in the future means that the clock was set back, which must not extend the cache. */
function isCacheTrusted(checkedAt: string, nowMs: number): boolean {
  const ageMs = getElapsedMs(checkedAt, nowMs);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_CACHE_AGE_MS;
}

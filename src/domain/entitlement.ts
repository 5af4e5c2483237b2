import { z } from 'zod';
import { DAY_MS, getElapsedMs, MINUTE_MS } from './time';

export const GRACE_PERIOD_MS = 3 * DAY_MS;
const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export const entitlementSchema = z.object({
  userId: z.string(),
  status: z.enum(['none', 'active', 'past_due', 'canceled']),
  currentPeriodEnd: z.iso.datetime({ offset: true }).nullable(),
});

export const cachedEntitlementSchema = entitlementSchema.extend({
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** A `checkedAt` in the future means that the clock was set back, which must not extend the cache. */
export function isCacheTrusted(
  entitlement: CachedEntitlement,
  nowMs: number,
): boolean {
  const ageMs = getElapsedMs(entitlement.checkedAt, nowMs);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_CACHE_AGE_MS;
}

export function grantsPremium(
  { status, currentPeriodEnd }: Entitlement,
  nowMs: number,
): boolean {
  if (status === 'past_due' && currentPeriodEnd !== null) {
    return getElapsedMs(currentPeriodEnd, nowMs) <= GRACE_PERIOD_MS;
  }
  return status === 'active';
}

export function hasPremium(
  entitlement: CachedEntitlement | null,
  nowMs: number,
): boolean {
  return (
    entitlement !== null &&
    isCacheTrusted(entitlement, nowMs) &&
    grantsPremium(entitlement, nowMs)
  );
}

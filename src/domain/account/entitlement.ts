import { z } from 'zod';
import { DAY_MS, getElapsedMs, MINUTE_MS } from '../time';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const entitlementSchema = z.object({
  userId: z.string(),
  status: z.enum(['none', 'active', 'past_due', 'canceled']),
  currentPeriodEnd: z.iso.datetime({ offset: true }).nullable(),
  /** Includes any grace period. Null if the user was not premium when the server responded. */
  premiumUntil: z.iso.datetime({ offset: true }).nullable(),
  /** Null if unknown, as in a record that was migrated from version 1. */
  willRenew: z.boolean().nullable(),
});

export const cachedEntitlementSchema = entitlementSchema.extend({
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export function grantsPremium(
  entitlement: CachedEntitlement,
  nowMs: number,
): boolean {
  return (
    entitlement.premiumUntil !== null &&
    nowMs <= Date.parse(entitlement.premiumUntil) &&
    isCacheTrusted(entitlement, nowMs)
  );
}

/** A `checkedAt` in the future means that the clock was set back, which must not extend the cache. */
export function isCacheTrusted(
  { checkedAt }: CachedEntitlement,
  nowMs: number,
): boolean {
  const ageMs = getElapsedMs(checkedAt, nowMs);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_CACHE_AGE_MS;
}

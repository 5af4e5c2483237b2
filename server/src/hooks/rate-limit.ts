import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.js';
import { getNetwork } from '../routes/caller.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

/** Requests per network, sized for an office of about 100 behind one address. */
export const IP_LIMITS = {
  places: { perMinute: 120, perDay: 600 },
  route: { perMinute: 120, perDay: 600 },
  photos: { perMinute: 600, perDay: 2000 },
  sendCode: { perMinute: 10, perDay: 100 },
  verifyCode: { perMinute: 30, perDay: 300 },
  verifyPurchase: { perMinute: 30, perDay: 1000 },
  account: { perMinute: 300, perDay: 10_000 },
  notifications: { perMinute: 1200, perDay: 200_000 },
};

export type RateLimitGroup = keyof typeof IP_LIMITS;
export type RateLimitHook = (request: FastifyRequest) => Promise<void>;

/** A subscriber's requests are counted apart from the anonymous ones of their network. */
function getCounterKey(request: FastifyRequest): string {
  return request.subscriptionId ?? getNetwork(request);
}

/**
 * Returns an `onRequest` hook with its own counters. It uses `createRateLimit`
 * because the plugin's own hook applies only one time window to a request.
 */
export function createRateLimitHook(
  app: FastifyInstance,
  group: RateLimitGroup,
  multiplier: number,
): RateLimitHook {
  const { perMinute, perDay } = IP_LIMITS[group];
  const limiters = [
    { max: perMinute * multiplier, timeWindow: MINUTE_MS },
    { max: perDay * multiplier, timeWindow: DAY_MS },
  ].map(limit =>
    app.createRateLimit({ ...limit, keyGenerator: getCounterKey }),
  );
  return async request => {
    for (const countRequest of limiters) {
      const usage = await countRequest(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new ApiError(
          'rate_limited',
          'Too many requests from this client',
          {
            retryAfterS: usage.ttlInSeconds,
          },
        );
      }
    }
  };
}

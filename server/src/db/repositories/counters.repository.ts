import type { Database } from 'better-sqlite3';
import { createUnsyncedTransaction } from '../database.js';

/** Allows `limit` uses in `windowMs`. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
  /** If true, uses become available again one by one, not all at the end of the window. */
  isRefilling?: boolean;
}

interface Counter {
  count: number;
  /** `windowMs` after the first use or, for a refilling quota, after the latest. */
  expiresAtMs: number;
}

export interface Exhaustion {
  quota: Quota;
  retryAtMs: number;
}

export type CountersRepository = ReturnType<typeof createCountersRepository>;

function getCurrentCounter(quota: Quota, stored?: Counter): Counter {
  const expiresAtMs = Date.now() + quota.windowMs;
  if (!stored || !quota.isRefilling) {
    return stored ?? { count: 0, expiresAtMs };
  }
  const elapsedMs = expiresAtMs - stored.expiresAtMs;
  const refilledCount = (quota.limit * elapsedMs) / quota.windowMs;
  return { count: Math.max(0, stored.count - refilledCount), expiresAtMs };
}

function getRetryAtMs(
  { limit, windowMs, isRefilling }: Quota,
  counter: Counter,
): number {
  return isRefilling && limit > 0
    ? Date.now() + ((counter.count + 1 - limit) * windowMs) / limit
    : counter.expiresAtMs;
}

/** Every Google call writes counters, and losing the latest is harmless, so writes are not synced. */
export function createCountersRepository(database: Database) {
  const selectCounter = database.prepare<[string, number], Counter>(
    'SELECT count, expires_at AS expiresAtMs FROM counters WHERE key = ? AND expires_at > ?',
  );
  const replaceCounter = database.prepare<[string, number, number]>(
    'REPLACE INTO counters (key, count, expires_at) VALUES (?, ?, ?)',
  );
  const decrementCounter = database.prepare<[string]>(
    'UPDATE counters SET count = max(0, count - 1) WHERE key = ?',
  );

  const readCounter = (quota: Quota) =>
    getCurrentCounter(quota, selectCounter.get(quota.key, Date.now()));
  const isExhausted = (quota: Quota) =>
    readCounter(quota).count + 1 > quota.limit;

  return {
    isExhausted,

    /** Counts one use of every quota. If any is exhausted, counts nothing and returns the first. */
    consumeQuotas: createUnsyncedTransaction(
      database,
      (quotas: Quota[]): Exhaustion | undefined => {
        const exhausted = quotas.find(isExhausted);
        if (exhausted) {
          return {
            quota: exhausted,
            retryAtMs: getRetryAtMs(exhausted, readCounter(exhausted)),
          };
        }
        for (const quota of quotas) {
          const { count, expiresAtMs } = readCounter(quota);
          replaceCounter.run(quota.key, count + 1, expiresAtMs);
        }
        return undefined;
      },
    ),

    refundQuotas: createUnsyncedTransaction(
      database,
      (quotas: Quota[]): void => {
        for (const { key } of quotas) {
          decrementCounter.run(key);
        }
      },
    ),
  };
}

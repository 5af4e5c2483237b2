import type { Database } from 'better-sqlite3';

export interface Quota {
  key: string;
  limit: number;
  /** The end of the window if this use starts one. */
  expiresAtMs: number;
}

export type CountersRepository = ReturnType<typeof createCountersRepository>;

export function createCountersRepository(database: Database) {
  const selectCounter = database.prepare<
    [string, number],
    { count: number; expiresAtMs: number }
  >(
    'SELECT count, expires_at AS expiresAtMs FROM counters WHERE key = ? AND expires_at > ?',
  );
  const replaceCounter = database.prepare<[string, number, number]>(
    'REPLACE INTO counters (key, count, expires_at) VALUES (?, ?, ?)',
  );
  const decrementCounter = database.prepare<[string]>(
    'UPDATE counters SET count = count - 1 WHERE key = ? AND count > 0',
  );

  return {
    /**
     * Counts one use of every quota. If one is exhausted, counts nothing and
     * returns the end of its window.
     */
    consumeQuotas: database.transaction(
      (quotas: Quota[]): { exhaustedUntil?: number } => {
        const counters = quotas.map(quota => ({
          ...quota,
          count: 0,
          ...selectCounter.get(quota.key, Date.now()),
        }));
        const exhausted = counters.find(({ count, limit }) => count >= limit);
        if (exhausted) {
          return { exhaustedUntil: exhausted.expiresAtMs };
        }
        for (const { key, count, expiresAtMs } of counters) {
          replaceCounter.run(key, count + 1, expiresAtMs);
        }
        return {};
      },
    ),

    refundQuotas(quotas: Quota[]): void {
      for (const { key } of quotas) {
        decrementCounter.run(key);
      }
    },
  };
}

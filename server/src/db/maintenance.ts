import type { Database } from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { HOUR_MS } from '../time.js';

const EXPIRING_TABLES = [
  'counters',
  'replaced_subscriptions',
  'sessions',
  'sign_in_codes',
];

/** Deletes expired rows now and every hour. Returns a function that stops the timer. */
export function schedulePurge(
  database: Database,
  log: FastifyBaseLogger,
): () => void {
  function purgeExpiredRows(): void {
    try {
      for (const table of EXPIRING_TABLES) {
        database
          .prepare(`DELETE FROM ${table} WHERE expires_at <= ?`)
          .run(Date.now());
      }
    } catch (error) {
      log.error({ err: error }, 'Purging expired rows failed');
    }
  }

  purgeExpiredRows();
  const timer = setInterval(purgeExpiredRows, HOUR_MS);
  return () => clearInterval(timer);
}

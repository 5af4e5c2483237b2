import type { Database } from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { DAY_MS, HOUR_MS } from '../time.js';
import { truncateLog } from './database.js';

const EXPIRING_TABLES = [
  'counters',
  'email_codes',
  'replaced_subscriptions',
  'sessions',
];

function purgeExpiredRows(database: Database): void {
  for (const table of EXPIRING_TABLES) {
    database
      .prepare(`DELETE FROM ${table} WHERE expires_at <= ?`)
      .run(Date.now());
  }
}

/** Erases what `secure_delete` misses: copies left in a page when its rows moved to another. */
function rebuildFile(database: Database): void {
  database.exec('VACUUM');
  truncateLog(database);
}

const TASKS = [
  { runTask: purgeExpiredRows, intervalMs: HOUR_MS },
  { runTask: rebuildFile, intervalMs: DAY_MS },
];

/** Runs each task now and at its interval. Returns a function that stops the timers. */
export function scheduleMaintenance(
  database: Database,
  log: FastifyBaseLogger,
): () => void {
  const timers = TASKS.map(({ runTask, intervalMs }) => {
    function runLoggingErrors(): void {
      try {
        runTask(database);
      } catch (error) {
        log.error({ err: error }, 'Database maintenance failed');
      }
    }
    runLoggingErrors();
    return setInterval(runLoggingErrors, intervalMs);
  });
  return () => timers.forEach(clearInterval);
}

import { statfsSync } from 'node:fs';
import type { Database } from 'better-sqlite3';

export type HealthRepository = ReturnType<typeof createHealthRepository>;

export function createHealthRepository(database: Database) {
  const replaceRow = database.prepare<[number]>(
    'REPLACE INTO health_checks (id, checked_at) VALUES (1, ?)',
  );

  return {
    recordCheck(): void {
      replaceRow.run(Date.now());
    },

    /** Returns the free space on the database's disk. */
    getFreeBytes(): number {
      if (database.memory) {
        return Infinity;
      }
      const { bavail, bsize } = statfsSync(database.name);
      return bavail * bsize;
    },
  };
}

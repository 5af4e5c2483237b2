import type { HealthRepository } from '../db/repositories/health.repository.js';
import { ApiError } from '../errors.js';
import { SECOND_MS } from '../time.js';

// On a full disk, small writes still succeed while the write-ahead log has unused space.
const MIN_FREE_BYTES = 1024 * 1024;
// Anyone can request a check, and each one syncs the disk.
const CHECK_INTERVAL_S = 1;

export function createHealthService(health: HealthRepository) {
  let latestCheck: { checkedAtMs: number; fault?: string } | undefined;

  function findStorageFault(): string | undefined {
    try {
      health.recordCheck();
      return health.getFreeBytes() < MIN_FREE_BYTES
        ? `Under ${MIN_FREE_BYTES} bytes are free`
        : undefined;
    } catch (error) {
      return String(error);
    }
  }

  return {
    /** Throws `storage_unavailable` unless the database is writable and its disk has free space. */
    checkStorage(): void {
      if (
        !latestCheck ||
        Date.now() - latestCheck.checkedAtMs >= CHECK_INTERVAL_S * SECOND_MS
      ) {
        latestCheck = { checkedAtMs: Date.now(), fault: findStorageFault() };
      }
      if (latestCheck.fault) {
        throw new ApiError(
          'storage_unavailable',
          'The database is not writable or its disk is full',
          {
            reason: latestCheck.fault,
            retryAfterS: CHECK_INTERVAL_S,
          },
        );
      }
    },
  };
}

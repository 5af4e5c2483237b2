import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ErrorLog, KeepAwakeService } from '../types';

let lockCount = 0;

export function createKeepAwake(
  reportError: ErrorLog['reportError'],
): KeepAwakeService {
  return {
    acquireWakeLock() {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;

      // On Android, both calls reject after the activity, and with it the lock, is destroyed.
      activateKeepAwakeAsync(tag).catch(error =>
        reportError(error, 'acquireWakeLock'),
      );
      return () => {
        deactivateKeepAwake(tag).catch(error =>
          reportError(error, 'releaseWakeLock'),
        );
      };
    },
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from '../types';

let lockCount = 0;

/** On Android, both calls reject once the activity, and with it the lock, is destroyed. */
function ignoreMissingActivity(): void {}

export const keepAwake: KeepAwakeService = {
  acquireWakeLock() {
    lockCount += 1;
    const tag = `wake-lock-${lockCount}`;

    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    };
  },
};

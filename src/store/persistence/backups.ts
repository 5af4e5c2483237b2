import type { KeyValueStorage } from '../../services/types';
import type { AppThunk } from '../types';
import { RECORDS, VISIT_RECORD } from './records';
import { selectRecordEntries } from './recordSelectors';

const BACKUP_KEY_PREFIX = 'lunchward/backup/';

/**
 * Copies an unreadable record. The original stays, because a newer app version
 * may be able to read it. Resolves to false if the same copy already existed.
 */
export async function backUpRecord(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<boolean> {
  const backupKey = BACKUP_KEY_PREFIX + key;
  const [backup] = await storage.multiGet([backupKey]);
  if (backup?.[1] === text) {
    return false;
  }
  await storage.setItem(backupKey, text);
  return true;
}

function isVisitDataKey(key: string): boolean {
  const recordKey = key.replace(BACKUP_KEY_PREFIX, '');
  return (
    recordKey.startsWith(VISIT_RECORD.keyPrefix) ||
    Object.values(RECORDS).some(
      record => record.isVisitData && record.key === recordKey,
    )
  );
}

/** Removes the visit data that the store does not hold: unreadable records and their backups. */
export function removeUnreadableVisitData(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { storage }) => {
    const keys = await storage.getAllKeys();
    const entries = selectRecordEntries(getState());
    await storage.multiRemove(
      keys.filter(key => isVisitDataKey(key) && !entries.has(key)),
    );
  };
}

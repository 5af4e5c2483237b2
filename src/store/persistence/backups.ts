import type { KeyValueStorage } from '../../services/types';
import { RECORD_KEYS, VISIT_KEY_PREFIX } from './recordFormat';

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

/** Removes the visit data that is not in the store: unreadable visits and backups. */
export async function removeUnreadableVisitData(
  storage: KeyValueStorage,
): Promise<void> {
  const prefixes = [
    VISIT_KEY_PREFIX,
    BACKUP_KEY_PREFIX + VISIT_KEY_PREFIX,
    BACKUP_KEY_PREFIX + RECORD_KEYS.draw,
    BACKUP_KEY_PREFIX + RECORD_KEYS.rejections,
  ];
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))),
  );
}

import type { Visit } from '../../domain/visits/visit';
import type { KeyValueStorage } from '../../services/types';
import { getVisitKey, RECORD_KEYS, VISIT_KEY_PREFIX } from './recordFormat';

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

/** Removes the visit data that the store does not hold: unreadable visits and backups. */
export async function removeUnreadableVisitData(
  storage: KeyValueStorage,
  getLoadedVisits: () => Visit[],
): Promise<void> {
  const prefixes = [
    VISIT_KEY_PREFIX,
    BACKUP_KEY_PREFIX + VISIT_KEY_PREFIX,
    BACKUP_KEY_PREFIX + RECORD_KEYS.draw,
    BACKUP_KEY_PREFIX + RECORD_KEYS.rejections,
  ];
  const keys = await storage.getAllKeys();
  const loadedKeys = new Set(getLoadedVisits().map(getVisitKey));
  await storage.multiRemove(
    keys.filter(
      key =>
        !loadedKeys.has(key) && prefixes.some(prefix => key.startsWith(prefix)),
    ),
  );
}

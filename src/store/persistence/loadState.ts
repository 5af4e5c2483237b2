import type { AppServices, StorageEntry } from '../../services/types';
import { backUpRecord } from './backups';
import { decodeRecord, type RecordFormat } from './recordFormat';
import { RECORDS, VISIT_RECORD } from './records';
import type { StoredState } from './storedState';

/** AsyncStorage's `multiGet` takes quadratic time in the number of keys. */
const READ_BATCH_SIZE = 250;

interface LoadResult {
  state: StoredState;
  /** Keys whose values were neither read nor backed up. They must not be overwritten. */
  lockedKeys: Set<string>;
  /** False for a corrupt record that an earlier launch has already reported. */
  hasNewFailure: boolean;
}

/** Loads every readable record. Never rejects. */
export async function loadState(services: AppServices): Promise<LoadResult> {
  const { storage, reportError } = services;
  const allKeys = await storage
    .getAllKeys()
    .catch(error => reportError(error, 'listRecords'));
  const visitKeys =
    allKeys?.filter(key => key.startsWith(VISIT_RECORD.keyPrefix)) ?? [];
  const keys = [...Object.values(RECORDS).map(({ key }) => key), ...visitKeys];
  const texts = new Map(await readEntries(services, keys));
  const lockedKeys = new Set(keys.filter(key => !texts.has(key)));
  const undecodableRecords: { key: string; text: string; error: unknown }[] =
    [];

  function decodeKey<Data>(key: string, format: RecordFormat<Data>) {
    const text = texts.get(key);
    if (typeof text !== 'string') {
      return undefined;
    }
    try {
      return decodeRecord(format, text);
    } catch (error) {
      undecodableRecords.push({ key, text, error });
      return undefined;
    }
  }

  const state = {
    ...Object.fromEntries(
      Object.entries(RECORDS).map(([name, record]) => [
        name,
        decodeKey<unknown>(record.key, record) ?? record.defaultData,
      ]),
    ),
    visits: visitKeys
      .flatMap(key => decodeKey(key, VISIT_RECORD) ?? [])
      .sort((a, b) => (a.arrivedAt < b.arrivedAt ? -1 : 1)),
  } as StoredState;

  let hasNewBackup = false;
  for (const { key, text, error } of undecodableRecords) {
    try {
      if (await backUpRecord(storage, key, text)) {
        reportError(error, 'decodeRecord');
        hasNewBackup = true;
      }
    } catch (backupError) {
      reportError(backupError, 'backUpRecord');
      lockedKeys.add(key);
    }
  }

  const hasNewFailure = !allKeys || lockedKeys.size > 0 || hasNewBackup;
  return { state, lockedKeys, hasNewFailure };
}

/** Omits the keys that cannot be read. One such key fails its batch, which is then read key by key. */
async function readEntries(
  services: AppServices,
  keys: string[],
  batchSize = READ_BATCH_SIZE,
): Promise<StorageEntry[]> {
  const entries: StorageEntry[] = [];
  for (let start = 0; start < keys.length; start += batchSize) {
    const batch = keys.slice(start, start + batchSize);
    try {
      entries.push(...(await services.storage.multiGet(batch)));
    } catch (error) {
      if (batchSize > 1) {
        entries.push(...(await readEntries(services, batch, 1)));
      } else {
        services.reportError(error, 'readRecord');
      }
    }
  }
  return entries;
}

import { z } from 'zod';
import { accountSchema } from '../../domain/account/account';
import { drawSchema } from '../../domain/draw/draw';
import { filterSettingsSchema } from '../../domain/draw/filters';
import { settingsSchema } from '../../domain/settings';
import { rejectionSchema, visitSchema } from '../../domain/visits/visit';
import type { KeyValueStorage, StorageEntry } from '../../services/types';
import { backUpRecord } from './backups';
import { decodeRecord, RECORD_KEYS, VISIT_KEY_PREFIX } from './recordFormat';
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
export async function loadState(storage: KeyValueStorage): Promise<LoadResult> {
  const allKeys = await storage.getAllKeys().catch(() => null);
  const visitKeys =
    allKeys?.filter(key => key.startsWith(VISIT_KEY_PREFIX)) ?? [];
  const keys = [...Object.values(RECORD_KEYS), ...visitKeys];
  const texts = new Map(await readEntries(storage, keys));
  const lockedKeys = new Set(keys.filter(key => !texts.has(key)));
  const undecodableTexts = new Map<string, string>();

  function decodeKey<Data>(key: string, schema: z.ZodType<Data>) {
    const text = texts.get(key);
    if (typeof text !== 'string') {
      return undefined;
    }
    const data = decodeRecord(text, schema);
    if (data === undefined) {
      undecodableTexts.set(key, text);
    }
    return data;
  }

  const state: StoredState = {
    account: decodeKey(RECORD_KEYS.account, accountSchema),
    draw: decodeKey(RECORD_KEYS.draw, drawSchema),
    filters: decodeKey(RECORD_KEYS.filters, filterSettingsSchema),
    rejections: decodeKey(RECORD_KEYS.rejections, z.array(rejectionSchema)),
    settings: decodeKey(RECORD_KEYS.settings, settingsSchema),
    visits: visitKeys
      .flatMap(key => decodeKey(key, visitSchema) ?? [])
      .sort((a, b) => (a.arrivedAt < b.arrivedAt ? -1 : 1)),
  };

  let hasNewBackup = false;
  for (const [key, text] of undecodableTexts) {
    try {
      hasNewBackup = (await backUpRecord(storage, key, text)) || hasNewBackup;
    } catch {
      lockedKeys.add(key);
    }
  }

  const hasNewFailure = allKeys === null || lockedKeys.size > 0 || hasNewBackup;
  return { state, lockedKeys, hasNewFailure };
}

/** Omits the keys that cannot be read. One such key fails its batch, which is then read key by key. */
async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
  batchSize = READ_BATCH_SIZE,
): Promise<StorageEntry[]> {
  const entries: StorageEntry[] = [];
  for (let start = 0; start < keys.length; start += batchSize) {
    const batch = keys.slice(start, start + batchSize);
    const batchEntries = await storage
      .multiGet(batch)
      .catch(() => (batchSize > 1 ? readEntries(storage, batch, 1) : []));
    entries.push(...batchEntries);
  }
  return entries;
}

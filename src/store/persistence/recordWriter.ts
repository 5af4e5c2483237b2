import type { KeyValueStorage } from '../../services/types';
import { encodeRecord, type RecordFormat } from './recordFormat';

export interface RecordEntry {
  format: RecordFormat<unknown>;
  data: unknown;
}

/** Entries by storage key, in the order in which they must be written. */
type Records = ReadonlyMap<string, RecordEntry>;

/**
 * Returns a function that makes `storage` match the given records. It writes only
 * records whose identity changed, one call at a time. A call that rejects leaves
 * its remaining changes to the next call.
 */
export function createRecordWriter(
  storage: KeyValueStorage,
  initialRecords: Records,
  lockedKeys: ReadonlySet<string>,
): (records: Records) => Promise<void> {
  const saved = new Map(initialRecords);
  let previousCall = Promise.resolve();

  async function writeChanges(records: Records): Promise<void> {
    const removedKeys = [...saved.keys()].filter(key => !records.has(key));
    const changes = [...records].filter(
      ([key, { data }]) => saved.get(key)?.data !== data,
    );

    // Removals come first, because they free space on a full disk.
    const removableKeys = removedKeys.filter(key => !lockedKeys.has(key));
    if (removableKeys.length > 0) {
      await storage.multiRemove(removableKeys);
    }
    removedKeys.forEach(key => saved.delete(key));

    for (const [key, entry] of changes) {
      if (!lockedKeys.has(key)) {
        await storage.setItem(key, encodeRecord(entry.format, entry.data));
      }
      saved.set(key, entry);
    }

    const lockedChange = changes.find(([key]) => lockedKeys.has(key));
    if (lockedChange) {
      throw new Error(`Key ${lockedChange[0]} is locked after a failed read`);
    }
  }

  return records => {
    const call = previousCall.then(() => writeChanges(records));
    previousCall = call.catch(() => {});
    return call;
  };
}

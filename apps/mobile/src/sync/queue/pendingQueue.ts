import { RuleError } from '@toshdaftar/domain';
import { v4 as createUuid } from 'uuid';

import { listItemsWithPrefix } from '../keyValueStorage';
import type { KeyValueStorage } from '../services';
import { toQueueItems } from './dependencies';
import type { QueuedChange, QueueItem } from './queuedChange';
import { getQueueKeyPrefix, parseSave, serializeSave, type StoredSave } from './queueFormat';

/** Android stores a value over 2 MB but cannot read it back. A UTF-16 unit takes at most 3 bytes. */
const MAX_VALUE_LENGTH = 600_000;

/**
 * iOS stores a value of this length in its own file. Given a shorter one, it deletes the file before it
 * writes the new value, so a failure in between loses both. Such a value is padded with spaces instead.
 */
const MIN_FILE_VALUE_LENGTH = 1025;

export interface QueueSnapshot {
  /** In sequence order. */
  items: readonly QueueItem[];
  /** Keys whose value cannot be read. They stay in storage until the member discards them. */
  unreadableKeys: readonly string[];
}

/**
 * One member's unsent changes. Each method changes storage first and memory second, so a failed write
 * changes nothing. The caller runs one method at a time.
 */
export interface PendingQueue {
  getItems(): readonly QueueItem[];
  /** Stores `save` under a new key, in one write. */
  append(save: StoredSave): Promise<void>;
  update(changeId: string, fields: Pick<QueuedChange, 'rejection' | 'baseVersion'>): Promise<void>;
  remove(changeId: string): Promise<void>;
  removeUnreadableKey(key: string): Promise<void>;
}

/** Returns the queue that `saves` add up to. */
export function mergeSaves(saves: readonly StoredSave[]): QueueItem[] {
  const replacedChangeIds = new Set(saves.flatMap((save) => save.replacedChangeIds));
  const changes = saves.flatMap((save) => save.changes).filter(({ id }) => !replacedChangeIds.has(id));
  return toQueueItems(changes.sort((left, right) => left.sequence - right.sequence));
}

export async function loadPendingQueue(
  storage: KeyValueStorage,
  uid: string,
  onChange: (snapshot: QueueSnapshot) => void,
): Promise<PendingQueue> {
  const savesByKey = new Map<string, StoredSave>();
  const fileBackedKeys = new Set<string>();
  let unreadableKeys: string[] = [];
  let items: readonly QueueItem[] = [];

  function publishItems(): void {
    items = mergeSaves([...savesByKey.values()]);
    onChange({ items, unreadableKeys });
  }

  function cacheSave(key: string, save: StoredSave, text: string): void {
    savesByKey.set(key, save);
    if (text.length >= MIN_FILE_VALUE_LENGTH) fileBackedKeys.add(key);
  }

  async function writeSave(key: string, save: StoredSave): Promise<void> {
    if (save.changes.length === 0 && save.replacedChangeIds.length === 0) {
      await storage.removeItem(key);
      savesByKey.delete(key);
      fileBackedKeys.delete(key);
    } else {
      const text = serializeSave(save).padEnd(fileBackedKeys.has(key) ? MIN_FILE_VALUE_LENGTH : 0);
      await storage.setItem(key, text);
      cacheSave(key, save, text);
    }
    publishItems();
  }

  /** Does nothing if the change is gone: the member can discard it while its request is in progress. */
  async function rewriteChange(
    changeId: string,
    rewrite: (change: QueuedChange) => QueuedChange[],
  ): Promise<void> {
    for (const [key, save] of savesByKey) {
      if (!save.changes.some(({ id }) => id === changeId)) continue;
      const changes = save.changes.flatMap((change) => (change.id === changeId ? rewrite(change) : change));
      return writeSave(key, { ...save, changes });
    }
  }

  async function removeReplacedChanges(): Promise<void> {
    try {
      for (const [key, save] of savesByKey) {
        if (save.replacedChangeIds.length === 0) continue;
        for (const changeId of save.replacedChangeIds) await rewriteChange(changeId, () => []);
        // A Save with two writes of one record replaces one of its own changes.
        const changes = save.changes.filter(({ id }) => !save.replacedChangeIds.includes(id));
        await writeSave(key, { changes, replacedChangeIds: [] });
      }
    } catch {
      // `replacedChangeIds` still hides them, and the next Save or start removes them.
    }
  }

  for (const [key, text] of await listItemsWithPrefix(storage, getQueueKeyPrefix(uid))) {
    const save = parseSave(text);
    if (save && text) cacheSave(key, save, text);
    else unreadableKeys.push(key);
  }
  publishItems();
  await removeReplacedChanges();

  return {
    getItems: () => items,
    async append(save) {
      const { length } = serializeSave(save);
      if (length > MAX_VALUE_LENGTH) {
        throw new RuleError('limit_exceeded', `a save of length ${length} exceeds ${MAX_VALUE_LENGTH}`);
      }
      const key = `${getQueueKeyPrefix(uid)}${createUuid()}`;
      try {
        await writeSave(key, save);
      } catch (error) {
        // iOS keeps the value of a failed write in memory, and would store it with the next write of any key.
        await Promise.allSettled([storage.removeItem(key)]);
        throw error;
      }
      await removeReplacedChanges();
    },
    update: (changeId, fields) => rewriteChange(changeId, (change) => [{ ...change, ...fields }]),
    remove: (changeId) => rewriteChange(changeId, () => []),
    async removeUnreadableKey(key) {
      if (!unreadableKeys.includes(key)) return;
      await storage.removeItem(key);
      unreadableKeys = unreadableKeys.filter((unreadableKey) => unreadableKey !== key);
      publishItems();
    },
  };
}

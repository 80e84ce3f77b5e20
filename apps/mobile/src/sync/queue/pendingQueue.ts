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

/** Returns the queue `items` after `save`. */
export function addSave(items: readonly QueueItem[], save: StoredSave): QueueItem[] {
  const changes: QueuedChange[] = items.slice();
  for (const change of save.changes) {
    // Only a fixed create goes anywhere but to the end.
    changes.splice(changes.findLastIndex(({ sequence }) => sequence <= change.sequence) + 1, 0, change);
  }
  const replacedIds = new Set(save.replacedChangeIds);
  return toQueueItems(replacedIds.size === 0 ? changes : changes.filter(({ id }) => !replacedIds.has(id)));
}

/** Returns the queue that `saves` add up to. They may be in any order. */
export function mergeSaves(saves: readonly StoredSave[]): QueueItem[] {
  return addSave([], {
    changes: saves.flatMap((save) => save.changes).sort((left, right) => left.sequence - right.sequence),
    replacedChangeIds: saves.flatMap((save) => save.replacedChangeIds),
  });
}

export async function loadPendingQueue(
  storage: KeyValueStorage,
  uid: string,
  onChange: (snapshot: QueueSnapshot) => void,
): Promise<PendingQueue> {
  const savesByKey = new Map<string, StoredSave>();
  const keysByChangeId = new Map<string, string>();
  /** The keys of the Saves whose `replacedChangeIds` are still to be removed from storage. */
  const replacingKeys = new Set<string>();
  const fileBackedKeys = new Set<string>();
  let unreadableKeys: string[] = [];
  let items: readonly QueueItem[] = [];

  function publishItems(newItems: readonly QueueItem[]): void {
    items = newItems;
    onChange({ items, unreadableKeys });
  }

  function cacheSave(key: string, save: StoredSave, text: string): void {
    savesByKey.set(key, save);
    for (const { id } of save.changes) keysByChangeId.set(id, key);
    if (save.replacedChangeIds.length > 0) replacingKeys.add(key);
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
  }

  /** Does nothing if the change is gone: the member can discard it while its request is in progress. */
  async function rewriteChange(
    changeId: string,
    rewrite: (change: QueuedChange) => QueuedChange[],
  ): Promise<void> {
    const key = keysByChangeId.get(changeId);
    const save = key && savesByKey.get(key);
    if (!save) return;
    const changes = save.changes.flatMap((change) => (change.id === changeId ? rewrite(change) : change));
    await writeSave(key, { ...save, changes });
  }

  async function removeStoredChange(changeId: string): Promise<void> {
    await rewriteChange(changeId, () => []);
    keysByChangeId.delete(changeId);
  }

  async function removeReplacedChanges(): Promise<void> {
    try {
      for (const key of replacingKeys) {
        for (const changeId of savesByKey.get(key)?.replacedChangeIds ?? [])
          await removeStoredChange(changeId);
        // Read again, because a Save with two writes of one record replaces one of its own changes.
        await writeSave(key, { changes: savesByKey.get(key)?.changes ?? [], replacedChangeIds: [] });
        replacingKeys.delete(key);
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
  publishItems(mergeSaves([...savesByKey.values()]));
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
      publishItems(addSave(items, save));
      await removeReplacedChanges();
    },
    async update(changeId, fields) {
      await rewriteChange(changeId, (change) => [{ ...change, ...fields }]);
      publishItems(toQueueItems(items.map((item) => (item.id === changeId ? { ...item, ...fields } : item))));
    },
    async remove(changeId) {
      await removeStoredChange(changeId);
      publishItems(toQueueItems(items.filter(({ id }) => id !== changeId)));
    },
    async removeUnreadableKey(key) {
      if (!unreadableKeys.includes(key)) return;
      await storage.removeItem(key);
      unreadableKeys = unreadableKeys.filter((unreadableKey) => unreadableKey !== key);
      publishItems(items);
    },
  };
}

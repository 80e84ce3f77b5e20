import { sortByName, type Member } from '@toshdaftar/domain';

import { listItemsWithPrefix } from '../keyValueStorage';
import type { KeyValueStorage } from '../services';
import { mergeSaves } from './pendingQueue';
import { getQueueKeyPrefix, parseSave } from './queueFormat';

const MEMBER_NAME_PREFIX = 'member-name:';

export interface UnsentChangeCount {
  uid: string;
  name: string;
  count: number;
}

/** The name outlives the session, so that Sign-in can say whose changes are on the phone. */
export function storeMemberName(storage: KeyValueStorage, { uid, name }: Member): Promise<void> {
  return storage.setItem(`${MEMBER_NAME_PREFIX}${uid}`, name);
}

/** Returns the members who have unsent changes on this phone. An unreadable key counts as one change. */
export async function listUnsentChangeCounts(storage: KeyValueStorage): Promise<UnsentChangeCount[]> {
  const counts: UnsentChangeCount[] = [];
  for (const [key, name] of await listItemsWithPrefix(storage, MEMBER_NAME_PREFIX)) {
    const uid = key.slice(MEMBER_NAME_PREFIX.length);
    const storedItems = await listItemsWithPrefix(storage, getQueueKeyPrefix(uid));
    const saves = storedItems.flatMap(([, text]) => parseSave(text) ?? []);
    const unreadableCount = storedItems.length - saves.length;
    counts.push({ uid, name: name ?? '', count: mergeSaves(saves).length + unreadableCount });
  }
  return sortByName(counts.filter(({ count }) => count > 0));
}

import type { LocalData } from '../localData';
import { findDependents } from './dependencies';

/** Makes a rejected change pending again, in its old position. */
export async function retryChange(localData: LocalData, changeId: string): Promise<void> {
  await localData.run(({ queue }) => queue.update(changeId, { rejection: undefined }));
  await localData.notifyReaders();
}

/** Removes a change and its dependents. */
export async function discardChange(localData: LocalData, changeId: string): Promise<void> {
  try {
    await localData.run(async ({ queue }) => {
      // Newest first, so that an interruption leaves no change without the create that it needs.
      for (const { id } of findDependents(queue.getItems(), changeId).reverse()) await queue.remove(id);
      await queue.remove(changeId);
    });
  } finally {
    await localData.notifyReaders();
  }
}

export function discardUnreadableKey(localData: LocalData, key: string): Promise<void> {
  return localData.run(({ queue }) => queue.removeUnreadableKey(key));
}

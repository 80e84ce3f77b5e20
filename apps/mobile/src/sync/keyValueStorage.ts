import { wrapStorageErrors } from '../database/storageError';
import type { KeyValueStorage } from './services';

/** Returns `storage` with every failure thrown as a StorageError. */
export function wrapKeyValueStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => wrapStorageErrors(`reading ${key}`, storage.getItem(key)),
    setItem: (key, value) => wrapStorageErrors(`writing ${key}`, storage.setItem(key, value)),
    removeItem: (key) => wrapStorageErrors(`removing ${key}`, storage.removeItem(key)),
    getAllKeys: () => wrapStorageErrors('listing keys', storage.getAllKeys()),
    multiGet: (keys) => wrapStorageErrors(`reading ${keys.length} keys`, storage.multiGet(keys)),
  };
}

/** Returns `null` for a value that is missing or is not JSON. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export async function listItemsWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): ReturnType<KeyValueStorage['multiGet']> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return keys.length === 0 ? [] : storage.multiGet(keys);
}

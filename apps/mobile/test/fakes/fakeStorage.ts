import { createFaultInjector } from './faultInjector';

/** AsyncStorage in memory. An operation is described as `setItem <key>`, so `failOnce(/^setItem queue/)` works. */
export function createFakeStorage() {
  const items = new Map();
  const { throwIfFaulty, ...faultControls } = createFaultInjector();
  return {
    ...faultControls,
    items,
    async getItem(key) {
      throwIfFaulty(`getItem ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFaulty(`setItem ${key}`);
      items.set(key, value);
    },
    async removeItem(key) {
      throwIfFaulty(`removeItem ${key}`);
      items.delete(key);
    },
    async getAllKeys() {
      throwIfFaulty('getAllKeys');
      // AsyncStorage does not return keys in the order in which they were written.
      return [...items.keys()].sort();
    },
    async multiGet(keys) {
      throwIfFaulty(`multiGet ${keys[0]}`);
      return keys.map((key) => [key, items.get(key) ?? null]);
    },
  };
}

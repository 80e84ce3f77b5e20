const MAX_INLINE_LENGTH = 1024;

/** The description of an NSError is in the language of the phone. */
const DISK_FULL_ERROR = new Error(
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "Недостаточно места."',
);

/**
 * AsyncStorage with the order of writes in its `ios/RNCAsyncStorage.mm`. Short values are in a manifest, which
 * changes in memory before it is written. A long value has its own file, and `null` in the manifest.
 */
export function createFakeIosStorage() {
  const files = new Map();
  let storedManifest = new Map();
  let manifest = new Map();
  let isDiskFull = false;

  function writeManifest() {
    if (isDiskFull) throw DISK_FULL_ERROR;
    storedManifest = new Map(manifest);
  }

  const getValue = (key) => (manifest.has(key) ? (manifest.get(key) ?? files.get(key) ?? null) : null);

  return {
    setDiskFull(value) {
      isDiskFull = value;
    },
    /** Has the effect of ending the app's process. */
    reloadManifest() {
      manifest = new Map(storedManifest);
    },
    getItem: async (key) => getValue(key),
    async setItem(key, value) {
      if (value.length <= MAX_INLINE_LENGTH) {
        files.delete(key);
        manifest.set(key, value);
      } else {
        if (isDiskFull) throw DISK_FULL_ERROR;
        files.set(key, value);
        manifest.set(key, null);
      }
      writeManifest();
    },
    async removeItem(key) {
      files.delete(key);
      manifest.delete(key);
      writeManifest();
    },
    getAllKeys: async () => [...manifest.keys()],
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
  };
}

import type { Keystore, KeyValueStorage } from '../../../app/src/core/devices';

/** A plain object, or the browser's localStorage. */
export type Disk = Record<string, string>;

const KEYSTORE = 'stand-in/keystore';

export function storageOn(disk: Disk): KeyValueStorage {
  const remove = (key: string): void => void Reflect.deleteProperty(disk, key);
  return {
    getItem: async key => disk[key] ?? null,
    setItem: async (key, value) => void (disk[key] = value),
    removeItem: async key => remove(key),
    getAllKeys: async () => Object.keys(disk),
    multiGet: async keys => keys.map(key => [key, disk[key] ?? null] as const),
    multiRemove: async keys => keys.forEach(remove),
  };
}

export function keystoreOn(disk: Disk): Keystore {
  const storage = storageOn(disk);
  return {
    read: () => storage.getItem(KEYSTORE),
    write: secret => storage.setItem(KEYSTORE, secret),
    clear: () => storage.removeItem(KEYSTORE),
  };
}

import type { KeyValueStorage } from '../../src/services/device/storage';

const MEGABYTE = 1024 * 1024;

/** Gives `storage` the default limits of AsyncStorage on Android: 2 MB a value read, and 6 MB in all. */
export function applyAndroidLimits(storage: KeyValueStorage) {
  const { getItem, setItem, multiRemove } = { ...storage };
  const lengthByKey = new Map<string, number>();

  storage.getItem = async (key) => {
    if ((lengthByKey.get(key) ?? 0) > 2 * MEGABYTE) throw new Error('Row too big to fit into CursorWindow');
    return getItem(key);
  };
  storage.setItem = async (key, value) => {
    const totalLength = [...new Map(lengthByKey).set(key, value.length).values()].reduce(
      (sum, length) => sum + length,
    );
    if (totalLength > 6 * MEGABYTE) throw new Error('database or disk is full');
    lengthByKey.set(key, value.length);
    await setItem(key, value);
  };
  storage.multiRemove = async (keys) => {
    keys.forEach((key) => lengthByKey.delete(key));
    await multiRemove(keys);
  };
}

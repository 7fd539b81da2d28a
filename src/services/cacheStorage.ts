import { type KeyValueStorage, listKeysWithPrefix } from './device/storage';

const CACHE_PREFIX = 'cache:';
/** Raise it when the shape of a cached value changes, so that the old values are not read. */
const CACHE_VERSION = 1;

/** Storage for copies of store data, which can be evicted at any time and fetched again. */
export interface CacheStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Makes later writes do nothing, so that a late reply stores no data after sign-out. */
  close: () => void;
}

export function openCacheStorage(storage: KeyValueStorage): CacheStorage {
  const prefix = `${CACHE_PREFIX}${CACHE_VERSION}:`;
  let isClosed = false;

  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isClosed) await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    close() {
      isClosed = true;
    },
  };
}

export async function clearCache(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeysWithPrefix(storage, CACHE_PREFIX);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Returns null if the value is missing, unreadable or not JSON. */
export async function readCachedJson<T>(cache: CacheStorage, key: string): Promise<T | null> {
  try {
    return JSON.parse((await cache.getItem(key)) ?? 'null') as T | null;
  } catch {
    return null;
  }
}

import type { KeyValueStorage } from '../device/storage';

/** Outside the cache prefix, because an eviction must not lose the cursor. */
const STORAGE_KEY = 'alertLog';
const MAX_ID_COUNT = 500;

interface AlertLogState {
  connectionId: string;
  /** Saved before any system notification can exist for this sign-in. */
  storeId: string | null;
  /** The last notification id received by stream or catch-up. Null until the first contact. */
  cursor: number | null;
  /** The cursor cannot replace this list, because a push can arrive before or after it passes that id. */
  shownIds: number[];
  tappedIds: number[];
}

/** What this device has received and shown during one sign-in. */
export interface AlertLog {
  getState: () => AlertLogState;
  /** Applies `changes` at once. Resolves when the write has ended, and never rejects. */
  updateState: (changes: Partial<AlertLogState>) => Promise<void>;
  appendIds: (list: 'shownIds' | 'tappedIds', ids: number[]) => Promise<void>;
}

interface AlertLogStorage {
  /** The gateway and the background task get the same log, so neither repeats the other's alerts. */
  openLog: (connectionId: string) => Promise<AlertLog>;
  deleteLog: () => Promise<void>;
}

async function readState(storage: KeyValueStorage, connectionId: string): Promise<AlertLogState> {
  const storedState = await storage
    .getItem(STORAGE_KEY)
    .then((json) => JSON.parse(json ?? 'null') as AlertLogState | null)
    .catch(() => null);
  return storedState?.connectionId === connectionId
    ? storedState
    : { connectionId, storeId: null, cursor: null, shownIds: [], tappedIds: [] };
}

export function createAlertLogStorage(storage: KeyValueStorage): AlertLogStorage {
  let current: { connectionId: string; logPromise: Promise<AlertLog> } | null = null;

  async function loadLog(connectionId: string): Promise<AlertLog> {
    let state = await readState(storage, connectionId);

    async function updateState(changes: Partial<AlertLogState>): Promise<void> {
      state = { ...state, ...changes };
      if (current?.connectionId !== connectionId) return;
      // Full storage must not stop alerts. The state in memory still removes duplicates.
      await storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => undefined);
    }

    return {
      getState: () => state,
      updateState,
      appendIds: (list, ids) => updateState({ [list]: [...state[list], ...ids].slice(-MAX_ID_COUNT) }),
    };
  }

  return {
    openLog(connectionId) {
      if (current?.connectionId !== connectionId)
        current = { connectionId, logPromise: loadLog(connectionId) };
      return current.logPromise;
    },
    deleteLog() {
      current = null;
      return storage.removeItem(STORAGE_KEY);
    },
  };
}

import type { DraftOrder } from '../../domain/draft';
import { clearCache } from '../../services/cacheStorage';
import { type KeyValueStorage, listKeysWithPrefix } from '../../services/device/storage';

/** A release that changes `DraftOrder` raises this and converts the older versions in `readDraft`. */
const DRAFT_FORMAT_VERSION = 1;

interface StoredDraft {
  version: number;
  draft: DraftOrder;
}

export interface DraftOwner {
  baseUrl: string;
  username: string;
}

export interface DraftStorage {
  readDrafts: () => Promise<{ drafts: DraftOrder[]; unreadableCount: number }>;
  writeDraft: (draft: DraftOrder) => Promise<void>;
  removeDraft: (draftId: string) => Promise<void>;
}

/** Keeps each of one user's drafts in one store under its own key. */
export function createDraftStorage(
  storage: KeyValueStorage,
  { baseUrl, username }: DraftOwner,
): DraftStorage {
  const prefix = `draft:${encodeURIComponent(baseUrl)}:${encodeURIComponent(username.toLowerCase())}:`;

  async function readDraft(key: string): Promise<DraftOrder> {
    const { version, draft } = JSON.parse((await storage.getItem(key)) ?? '') as StoredDraft;
    if (version !== DRAFT_FORMAT_VERSION) throw new Error(`${key} has the unknown format version ${version}`);
    return draft;
  }

  return {
    async readDrafts() {
      const keys = await listKeysWithPrefix(storage, prefix);
      const results = await Promise.allSettled(keys.map(readDraft));
      const drafts = results.filter((result) => result.status === 'fulfilled').map(({ value }) => value);
      return { drafts, unreadableCount: keys.length - drafts.length };
    },

    async writeDraft(draft) {
      const value = JSON.stringify({ version: DRAFT_FORMAT_VERSION, draft } satisfies StoredDraft);
      try {
        await storage.setItem(prefix + draft.id, value);
      } catch {
        // The storage is probably full. A cache can be fetched again; a draft cannot.
        await clearCache(storage);
        await storage.setItem(prefix + draft.id, value);
      }
    },

    removeDraft: (draftId) => storage.removeItem(prefix + draftId),
  };
}

import { coalesceRuns } from '../../utils/coalesceRuns';
import type { AppStore } from '../createAppStore';
import { observeState } from '../observeState';
import type { DraftStorage } from './draftStorage';
import { restoreDrafts, setSaveStatus } from './slice';

/**
 * Loads the stored drafts into `store`, and from then on stores each change to them.
 * Returns a function that writes whatever is still unsaved and reports the result in `saveStatus`.
 */
export async function persistDrafts(
  store: AppStore,
  draftStorage: DraftStorage,
): Promise<() => Promise<void>> {
  store.dispatch(restoreDrafts(await draftStorage.readDrafts()));
  const storedDrafts = new Map(Object.entries(store.getState().drafts.byId));

  async function saveDraft(draftId: string): Promise<void> {
    const draft = store.getState().drafts.byId[draftId];
    if (draft === storedDrafts.get(draftId)) return;
    if (draft) {
      await draftStorage.writeDraft(draft);
      storedDrafts.set(draftId, draft);
    } else {
      await draftStorage.removeDraft(draftId);
      storedDrafts.delete(draftId);
    }
  }

  const saveDrafts = coalesceRuns(async () => {
    const draftIds = new Set([...storedDrafts.keys(), ...Object.keys(store.getState().drafts.byId)]);
    const results = await Promise.allSettled([...draftIds].map(saveDraft));
    store.dispatch(setSaveStatus(results.every(({ status }) => status === 'fulfilled') ? 'saved' : 'failed'));
  });

  observeState(store, (state) => state.drafts.byId, saveDrafts);
  return saveDrafts;
}

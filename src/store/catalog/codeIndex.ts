import type { AppStore } from '../createAppStore';
import { selectHasMorePages, selectProductLookup } from './selectors';

/** Computes the memoized lookup as soon as the products change, so that no scan waits for an index. */
export function maintainCodeIndex(store: AppStore): void {
  store.subscribe(() => {
    const state = store.getState();
    if (!selectHasMorePages(state)) selectProductLookup(state);
  });
}

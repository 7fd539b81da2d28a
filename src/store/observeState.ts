import type { AppStore, RootState } from './createAppStore';

/** Calls `onChange` after each action that changes the selected value. Returns a function that unsubscribes. */
export function observeState<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  onChange: (value: T) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}

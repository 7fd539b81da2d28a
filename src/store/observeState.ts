import type { AppStore, RootState } from './createAppStore';

/** Calls `onChange` after each action that changes the selected value. Returns a function that unsubscribes. */
export function observeState<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  onChange: (value: T, previousValue: T) => void,
): () => void {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) onChange(value, previousValue);
  });
}

import { useMemo } from 'react';
import { normalizeSearchText, searchRecords } from '../domain/search';

/** Returns the `items` whose label matches `query`. `getLabel` must be the same function in each render. */
export function useSearchResults<T>(items: readonly T[], getLabel: (item: T) => string, query: string): T[] {
  const entries = useMemo(
    () => items.map((item) => ({ item, searchText: normalizeSearchText(getLabel(item)) })),
    [getLabel, items],
  );
  return useMemo(() => searchRecords(entries, query).map(({ item }) => item), [entries, query]);
}

/** Returns the fields of `current` that differ from `baseline`, compared as JSON. */
export function pickChangedFields<T extends object>(baseline: T, current: T): Partial<T> {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseline[name as keyof T]),
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}

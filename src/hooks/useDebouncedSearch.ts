import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const SERVER_DEBOUNCE_MS = 300;
const LOCAL_DEBOUNCE_MS = 30;

function useDebouncedText(text: string, delayMs: number): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedText, delayMs), [delayMs]);

  useEffect(() => {
    scheduleUpdate(text);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, text]);

  return debouncedText.trim();
}

/** Returns the `search` parameter for a server list: `text` once typing pauses, or undefined if blank. */
export function useDebouncedSearch(text: string): string | undefined {
  return useDebouncedText(text, SERVER_DEBOUNCE_MS) || undefined;
}

/**
 * Returns the query for a local list, after the field has shown `text`. `useDeferredValue` is unsafe here:
 * FlashList drops row layouts while it renders, and throws if a row reports its size before the commit.
 */
export function useLocalSearch(text: string): string {
  return useDebouncedText(text, LOCAL_DEBOUNCE_MS);
}

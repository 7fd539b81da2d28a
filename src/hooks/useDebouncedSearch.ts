import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 300;

/** Returns the `search` parameter for a server list: `text` once typing pauses, or undefined if blank. */
export function useDebouncedSearch(text: string): string | undefined {
  const [debouncedText, setDebouncedText] = useState(text);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedText, SEARCH_DEBOUNCE_MS), []);

  useEffect(() => {
    scheduleUpdate(text);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, text]);

  return debouncedText.trim() || undefined;
}

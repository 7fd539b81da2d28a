import { useIsForeground } from './useIsForeground';

/** True while staff can see and use the store's screens. */
export function useIsInteractive(): boolean {
  return useIsForeground();
}

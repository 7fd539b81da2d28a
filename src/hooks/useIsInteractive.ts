import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/lock';
import { useIsForeground } from './useIsForeground';

/** True while staff can see and use the store's screens: the app is in the foreground and unlocked. */
export function useIsInteractive(): boolean {
  const isForeground = useIsForeground();
  const isLocked = useAppSelector(selectIsLocked);
  return isForeground && !isLocked;
}

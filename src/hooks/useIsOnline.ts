import { selectIsOnline } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';

/** Keeps its last value while the screen is covered, so that an edit above it does not render it. */
export function useFocusedSelector<T>(selectValue: (state: RootState) => T): T {
  const isFocused = useIsFocused();
  return useAppSelector(selectValue, (previousValue, value) => !isFocused || previousValue === value);
}

import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_MIN_WIDTH = 1_000;

/** True if two columns fit beside the side menu. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}

import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_MIN_HEIGHT = 760;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < TALL_WINDOW_MIN_HEIGHT;
}

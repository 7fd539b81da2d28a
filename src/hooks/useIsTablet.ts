import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
/** A phone in landscape is wide, but too low for the side menu. */
const TABLET_MIN_HEIGHT = 500;

/** True if the window is too low for a list when it is in landscape. */
export function useNeedsPortrait(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) < TABLET_MIN_HEIGHT;
}

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}

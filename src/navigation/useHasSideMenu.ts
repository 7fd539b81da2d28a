import { useIsTablet } from '../hooks/useIsTablet';
import { useIsWideWindow } from '../hooks/useIsWideWindow';

export const SIDE_MENU_WIDTH = 200;

/** The scanners take the menu's space, and so does the builder if its two columns need it. */
export function useHasSideMenu(topRouteName = ''): boolean {
  const isTablet = useIsTablet();
  const isWideWindow = useIsWideWindow();
  const needsFullWidth =
    topRouteName.endsWith('Scanner') || (topRouteName === 'OrderBuilder' && !isWideWindow);
  return isTablet && !needsFullWidth;
}

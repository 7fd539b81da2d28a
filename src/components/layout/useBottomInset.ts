import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsTablet } from '../../hooks/useIsTablet';

/** Returns the space to leave for the home bar: none if the keyboard or the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  return isKeyboardVisible || (isInsideTab && !isTablet) ? 0 : bottom;
}

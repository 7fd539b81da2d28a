import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from '../components/layout/Stack';
import { useIsTablet } from '../hooks/useIsTablet';
import { MENU_DESTINATIONS } from './destinations';
import { SideMenu } from './SideMenu';

/** Below this width the builder needs the menu's space to show products and the order side by side. */
const MIN_WIDTH_FOR_MENU_AND_BUILDER = 1_000;

function findSelectedName({ routes: [tabsRoute, nextRoute] }: NavigationState): string {
  const menuDestination = MENU_DESTINATIONS.find(({ name }) => name === nextRoute?.name);
  return menuDestination?.name ?? (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
}

/** On a tablet, puts the side menu beside the whole stack. */
export function SideMenuLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const topRouteName = state.routes[state.index]?.name;
  const needsFullWidth =
    topRouteName?.endsWith('Scanner') ||
    (topRouteName === 'OrderBuilder' && width < MIN_WIDTH_FOR_MENU_AND_BUILDER);

  return (
    <View style={[styles.layout, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isTablet && !needsFullWidth && <SideMenu selectedName={findSelectedName(state)} />}
      <Fill>{children}</Fill>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row' } });

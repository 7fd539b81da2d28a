import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from '../components/layout/Stack';
import { MENU_DESTINATIONS } from './destinations';
import { SideMenu } from './SideMenu';
import { useHasSideMenu } from './useHasSideMenu';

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
  const insets = useSafeAreaInsets();
  const hasSideMenu = useHasSideMenu(state.routes[state.index]?.name);

  return (
    <View style={[styles.layout, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {hasSideMenu && <SideMenu selectedName={findSelectedName(state)} />}
      <Fill>{children}</Fill>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1, flexDirection: 'row' } });

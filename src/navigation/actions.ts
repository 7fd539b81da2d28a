import {
  CommonActions,
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackParamList, TabParamList } from './types';

export const navigationRef = createNavigationContainerRef<StackParamList>();

type StackRoute = {
  [TName in keyof StackParamList]: { name: TName; params?: StackParamList[TName] };
}[keyof StackParamList];

const ORDER_FLOW_ROUTE_NAMES: readonly string[] = [
  'CustomerPicker',
  'BrandPicker',
  'OrderBuilder',
  'OrderScanner',
  'OrderReview',
  'OrderConfirmation',
] satisfies (keyof StackParamList)[];

export function findTopRoute(): { name: string; params?: Record<string, unknown> } | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

/** Keeps the open screens that `shouldKeep` accepts, and opens `routes` above them. */
export function replaceRoutes(shouldKeep: (routeName: string) => boolean, routes: StackRoute[]): void {
  const state = navigationRef.getRootState();
  if (!state) return;
  const nextRoutes = [...state.routes.filter(({ name }) => shouldKeep(name)), ...routes];
  navigationRef.dispatch({
    ...CommonActions.reset({ ...state, routes: nextRoutes, index: nextRoutes.length - 1 }),
    target: state.key,
  });
}

/** Closes the finished steps of an order, so that Back never leads to one that would start a second draft. */
export function replaceOrderFlow(routes: StackRoute[]): void {
  replaceRoutes((routeName) => !ORDER_FLOW_ROUTE_NAMES.includes(routeName), routes);
}

/** Closes the screens above the tabs and selects a tab. */
export function openTab(tab: NavigatorScreenParams<TabParamList>): void {
  navigationRef.navigate('Tabs', tab, { pop: true });
}

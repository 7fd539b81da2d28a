import { type ReactElement, useSyncExternalStore } from 'react';
import { ToastHost } from '../components/overlays/toast';
import { findTopRoute, navigationRef } from '../navigation/actions';
import type { StackParamList } from '../navigation/types';
import { SIDE_MENU_WIDTH, useHasSideMenu } from '../navigation/useHasSideMenu';

/** Steppers, minimum bars or a tall footer fill the lower part of these screens. */
const TOP_TOAST_ROUTE_NAMES: readonly (string | undefined)[] = [
  'OrderBuilder',
  'OrderScanner',
  'OrderReview',
  'OrderConfirmation',
  'TicketThread',
] satisfies (keyof StackParamList)[];
const BACK_BUTTON_OFFSET = 34;

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** Centers toasts on the content, and keeps them off the controls of the open screen. */
export function AppToastHost(): ReactElement {
  const routeName = useSyncExternalStore(subscribeToNavigation, () => findTopRoute()?.name);
  const menuWidth = useHasSideMenu(routeName) ? SIDE_MENU_WIDTH : 0;
  return TOP_TOAST_ROUTE_NAMES.includes(routeName) ? (
    <ToastHost position="top" leftOffset={menuWidth + BACK_BUTTON_OFFSET} />
  ) : (
    <ToastHost position="bottom" leftOffset={menuWidth} />
  );
}

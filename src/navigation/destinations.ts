import type { IconName } from '../components/Icon';
import type { MessageKey } from '../locales/messages';
import type { StackParamList, TabParamList } from './types';

interface Destination<TName> {
  name: TName;
  labelKey: MessageKey;
  icon: IconName;
  selectedIcon: IconName;
}

export const TAB_DESTINATIONS = [
  { name: 'Home', labelKey: 'navigation.home', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  {
    name: 'Orders',
    labelKey: 'navigation.orders',
    icon: 'clipboard-text-outline',
    selectedIcon: 'clipboard-text',
  },
  {
    name: 'Customers',
    labelKey: 'navigation.customers',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  { name: 'Products', labelKey: 'navigation.products', icon: 'tag-outline', selectedIcon: 'tag' },
  {
    name: 'More',
    labelKey: 'navigation.more',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
] as const satisfies Destination<keyof TabParamList>[];

/** Listed under More on a phone, and in the side menu on a tablet. */
export const MENU_DESTINATIONS = [
  {
    name: 'Tickets',
    labelKey: 'navigation.tickets',
    icon: 'message-text-outline',
    selectedIcon: 'message-text',
  },
  {
    name: 'Brands',
    labelKey: 'navigation.brands',
    icon: 'bookmark-multiple-outline',
    selectedIcon: 'bookmark-multiple',
  },
  { name: 'Categories', labelKey: 'navigation.categories', icon: 'shape-outline', selectedIcon: 'shape' },
  {
    name: 'SendNotification',
    labelKey: 'navigation.sendNotification',
    icon: 'bullhorn-outline',
    selectedIcon: 'bullhorn',
  },
  {
    name: 'ImportExport',
    labelKey: 'navigation.importExport',
    icon: 'file-table-outline',
    selectedIcon: 'file-table',
  },
  {
    name: 'StoreSettings',
    labelKey: 'navigation.storeSettings',
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
  { name: 'Settings', labelKey: 'navigation.settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const satisfies Destination<keyof StackParamList>[];

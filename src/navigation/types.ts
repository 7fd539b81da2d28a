import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CustomerStatus, TicketStatus } from '../services/api/schema';

export type OrdersSegment = 'orders' | 'drafts' | 'carts';

export type TabParamList = {
  Home: undefined;
  /** `date` limits the list to one store day, as YYYY-MM-DD. */
  Orders: { segment?: OrdersSegment; date?: string } | undefined;
  Customers: { status?: CustomerStatus } | undefined;
  Products: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `draftId`, the chosen customer takes over that draft's lines. */
  CustomerPicker: { draftId: string } | undefined;
  BrandPicker: { customerId: number };
  OrderBuilder: { draftId: string };
  OrderScanner: { draftId: string };
  OrderReview: { draftId: string };
  OrderConfirmation: { orderId: number; draftId: string };
  OrderDetail: { orderId: number };
  Inbox: undefined;
  SendNotification: { customerId: number } | undefined;
  CustomerDetail: { customerId: number };
  /** With `startsOrder`, an order goes on with the new customer, who takes over the lines of `draftId`. */
  CustomerEditor: { customerId?: number; startsOrder?: boolean; draftId?: string } | undefined;
  Tickets: { status?: TicketStatus } | undefined;
  TicketThread: { ticketId: number };
  ProductEditor: { productId?: number; ean?: string } | undefined;
  ProductScanner: { purpose: 'findProduct' | 'fillEan' };
  Brands: undefined;
  BrandEditor: { brandId: number } | undefined;
  Categories: undefined;
  StoreSettings: undefined;
  Banners: undefined;
  BannerEditor: { bannerId: number } | undefined;
  ImportExport: undefined;
  Import: { resource: 'products' | 'customers' };
  Settings: undefined;
};

export type StackScreenProps<TName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  TName
>;
export type TabScreenProps<TName extends keyof TabParamList> = BottomTabScreenProps<TabParamList, TName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation gets its types
    interface RootParamList extends StackParamList {}
  }
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useNeedsPortrait } from '../hooks/useIsTablet';
import { BannerEditorScreen } from '../screens/banners/BannerEditorScreen';
import { BannersScreen } from '../screens/banners/BannersScreen';
import { BrandEditorScreen } from '../screens/brands/BrandEditorScreen';
import { BrandsScreen } from '../screens/brands/BrandsScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomerEditorScreen } from '../screens/customers/CustomerEditorScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { SendNotificationScreen } from '../screens/notifications/SendNotificationScreen';
import { OrderBuilderScreen } from '../screens/ordering/builder/OrderBuilderScreen';
import { OrderScannerScreen } from '../screens/ordering/builder/OrderScannerScreen';
import { OrderConfirmationScreen } from '../screens/ordering/confirmation/OrderConfirmationScreen';
import { OrderReviewScreen } from '../screens/ordering/review/OrderReviewScreen';
import { BrandPickerScreen } from '../screens/ordering/start/BrandPickerScreen';
import { CustomerPickerScreen } from '../screens/ordering/start/CustomerPickerScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { ProductEditorScreen } from '../screens/products/ProductEditorScreen';
import { ProductScannerScreen } from '../screens/products/ProductScannerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoreSettingsScreen } from '../screens/storeSettings/StoreSettingsScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';
import { TicketThreadScreen } from '../screens/tickets/TicketThreadScreen';
import { ImportExportScreen } from '../screens/transfer/ImportExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { useAppTheme } from '../theme/theme';
import { navigationRef } from './actions';
import { SideMenuLayout } from './SideMenuLayout';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { dark, colors } = useAppTheme();
  const orientation = useNeedsPortrait() ? 'portrait_up' : 'default';
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation }}
        layout={({ state, children }) => <SideMenuLayout state={state}>{children}</SideMenuLayout>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CustomerPicker" component={CustomerPickerScreen} />
        <Stack.Screen name="BrandPicker" component={BrandPickerScreen} />
        <Stack.Screen name="OrderBuilder" component={OrderBuilderScreen} />
        <Stack.Screen name="OrderScanner" component={OrderScannerScreen} />
        <Stack.Screen name="OrderReview" component={OrderReviewScreen} />
        <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="SendNotification" component={SendNotificationScreen} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
        <Stack.Screen name="Tickets" component={TicketsScreen} />
        <Stack.Screen name="TicketThread" component={TicketThreadScreen} />
        <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
        <Stack.Screen name="ProductScanner" component={ProductScannerScreen} />
        <Stack.Screen name="Brands" component={BrandsScreen} />
        <Stack.Screen name="BrandEditor" component={BrandEditorScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="StoreSettings" component={StoreSettingsScreen} />
        <Stack.Screen name="Banners" component={BannersScreen} />
        <Stack.Screen name="BannerEditor" component={BannerEditorScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

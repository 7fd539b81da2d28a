import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OrderBuilderScreen } from '../screens/ordering/builder/OrderBuilderScreen';
import { OrderScannerScreen } from '../screens/ordering/builder/OrderScannerScreen';
import { OrderConfirmationScreen } from '../screens/ordering/confirmation/OrderConfirmationScreen';
import { OrderReviewScreen } from '../screens/ordering/review/OrderReviewScreen';
import { BrandPickerScreen } from '../screens/ordering/start/BrandPickerScreen';
import { CustomerPickerScreen } from '../screens/ordering/start/CustomerPickerScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAppTheme } from '../theme/theme';
import { navigationRef } from './actions';
import { SideMenuLayout } from './SideMenuLayout';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { dark, colors } = useAppTheme();
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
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
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

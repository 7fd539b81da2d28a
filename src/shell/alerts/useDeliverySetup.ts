import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import {
  useDeliveryStatusQuery,
  useNotificationAccessQuery,
  useDeviceMutation,
} from '../../queries/notificationSettings';
import { shouldUnregisterDevice } from '../../services/push/alertRules';
import { useServices } from '../../services/ServicesContext';

/** Prepares delivery to the closed app: the channels, the background task and the device token. */
export function useDeliverySetup(): void {
  const { system } = useServices().push;
  const { getText, language } = useLocale();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { data: access, refetch: refetchAccess } = useNotificationAccessQuery();
  const { data: delivery } = useDeliveryStatusQuery();
  const { mutate: updateDevice } = useDeviceMutation();
  const shouldUnregister = access && delivery && shouldUnregisterDevice(access, delivery);
  const canUseRelay = access?.permission === 'granted' && delivery?.relayConfigured === true;

  useEffect(() => {
    void Promise.allSettled([
      system.registerBackgroundTask(),
      system.configureChannels({
        orders: getText('navigation.orders'),
        customers: getText('navigation.customers'),
        tickets: getText('navigation.tickets'),
      }),
    ]);
  }, [getText, system]);

  // System settings may have changed in the background.
  useEffect(() => {
    if (isForeground) void refetchAccess();
  }, [isForeground, refetchAccess]);

  // It repeats on each return, since the system can replace the token. The registration includes `language`.
  useEffect(() => {
    if (!isForeground || !isOnline) return;
    if (canUseRelay) updateDevice('register');
    if (shouldUnregister) updateDevice('unregister');
  }, [canUseRelay, isForeground, isOnline, language, shouldUnregister, updateDevice]);
}

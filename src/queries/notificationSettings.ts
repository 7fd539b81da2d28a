import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePushGateway } from '../hooks/usePushGateway';
import {
  fetchDeliveryStatus,
  fetchNotificationPreferences,
  sendTestNotification,
  unregisterDevice,
  updateNotificationPreferences,
} from '../services/api/notifications';
import type { DeliveryStatus, NotificationPreferences } from '../services/api/schema';
import type { NotificationAccess } from '../services/push/SystemNotifications';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../session/SessionProvider';

/** Not under `notifications`, which every new notification invalidates. */
const settingKeys = {
  preferences: ['notificationSettings', 'preferences'],
  delivery: ['notificationSettings', 'delivery'],
  access: ['notificationSettings', 'access'],
};

export function usePreferencesQuery(): UseQueryResult<NotificationPreferences> {
  const { client } = useSession();
  return useQuery({ queryKey: settingKeys.preferences, queryFn: () => fetchNotificationPreferences(client) });
}

export function usePreferencesMutation(): UseMutationResult<
  NotificationPreferences,
  Error,
  NotificationPreferences
> {
  const { client, queryClient } = useSession();
  return useMutation({
    // Each request carries every toggle, so they must reach the store in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: (preferences) => updateNotificationPreferences(client, preferences),
    onSuccess: (preferences) => queryClient.setQueryData(settingKeys.preferences, preferences),
  });
}

export function useDeliveryStatusQuery(): UseQueryResult<DeliveryStatus> {
  const { client } = useSession();
  return useQuery({ queryKey: settingKeys.delivery, queryFn: () => fetchDeliveryStatus(client) });
}

export function useDeviceMutation(): UseMutationResult<void, Error, 'register' | 'unregister'> {
  const { client, queryClient } = useSession();
  const { system } = useServices().push;
  const gateway = usePushGateway();
  return useMutation({
    mutationFn: async (action) =>
      action === 'register' ? gateway.register(await system.getDeviceToken()) : unregisterDevice(client),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: settingKeys.delivery }),
  });
}

export function useNotificationAccessQuery(): UseQueryResult<NotificationAccess> {
  const { system } = useServices().push;
  return useQuery({
    queryKey: settingKeys.access,
    queryFn: () => system.getAccess(),
    meta: { isTransient: true },
  });
}

export function useRequestPermissionMutation(): UseMutationResult<void, Error, void> {
  const { queryClient } = useSession();
  const { system } = useServices().push;
  return useMutation({
    mutationFn: () => system.requestPermission(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: settingKeys.access }),
  });
}

export function useTestNotificationMutation(): UseMutationResult<void, Error, void> {
  const { client } = useSession();
  return useMutation({ mutationFn: () => sendTestNotification(client) });
}

import type { ApiClient } from './client';
import type { Page, PageParams } from './paging';
import type {
  DeliveryStatus,
  DeviceRegistration,
  MarkReadRequest,
  Notification,
  NotificationKind,
  NotificationPreferences,
  NotificationSummary,
} from './schema';

interface NotificationParams extends PageParams {
  kind?: NotificationKind;
  /** Returns only later notifications, oldest first. */
  after_id?: number;
}

/** The server writes each title and body in `language`. */
export async function fetchNotificationPage(
  client: ApiClient,
  language: string,
  params: NotificationParams,
): Promise<Page<Notification>> {
  const headers = { 'Accept-Language': language };
  return (await client.get<Page<Notification>>('/notifications', { params, headers })).data;
}

export async function fetchNotificationSummary(client: ApiClient): Promise<NotificationSummary> {
  return (await client.get<NotificationSummary>('/notifications/summary')).data;
}

export async function markNotificationsRead(client: ApiClient, request: MarkReadRequest): Promise<void> {
  await client.post('/notifications/read', request);
}

export async function acknowledgeNotifications(client: ApiClient, upToId: number): Promise<void> {
  await client.post('/notifications/ack', { upToId });
}

export async function fetchNotificationPreferences(client: ApiClient): Promise<NotificationPreferences> {
  return (await client.get<NotificationPreferences>('/notifications/preferences')).data;
}

export async function updateNotificationPreferences(
  client: ApiClient,
  preferences: NotificationPreferences,
): Promise<NotificationPreferences> {
  return (await client.put<NotificationPreferences>('/notifications/preferences', preferences)).data;
}

export async function fetchDeliveryStatus(client: ApiClient): Promise<DeliveryStatus> {
  return (await client.get<DeliveryStatus>('/notifications/delivery')).data;
}

export async function sendTestNotification(client: ApiClient): Promise<void> {
  await client.post('/notifications/test');
}

export async function registerDevice(client: ApiClient, registration: DeviceRegistration): Promise<void> {
  await client.put('/devices', registration);
}

export async function unregisterDevice(client: ApiClient): Promise<void> {
  await client.delete('/devices');
}

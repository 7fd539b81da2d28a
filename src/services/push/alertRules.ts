import type {
  DeliveryStatus,
  Notification,
  NotificationKind,
  NotificationType,
  PushPayload,
} from '../api/schema';
import type { AlertLog } from './alertLog';
import type { AlertTarget } from './PushGateway';
import type { NotificationAccess } from './SystemNotifications';

export const NOTIFICATION_KINDS = ['orders', 'customers', 'tickets'] as const satisfies NotificationKind[];

const KINDS_BY_TYPE: Partial<Record<NotificationType, NotificationKind>> = {
  order_created: 'orders',
  order_status_changed: 'orders',
  customer_registered: 'customers',
  ticket_opened: 'tickets',
  ticket_message: 'tickets',
};

/** Returns undefined for a type that is about no record, such as `test`. */
export function findNotificationKind(type: NotificationType): NotificationKind | undefined {
  return KINDS_BY_TYPE[type];
}

export function isAlertDue({ read, muted, pushed }: Notification): boolean {
  return !read && !muted && !pushed;
}

export function wasAlertShown(log: AlertLog, notificationId: number): boolean {
  const { shownIds, tappedIds } = log.getState();
  return shownIds.includes(notificationId) || tappedIds.includes(notificationId);
}

/** Returns null unless `data` is a payload for `userId` at the store of `log`. */
export function parsePushPayload(data: unknown, log: AlertLog, userId: number): AlertTarget | null {
  const payload = (data ?? {}) as Partial<PushPayload>;
  const { storeId } = log.getState();
  if (storeId === null || payload.storeId !== storeId || payload.userId !== userId) return null;
  if (payload.notificationId === undefined || payload.type === undefined) return null;
  return { id: payload.notificationId, type: payload.type, resourceId: payload.resourceId ?? null };
}

/** Returns how alerts reach this device while the app is closed. */
export function resolveDeliveryMode(
  access: NotificationAccess,
  delivery: DeliveryStatus,
): 'push' | 'backgroundCheck' | 'foregroundOnly' {
  if (access.permission !== 'granted') return 'foregroundOnly';
  if (delivery.relayConfigured && delivery.deviceRegistered) return 'push';
  return access.canRunInBackground ? 'backgroundCheck' : 'foregroundOnly';
}

/** Without the permission the relay accepts pushes that nobody sees, which cancels their emails. */
export function shouldUnregisterDevice(access: NotificationAccess, delivery: DeliveryStatus): boolean {
  return delivery.deviceRegistered && access.permission !== 'granted';
}

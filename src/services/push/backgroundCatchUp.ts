import { acknowledgeNotifications, fetchDeliveryStatus, unregisterDevice } from '../api/notifications';
import type { NotificationKind, PushPayload } from '../api/schema';
import type { AlertLog } from './alertLog';
import {
  findNotificationKind,
  isAlertDue,
  NOTIFICATION_KINDS,
  resolveDeliveryMode,
  shouldUnregisterDevice,
  wasAlertShown,
} from './alertRules';
import { fetchBacklog } from './fetchBacklog';
import type { Alert, PushContext } from './PushGateway';
import type { LocalNotification, SystemNotifications } from './SystemNotifications';

/** More alerts than this on one channel become one summary. */
const MAX_SEPARATE_ALERT_COUNT = 4;

export interface BackgroundContext extends PushContext {
  isForeground: () => boolean;
  summarizeAlerts: (alerts: Alert[]) => Pick<Alert, 'title' | 'body'>;
}

function getChannel({ type }: Alert): NotificationKind {
  return findNotificationKind(type) ?? 'orders';
}

/** Uses the identifier and the payload of the relay's push, so that both are handled alike. */
export function buildLocalNotification(alert: Alert, storeId: string, userId: number): LocalNotification {
  const { id, type, resourceId, title, body } = alert;
  const data: PushPayload = { notificationId: id, type, resourceId, storeId, userId };
  return { identifier: `${storeId}-${id}`, channel: getChannel(alert), title, body, data };
}

export async function catchUpInBackground(
  context: BackgroundContext,
  system: SystemNotifications,
  log: AlertLog,
): Promise<void> {
  const { client, connection } = context;
  const [access, delivery] = await Promise.all([system.getAccess(), fetchDeliveryStatus(client)]);
  if (shouldUnregisterDevice(access, delivery)) await unregisterDevice(client);
  // The cursor stays, so the alerts are left to the relay, the email fallback and the next launch.
  if (resolveDeliveryMode(access, delivery) !== 'backgroundCheck') return;

  const { storeId } = delivery;
  await log.updateState({ storeId });

  const { notifications, cursor } = await fetchBacklog(context, log.getState().cursor);
  // The app was opened during the requests, so the stream delivers this backlog.
  if (context.isForeground()) return;

  async function presentAlert(alert: Alert, coveredAlerts: Alert[]): Promise<void> {
    await system.presentNotification(buildLocalNotification(alert, storeId, connection.userId));
    await log.appendIds(
      'shownIds',
      coveredAlerts.map(({ id }) => id),
    );
  }

  const dueAlerts = notifications.filter(isAlertDue).filter(({ id }) => !wasAlertShown(log, id));
  // Each channel gets its own summary, so that a muted channel hides no alert of another.
  for (const channel of NOTIFICATION_KINDS) {
    const alerts = dueAlerts.filter((alert) => getChannel(alert) === channel);
    const lastAlert = alerts.at(-1);
    if (lastAlert && alerts.length > MAX_SEPARATE_ALERT_COUNT) {
      await presentAlert({ ...lastAlert, ...context.summarizeAlerts(alerts), resourceId: null }, alerts);
    } else {
      for (const alert of alerts) await presentAlert(alert, [alert]);
    }
  }

  await log.updateState({ cursor });
  if (notifications.length > 0) await acknowledgeNotifications(client, cursor);
}

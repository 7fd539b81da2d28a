import { acknowledgeNotifications } from '../api/notifications';
import type { Notification } from '../api/schema';
import type { AlertLog } from './alertLog';
import { isAlertDue } from './alertRules';
import { fetchBacklog } from './fetchBacklog';
import type { Alert, GatewayContext, PushEvent, StreamStatus } from './PushGateway';
import type { CreateSocket } from './reconnectingSocket';
import { openStream } from './stream';

interface ReceiverOptions {
  createSocket: CreateSocket;
  log: AlertLog;
  /** False without the permission, when the system drops the pushes that the relay has accepted. */
  canShowPushes: boolean;
  raiseAlerts: (alerts: Alert[]) => void;
  emitEvent: (event: PushEvent) => void;
  setStatus: (status: StreamStatus) => void;
}

/** Receives by stream, and by HTTP while the stream is down. Returns a function that stops both. */
export function startReceiver(
  context: GatewayContext,
  { createSocket, log, canShowPushes, raiseAlerts, emitEvent, setStatus }: ReceiverOptions,
): () => void {
  let isPolling = false;

  function receiveNotifications(notifications: Notification[], cursor: number): void {
    raiseAlerts(
      notifications.filter((notification) =>
        isAlertDue({ ...notification, pushed: notification.pushed && canShowPushes }),
      ),
    );
    void log.updateState({ cursor });
    if (notifications.length > 0) emitEvent({ type: 'changed', resource: 'notifications' });
  }

  /** Runs after each failed attempt, so alerts also arrive on a network that blocks WebSockets. */
  async function pollBacklog(): Promise<void> {
    const { notifications, cursor } = await fetchBacklog(context, log.getState().cursor);
    if (!isPolling) return;
    receiveNotifications(notifications, cursor);
    if (notifications.length === 0) return;
    emitEvent({ type: 'stale' });
    await acknowledgeNotifications(context.client, cursor);
  }

  const closeStream = openStream(context, {
    createSocket,
    log,
    onNotifications: receiveNotifications,
    onChanged: (resource) => emitEvent({ type: 'changed', resource }),
    onUnauthorized: () => emitEvent({ type: 'unauthorized' }),
    onReady() {
      isPolling = false;
      setStatus('live');
      // `changed` frames start only now.
      emitEvent({ type: 'stale' });
    },
    onInterrupted() {
      isPolling = true;
      setStatus('connecting');
      // The next attempt starts from the same cursor.
      pollBacklog().catch(() => undefined);
    },
  });

  return () => {
    isPolling = false;
    closeStream();
  };
}

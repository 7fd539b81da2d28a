import { fetchDeliveryStatus, registerDevice } from '../api/notifications';
import { createPushMessage } from '../api/pushMessages';
import type { AlertLog } from './alertLog';
import { parsePushPayload, wasAlertShown } from './alertRules';
import type { Alert, GatewayContext, PushEvent, PushGateway, StreamStatus } from './PushGateway';
import { startReceiver } from './receiver';
import type { CreateSocket } from './reconnectingSocket';
import type { ForegroundPresentation, SystemMessage, SystemNotifications } from './SystemNotifications';

interface GatewayDependencies {
  system: SystemNotifications;
  createSocket: CreateSocket;
  logPromise: Promise<AlertLog>;
}

/** Joins the stream, HTTP catch-up and the relay's pushes, and raises each alert once. */
export function createGateway(
  context: GatewayContext,
  { system, createSocket, logPromise }: GatewayDependencies,
): PushGateway {
  const { client, connection, language } = context;
  const handlers = new Set<(event: PushEvent) => void>();
  /** Holds the pushes that arrive while the gateway is closed, as behind the lock, for the next backlog. */
  const pendingAlerts = new Map<number, Alert>();
  let status: StreamStatus = 'closed';

  function emitEvent(event: PushEvent): void {
    handlers.forEach((handler) => handler(event));
  }

  function setStatus(nextStatus: StreamStatus): void {
    status = nextStatus;
    emitEvent({ type: 'statusChanged' });
  }

  function raiseAlerts(log: AlertLog, newAlerts: Alert[]): void {
    newAlerts.forEach((alert) => pendingAlerts.set(alert.id, alert));
    const alerts = [...pendingAlerts.values()]
      .filter(({ id }) => !wasAlertShown(log, id))
      .sort((left, right) => left.id - right.id);
    pendingAlerts.clear();
    if (alerts.length === 0) return;
    emitEvent({ type: 'alerts', alerts });
    void log.appendIds(
      'shownIds',
      alerts.map(({ id }) => id),
    );
  }

  async function receivePush({ title, body, data }: SystemMessage): Promise<ForegroundPresentation> {
    const log = await logPromise;
    const target = parsePushPayload(data, log, connection.userId);
    if (!target || wasAlertShown(log, target.id)) return 'hidden';

    const alert = { ...target, title, body };
    if (status === 'closed') {
      pendingAlerts.set(alert.id, alert);
      // The system's list keeps it even if the app is never unlocked.
      return 'silent';
    }
    raiseAlerts(log, [alert]);
    emitEvent({ type: 'stale' });
    return 'hidden';
  }

  return {
    getStatus: () => status,
    send: (message) => createPushMessage(client, message),

    async register(token) {
      const [log, { storeId }] = await Promise.all([logPromise, fetchDeliveryStatus(client)]);
      await log.updateState({ storeId });
      await registerDevice(client, { ...token, locale: language });
    },

    onReceive(handler) {
      if (handlers.size === 0) system.setForegroundHandler(receivePush);
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) system.setForegroundHandler(null);
      };
    },

    onTap: (handler) =>
      system.subscribeToTaps(async (data) => {
        const log = await logPromise;
        const target = parsePushPayload(data, log, connection.userId);
        // Android can report the launching tap again when it restores the app.
        if (!target || log.getState().tappedIds.includes(target.id)) return;
        void log.appendIds('tappedIds', [target.id]);
        handler(target);
      }),

    connect() {
      let isCancelled = false;
      let stopReceiver: (() => void) | undefined;
      setStatus('connecting');

      void Promise.all([logPromise, system.getAccess().catch(() => null)]).then(([log, access]) => {
        if (isCancelled) return;
        stopReceiver = startReceiver(context, {
          createSocket,
          log,
          canShowPushes: access?.permission === 'granted',
          raiseAlerts: (alerts) => raiseAlerts(log, alerts),
          emitEvent,
          setStatus,
        });
      });

      return () => {
        isCancelled = true;
        stopReceiver?.();
        setStatus('closed');
      };
    },
  };
}

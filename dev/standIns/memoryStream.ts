import type { MemoryStore } from '../../src/demo/memoryStore';
import { renderNotification } from '../../src/demo/notifications';
import type { AuthSession, StoredNotification } from '../../src/demo/storeData';
import type { ClientFrame, ServerFrame } from '../../src/services/api/schema';
import type { Socket, SocketListeners } from '../../src/services/push/reconnectingSocket';

/** Serves the notification stream from the in-memory store. Like a real socket, it answers asynchronously. */
export function createMemorySocket(
  store: MemoryStore,
  { onOpen, onMessage, onClose }: SocketListeners,
): Socket {
  let session: AuthSession | undefined;
  let unsubscribe: (() => void) | undefined;

  function sendFrame(frame: ServerFrame): void {
    queueMicrotask(() => onMessage(JSON.stringify(frame)));
  }

  function handleSubscribe({ token, afterId, locale }: Extract<ClientFrame, { type: 'subscribe' }>): void {
    session = store.data.authSessions.find((candidate) => candidate.token === token);
    if (!session) return queueMicrotask(() => onClose(4401));

    const sendNotification = (stored: StoredNotification): void =>
      sendFrame({
        type: 'notification',
        notification: renderNotification(stored, locale === 'es' ? 'es' : 'en'),
      });
    const inbox = store.data.notifications.filter(({ accountId }) => accountId === session?.accountId);
    const lastId = Math.max(0, ...inbox.map(({ id }) => id));

    inbox.filter(({ id }) => id > (afterId ?? lastId)).forEach(sendNotification);
    sendFrame({ type: 'ready', lastId });
    unsubscribe = store.subscribe((event) => {
      if (event.type === 'changed') sendFrame(event);
      else if (event.accountId === session?.accountId) sendNotification(event.notification);
    });
  }

  queueMicrotask(onOpen);
  return {
    send(text) {
      const frame = JSON.parse(text) as ClientFrame;
      if (frame.type === 'subscribe') handleSubscribe(frame);
      else if (session) session.acknowledgedId = frame.id;
    },
    close: () => unsubscribe?.(),
  };
}

import type { ChangedResource, Notification, ServerFrame } from '../api/schema';
import type { AlertLog } from './alertLog';
import type { GatewayContext } from './PushGateway';
import { type CreateSocket, openReconnectingSocket } from './reconnectingSocket';

interface StreamOptions {
  createSocket: CreateSocket;
  log: AlertLog;
  /** Receives a whole backlog, even an empty one, or one live notification. The acknowledgement follows. */
  onNotifications: (notifications: Notification[], cursor: number) => void;
  onReady: () => void;
  onChanged: (resource: ChangedResource) => void;
  onInterrupted: () => void;
  onUnauthorized: () => void;
}

/** Runs the stream protocol: subscribe, backlog, ready, live frames. Returns a function that closes it. */
export function openStream(
  { storeUrl, token, language }: GatewayContext,
  options: StreamOptions,
): () => void {
  const { createSocket, log, onInterrupted, onUnauthorized } = options;
  const url = `${storeUrl.replace(/^http/, 'ws')}/notifications/stream`;
  /** Null after `ready`. An unfinished backlog is dropped, and the server sends it again. */
  let backlog: Notification[] | null = null;

  function subscribeFromCursor(): void {
    backlog = [];
    socket.sendFrame({ type: 'subscribe', token, afterId: log.getState().cursor, locale: language });
  }

  function finishBacklog(lastId: number): void {
    const hadCursor = log.getState().cursor !== null;
    options.onNotifications(backlog ?? [], lastId);
    backlog = null;
    // Also for an empty backlog, since the last acknowledgement may have been lost with its connection.
    // Without a cursor nothing was shown, so the pending emails must stay.
    if (hadCursor) socket.sendFrame({ type: 'ack', id: lastId });
    options.onReady();
  }

  function receiveNotification(notification: Notification): void {
    if (backlog) {
      backlog.push(notification);
      return;
    }
    options.onNotifications([notification], notification.id);
    socket.sendFrame({ type: 'ack', id: notification.id });
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'notification':
        return receiveNotification(frame.notification);
      case 'ready':
        return finishBacklog(frame.lastId);
      case 'changed':
        return options.onChanged(frame.resource);
      case 'resync_required':
        // A restored store issues the same ids again.
        return void log.updateState({ cursor: null, shownIds: [], tappedIds: [] });
    }
  }

  const socket = openReconnectingSocket(createSocket, url, {
    onOpen: subscribeFromCursor,
    onFrame: handleFrame,
    onInterrupted,
    onUnauthorized,
  });
  return socket.close;
}

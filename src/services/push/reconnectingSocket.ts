import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { ClientFrame, ServerFrame } from '../api/schema';

/** The server sends a heartbeat every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection fails. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export type CreateSocket = (url: string, listeners: SocketListeners) => Socket;

interface FrameListeners {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** The connection ended, and another attempt is scheduled. */
  onInterrupted: () => void;
  /** The server refused the token. No attempt follows. */
  onUnauthorized: () => void;
}

interface ReconnectingSocket {
  /** Call it only from `onOpen` or `onFrame`, when the socket is known to be open. */
  sendFrame: (frame: ClientFrame) => void;
  close: () => void;
}

/** The jitter keeps a store's devices from reconnecting together after a server restart. */
function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (limitMs * (1 + Math.random())) / 2;
}

function parseFrame(text: string): ServerFrame | null {
  try {
    return JSON.parse(text) as ServerFrame | null;
  } catch {
    return null;
  }
}

export function openReconnectingSocket(
  createSocket: CreateSocket,
  url: string,
  listeners: FrameListeners,
): ReconnectingSocket {
  let currentSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    restartTimer(openSocket, calculateBackoffMs(failureCount));
    failureCount += 1;
    listeners.onInterrupted();
  }

  function handleMessage(text: string): void {
    const frame = parseFrame(text);
    // Skipping an unreadable frame could move the cursor past a notification.
    if (!frame) return scheduleReconnect();
    // Not on `ready`, so that a server which drops each new connection still gets the backoff.
    if (frame.type === 'heartbeat') failureCount = 0;
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    listeners.onFrame(frame);
  }

  function handleClose(code: number): void {
    if (code !== UNAUTHORIZED_CLOSE_CODE) return scheduleReconnect();
    closeSocket();
    listeners.onUnauthorized();
  }

  function openSocket(): void {
    // A replaced socket can still report events.
    const socket: Socket = createSocket(url, {
      onOpen: () => socket === currentSocket && listeners.onOpen(),
      onMessage: (text) => socket === currentSocket && handleMessage(text),
      onClose: (code) => socket === currentSocket && handleClose(code),
    });
    currentSocket = socket;
    restartTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  openSocket();
  return { sendFrame: (frame) => currentSocket?.send(JSON.stringify(frame)), close: closeSocket };
}

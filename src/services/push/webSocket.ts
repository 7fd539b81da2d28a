import type { Socket, SocketListeners } from './reconnectingSocket';

export function createWebSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
}

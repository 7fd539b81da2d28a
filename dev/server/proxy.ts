import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { createProxyServer } from 'http-proxy-3';

/** The port on which `npm run dev` exposes the store. */
export const DEV_PROXY_PORT = 8090;

export interface ProxyHandlers {
  handleRequest: (request: IncomingMessage, response: ServerResponse) => void;
  handleUpgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
}

/** Forwards HTTP and WebSockets to `serverUrl`, and adds the CORS headers that the browser preview needs. */
export function createProxyHandlers(serverUrl: string): ProxyHandlers {
  const proxy = createProxyServer({ target: serverUrl });
  proxy.on('error', (_error, _request, connection) => {
    if (connection instanceof ServerResponse && !connection.headersSent) connection.writeHead(502).end();
    else connection.destroy();
  });

  return {
    handleRequest: (request, response) => {
      response.setHeader('Access-Control-Allow-Origin', '*');
      response.setHeader('Access-Control-Expose-Headers', '*');
      if (request.method !== 'OPTIONS') return proxy.web(request, response);

      response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT, PATCH, DELETE');
      response.setHeader(
        'Access-Control-Allow-Headers',
        request.headers['access-control-request-headers'] ?? '',
      );
      response.setHeader('Access-Control-Max-Age', '600');
      response.writeHead(204).end();
    },
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  };
}

/** Without `address.host`, the proxy listens on every interface. */
export async function startProxy(
  serverUrl: string,
  address: { port: number; host?: string },
): Promise<Server> {
  const { handleRequest, handleUpgrade } = createProxyHandlers(serverUrl);
  const server = createServer(handleRequest).on('upgrade', handleUpgrade).listen(address);
  await once(server, 'listening');
  return server;
}

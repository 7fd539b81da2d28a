import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';
import { startProxy } from './proxy';

describe('startProxy', () => {
  let upstream, proxy, proxyHost;

  beforeEach(async () => {
    upstream = createServer((request, response) => response.end(request.url)).listen(0, '127.0.0.1');
    await once(upstream, 'listening');
    proxy = await startProxy(`http://127.0.0.1:${upstream.address().port}`, { port: 0, host: '127.0.0.1' });
    proxyHost = `127.0.0.1:${proxy.address().port}`;
  });

  afterEach(() => {
    proxy.close().closeAllConnections();
    upstream.close().closeAllConnections();
  });

  it('forwards a request and adds the CORS header', async () => {
    const response = await fetch(`http://${proxyHost}/orders?limit=1`);

    expect(await response.text()).toBe('/orders?limit=1');
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('allows the headers that a preflight request names', async () => {
    const headers = { 'Access-Control-Request-Headers': 'authorization,idempotency-key' };

    const response = await fetch(`http://${proxyHost}/orders`, { method: 'OPTIONS', headers });

    expect(response.status).toBe(204);
    expect(response.headers.get('access-control-allow-headers')).toBe('authorization,idempotency-key');
  });

  it('forwards WebSocket frames', async () => {
    new WebSocketServer({ server: upstream }).on('connection', (socket) => socket.send('ready'));
    const socket = new WebSocket(`ws://${proxyHost}/notifications/stream`);

    const [frame] = await once(socket, 'message');
    socket.terminate();

    expect(String(frame)).toBe('ready');
  });

  it('answers 502 while the server is down', async () => {
    await once(upstream.close(), 'close');

    expect((await fetch(`http://${proxyHost}/health`)).status).toBe(502);
  });
});

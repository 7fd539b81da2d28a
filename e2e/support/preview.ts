import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { createProxyHandlers } from '../../dev/server/proxy';

/** Written by `npm run build:preview`. */
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the exported app, and forwards every other path to the store at `serverUrl`. */
export async function startPreview(serverUrl: string) {
  const serveFile = sirv(PREVIEW_DIRECTORY, { dotfiles: true });
  const { handleRequest, handleUpgrade } = createProxyHandlers(serverUrl);
  const server = createServer((request, response) =>
    serveFile(request, response, () => handleRequest(request, response)),
  );
  await once(server.on('upgrade', handleUpgrade).listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fetchHealth } from '../../src/services/api/auth';
import { type RunningProcess, startProcess } from './childProcess';
import { createServerClient } from './client';
import { buildServerEnvironment, type ServerOptions } from './commands';

export const LOOPBACK_HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 30_000;
const HEALTH_POLL_INTERVAL_MS = 20;

export interface RunningServer extends RunningProcess {
  url: string;
  port: number;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(server: RunningServer): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    if (server.hasExited())
      throw new Error(`granel-server exited with code ${await server.exited} on startup`);
    try {
      await fetchHealth(createServerClient(server.url));
      return;
    } catch {
      await sleep(HEALTH_POLL_INTERVAL_MS);
    }
  }
  await server.stop('SIGKILL');
  throw new Error(`${server.url}/health did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Runs `granel-server serve` on loopback, by default on a free port, and resolves once it answers. */
export async function startServer(options: ServerOptions & { port?: number }): Promise<RunningServer> {
  const port = options.port ?? (await findFreePort());
  const address = `${LOOPBACK_HOST}:${port}`;
  const serverProcess = await startProcess(options.binaryPath, ['serve'], {
    env: { ...buildServerEnvironment(options), GRANEL_BIND_ADDRESS: address },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const server = { ...serverProcess, url: `http://${address}`, port };
  await waitUntilHealthy(server);
  return server;
}

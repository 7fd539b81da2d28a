import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createStaffLogins, type ServerOptions, type StaffLogins } from './commands';
import { type RunningServer, startServer } from './serve';

export interface TemporaryServer extends RunningServer, ServerOptions {
  logins: StaffLogins;
  /** Stops the server and removes its data directory. */
  dispose: () => Promise<void>;
}

/** Starts an empty store, with an administrator and a manager, in a new temporary directory. */
export async function startTemporaryServer(
  binaryPath: string,
  env?: ServerOptions['env'],
): Promise<TemporaryServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'granel-store-'));
  const options = { binaryPath, dataDirectory, env };
  const logins = await createStaffLogins(options);
  const server = await startServer(options);
  return {
    ...options,
    ...server,
    logins,
    dispose: async () => {
      await server.stop('SIGKILL');
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

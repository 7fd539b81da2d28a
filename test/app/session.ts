import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { readCredentials } from '../../src/session/credentials';
import { openSession, type Session } from '../../src/session/openSession';
import { storeCredentials } from './credentials';
import type { TestEnvironment } from './environment';

const openSessions: Session[] = [];
afterEach(() => openSessions.splice(0).forEach((session) => session.close()));

/** Opens a session without any screen. A second call starts from the storage, as a restart does. */
export async function openTestSession(environment: TestEnvironment) {
  await waitForImmediate();
  openSessions.at(-1)?.close();
  const credentials = (await readCredentials(environment.services)) ?? (await storeCredentials(environment));
  const session = await openSession(environment.services, credentials);
  openSessions.push(session);
  await waitForImmediate();
  return session;
}

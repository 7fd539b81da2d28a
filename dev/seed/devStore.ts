import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { LoginRequest } from '../../src/services/api/schema';
import { createStaffLogins, createStaffUser, type StaffLogins, TWO_FACTOR_USER } from '../server/commands';
import { startServer } from '../server/serve';
import { seedStore } from '.';

export const DEV_DATA_DIRECTORY = path.resolve(__dirname, '../.data/store');
const STAGING_DIRECTORY = path.resolve(__dirname, '../.data/staging');
const LOGINS_FILE_NAME = 'logins.json';

export type DevLogins = StaffLogins & { twoFactor: LoginRequest };

/** Seeds a staging directory and then renames it, so that an interrupted run leaves no partial store. */
async function createDevStore(binaryPath: string): Promise<void> {
  await rm(STAGING_DIRECTORY, { recursive: true, force: true });
  await mkdir(STAGING_DIRECTORY, { recursive: true });
  const options = { binaryPath, dataDirectory: STAGING_DIRECTORY };
  const logins: DevLogins = {
    ...(await createStaffLogins(options)),
    twoFactor: await createStaffUser(options, TWO_FACTOR_USER),
  };
  await writeFile(path.join(STAGING_DIRECTORY, LOGINS_FILE_NAME), JSON.stringify(logins, null, 2), {
    mode: 0o600,
  });

  const server = await startServer(options);
  try {
    await seedStore(server.url, logins.admin, { includesMedia: true });
  } finally {
    await server.stop();
  }
  await rename(STAGING_DIRECTORY, DEV_DATA_DIRECTORY);
}

/** Creates the sample store in `DEV_DATA_DIRECTORY` unless it exists, and returns its logins. */
export async function prepareDevStore(binaryPath: string): Promise<DevLogins> {
  if (!existsSync(DEV_DATA_DIRECTORY)) await createDevStore(binaryPath);
  return JSON.parse(await readFile(path.join(DEV_DATA_DIRECTORY, LOGINS_FILE_NAME), 'utf8'));
}

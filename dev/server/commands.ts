import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { LoginRequest, Role } from '../../src/services/api/schema';

export interface ServerOptions {
  binaryPath: string;
  dataDirectory: string;
  /** Further variables, such as `GRANEL_SMTP_URL`. */
  env?: Record<string, string>;
}

export interface StaffUser {
  username: string;
  email: string;
  role: Role;
  hasTwoFactor?: boolean;
}

export type StaffLogins = Record<'admin' | 'manager', LoginRequest>;

export const ADMIN_USER: StaffUser = {
  username: 'marta.soler',
  email: 'marta@almacenes-soler.example',
  role: 'admin',
};
export const MANAGER_USER: StaffUser = {
  username: 'diego.ferrer',
  email: 'diego@almacenes-soler.example',
  role: 'shop_manager',
};
export const TWO_FACTOR_USER: StaffUser = {
  username: 'nuria.campos',
  email: 'nuria@almacenes-soler.example',
  role: 'admin',
  hasTwoFactor: true,
};

/** Omits the shell's own `GRANEL_*` variables, which may configure a real store's mail and push relay. */
export function buildServerEnvironment({ dataDirectory, env }: ServerOptions): NodeJS.ProcessEnv {
  const shellEnvironment = { ...process.env };
  for (const name of Object.keys(shellEnvironment)) {
    if (name.startsWith('GRANEL_')) delete shellEnvironment[name];
  }
  return { RUST_LOG: 'warn', ...shellEnvironment, GRANEL_DATA_DIR: dataDirectory, ...env };
}

/** Runs `granel-server` with `args` to completion and returns its standard output. */
async function runServerCommand(options: ServerOptions, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(options.binaryPath, args, {
    env: buildServerEnvironment(options),
  });
  return stdout;
}

export async function createStaffUser(options: ServerOptions, user: StaffUser): Promise<LoginRequest> {
  const args = ['user', 'create', '--username', user.username, '--email', user.email, '--role', user.role];
  const output = (
    await runServerCommand(options, user.hasTwoFactor ? [...args, '--two-factor'] : args)
  ).trimEnd();
  return { username: user.username, applicationPassword: output.slice(output.lastIndexOf('\n') + 1) };
}

export async function createStaffLogins(options: ServerOptions): Promise<StaffLogins> {
  return {
    admin: await createStaffUser(options, ADMIN_USER),
    manager: await createStaffUser(options, MANAGER_USER),
  };
}

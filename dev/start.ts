import { DEV_DATA_DIRECTORY, type DevLogins, prepareDevStore } from './seed/devStore';
import { buildServer } from './server/build';
import { type RunningProcess, startProcess } from './server/childProcess';
import { DEV_PROXY_PORT, startProxy } from './server/proxy';
import { startServer } from './server/serve';
import { type Mail, startSmtpServer } from './server/smtp';
import { DEV_STORE_URL } from './storeUrl';

function printLogins({ admin, manager, twoFactor }: DevLogins): void {
  console.log(`
Store URL      ${DEV_STORE_URL}
Administrator  ${admin.username.padEnd(14)}${admin.applicationPassword}
Manager        ${manager.username.padEnd(14)}${manager.applicationPassword}
Two-step       ${twoFactor.username.padEnd(14)}${twoFactor.applicationPassword}

The store's mail, with the two-step codes, is printed here.
To act as a customer, run in another terminal: npm run shop -- order|signup|cart|ticket
Delete dev/.data to start again from the sample store.
`);
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

function startExpo(): Promise<RunningProcess> {
  const args = [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)];
  const env = { ...process.env, EXPO_PUBLIC_STORE_PORT: String(DEV_PROXY_PORT) };
  return startProcess(process.execPath, args, { env, stdio: 'inherit' });
}

/** Runs the server and Expo until either exits, and returns that one's exit code. */
async function runDevEnvironment(): Promise<number> {
  const binaryPath = await buildServer();
  const logins = await prepareDevStore(binaryPath);
  const { serverEnv } = await startSmtpServer(printMail);
  const server = await startServer({ binaryPath, dataDirectory: DEV_DATA_DIRECTORY, env: serverEnv });
  // The proxy listens on every interface, as Metro does, so that a phone on the same network reaches it.
  await startProxy(server.url, { port: DEV_PROXY_PORT });
  printLogins(logins);
  const expo = await startExpo();

  const exitCode = await Promise.race([server.exited, expo.exited]);
  await Promise.all([server.stop(), expo.stop()]);
  return exitCode ?? 1;
}

// A signal's default action skips the `exit` event, on which `startProcess` interrupts its children.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runDevEnvironment().then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);

import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { StoreData } from '../../src/demo/storeData';
import type { DraftOrder } from '../../src/domain/draft';
import { buildAccount } from '../builders';
import { flushPendingWork } from './actions';
import { storeCredentials } from './credentials';
import { createTestEnvironment, type TestEnvironment } from './environment';
import { TEST_PASSWORD, unlockApp } from './login';

/** Starts the app with whatever the phone has stored. */
export async function renderApp({ services }: TestEnvironment) {
  render(<App services={services} />);
  await flushPendingWork();
}

/** Starts the app at Login, with one account that `submitLogin` can sign in to. */
export async function launchFreshInstall(account = {}) {
  const environment = createTestEnvironment({
    accounts: [buildAccount({ applicationPassword: TEST_PASSWORD, ...account })],
  });
  await renderApp(environment);
  return environment;
}

/** Starts the app on a phone that is signed in, and goes as far as Home. */
export async function launchToHome(environment: TestEnvironment) {
  await renderApp(environment);
  await unlockApp();
}

export async function launchSignedIn({
  drafts = [],
  ...data
}: Partial<StoreData> & { drafts?: DraftOrder[] } = {}) {
  const environment = createTestEnvironment(data);
  await storeCredentials(environment);
  await Promise.all(drafts.map(environment.storeDraft));
  await launchToHome(environment);
  return environment;
}

/** Discards everything that is in memory, as a kill does, and starts again. */
export async function relaunchApp(environment: TestEnvironment) {
  screen.unmount();
  await renderApp(environment);
}

/** Kills a signed-in app, and opens it again as far as Home. */
export async function restartApp(environment: TestEnvironment) {
  await relaunchApp(environment);
  await unlockApp();
}
